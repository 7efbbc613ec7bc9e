import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';

const WIDTH = 390;
const HEIGHT = 460;
const HORIZON_Y = 352;
const SUN = { cx: 140, cy: 342, r: 68, fill: '#FBE3B6' };
// The skyline doubles as a waveform.
const BAR_HEIGHTS = [
  14, 60, 46, 74, 56, 58, 40, 44, 62, 74, 38, 54, 22, 48, 66, 72, 52, 50, 42,
  48, 70, 52, 30,
];
const BAR_PITCH = WIDTH / BAR_HEIGHTS.length;
const REFLECTION_HALF_WIDTHS = [57, 47, 37, 27, 17];

/** The height of the water and the tallest bar, as a fraction of the scene's width. */
export const SKYLINE_HEIGHT_RATIO =
  (HEIGHT - HORIZON_Y + Math.max(...BAR_HEIGHTS)) / WIDTH;

/** Fills its parent with a sunset, anchored to the bottom edge. */
export function HarborScene() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor="#3A2A33" />
          <Stop offset={0.66} stopColor="#AE4F29" />
          <Stop offset={1} stopColor="#E9A26E" />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HORIZON_Y} fill="url(#sky)" />
      <Circle {...SUN} />
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={index * BAR_PITCH + 2}
          y={HORIZON_Y - height}
          width={12}
          height={height + 6}
          rx={6}
          fill="#2A221C"
          opacity={0.92}
        />
      ))}
      <Rect
        y={HORIZON_Y}
        width={WIDTH}
        height={HEIGHT - HORIZON_Y}
        fill="#173F49"
      />
      {REFLECTION_HALF_WIDTHS.map((halfWidth, index) => (
        <Line
          key={halfWidth}
          x1={SUN.cx - halfWidth}
          x2={SUN.cx + halfWidth}
          y1={HORIZON_Y + 12 + index * 14}
          y2={HORIZON_Y + 12 + index * 14}
          stroke="#F0B27F"
          strokeWidth={3}
          strokeLinecap="round"
          opacity={1 - index * 0.15}
        />
      ))}
    </Svg>
  );
}
