import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** Announces loading and pulses its SkeletonBlocks while they are visible. */
export function Skeleton({ children, style }) {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const opacity = useSharedValue(1);

  useEffect(() => {
    if (isFocused && isAppActive) {
      opacity.set(1);
      opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
      return () => cancelAnimation(opacity);
    }
  }, [isFocused, isAppActive, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width,
  height,
  radius = radii.artwork,
  style,
}) {
  const backgroundColor = useColors().divider;
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor }, style]}
    />
  );
}

/** Placeholder ListItems, for use inside a Skeleton. */
export function SkeletonRows({ rowCount = 6, isRound }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      <SkeletonBlock
        width={sizes.rowArtwork}
        height={sizes.rowArtwork}
        radius={isRound ? radii.pill : radii.artwork}
      />
      <View style={styles.texts}>
        <SkeletonBlock width={index % 2 ? '45%' : '62%'} height={13} />
        <SkeletonBlock width="32%" height={11} />
      </View>
    </View>
  ));
}

export function ListSkeleton(props) {
  return (
    <Skeleton>
      <SkeletonRows {...props} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.page,
  },
  texts: { flex: 1, gap: 8 },
});
