import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/useColors';

const STREETS =
  'M-20 22H380M-20 60H380M-20 132H380M30-40V190M84-40V190M138-40V190M226-40V190';
const AVENUES = 'M-20 96H380M182-40V190';
const RIVER = 'M318-20C262 30 340 84 276 170';
const PIN = 'M173 88c-13-15-19-24-19-33a19 19 0 0 1 38 0c0 9-6 18-19 33z';

/** A pin on invented streets. It stands in for the map where none can be shown. */
export function VenueIllustration({ style }) {
  const colors = useColors();
  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 346 150"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={346} height={150} fill={colors.primaryContainer} />
        <G transform="rotate(-12 173 75)" fill="none" stroke={colors.surface}>
          <Rect
            x={30}
            y={60}
            width={54}
            height={72}
            fill={colors.secondaryContainer}
          />
          <Path d={STREETS} strokeWidth={4} />
          <Path d={AVENUES} strokeWidth={9} />
        </G>
        <Path
          d={RIVER}
          fill="none"
          stroke={colors.secondaryContainer}
          strokeWidth={38}
        />
        <Ellipse
          cx={173}
          cy={89}
          rx={22}
          ry={8}
          fill={colors.primary}
          opacity={0.2}
        />
        <Path d={PIN} fill={colors.primary} />
        <Circle cx={173} cy={55} r={7} fill={colors.surface} />
      </Svg>
    </View>
  );
}
