import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { useColors } from '../../theme/useColors';
import { BadgeArtwork } from './BadgeArtwork';

const SIZE = 220;
const RAY_COUNT = 20;
const SHEET_ENTRY_DELAY_MS = 200;
const ENTRY_SPRING = { mass: 1, stiffness: 170, damping: 11 };

function Rays() {
  const { chartSeries } = useColors();
  return (
    <Svg aria-hidden viewBox="-110 -110 220 220" width={SIZE} height={SIZE}>
      {Array.from({ length: RAY_COUNT }, (_, index) => {
        const color = chartSeries[index % chartSeries.length];
        return (
          <G key={index} transform={`rotate(${(index * 360) / RAY_COUNT})`}>
            {index % 2 === 0 ? (
              <Line
                y1={-84}
                y2={-102}
                stroke={color}
                strokeWidth={4}
                strokeLinecap="round"
              />
            ) : (
              <Circle cy={-88} r={3} fill={color} />
            )}
          </G>
        );
      })}
    </Svg>
  );
}

/** A badge that springs into view inside a ring of rays. */
export function BadgeBurst({ badge }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(SHEET_ENTRY_DELAY_MS, withSpring(1, ENTRY_SPRING)));
  }, [progress]);
  const raysStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.3 + 0.7 * progress.get() }],
  }));
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 0.6 + 0.4 * progress.get() },
      { rotate: `${(progress.get() - 1) * 30}deg` },
    ],
  }));

  return (
    <View style={styles.frame}>
      <Animated.View style={[StyleSheet.absoluteFill, raysStyle]}>
        <Rays />
      </Animated.View>
      <Animated.View style={badgeStyle}>
        <BadgeArtwork badge={badge} size={144} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
