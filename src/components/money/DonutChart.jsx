import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../theme/useColors';

export const DONUT_SIZE = 208;
export const DONUT_STROKE_WIDTH = 21;

const CENTER = DONUT_SIZE / 2;
const RADIUS = CENTER - DONUT_STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 4;
const MIN_ARC_LENGTH = 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: DONUT_STROKE_WIDTH,
};

/** Every segment gets MIN_ARC_LENGTH first, so that the smallest share stays visible. */
function createArcs(segments) {
  const gapLength = segments.length > 1 ? GAP_LENGTH : 0;
  const sharedLength =
    CIRCUMFERENCE - segments.length * (gapLength + MIN_ARC_LENGTH);
  let nextStart = gapLength / 2;
  return segments.map(({ ratio, color }) => {
    const length = MIN_ARC_LENGTH + ratio * sharedLength;
    const start = nextStart;
    nextStart += length + gapLength;
    return { color, start, length };
  });
}

/** Draws segments, [{ ratio, color }], around its children. label is the text equivalent. */
export function DonutChart({ segments, label, children }) {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg width={DONUT_SIZE} height={DONUT_SIZE} style={styles.ring}>
        {segments.length === 0 && <Circle {...RING} stroke={colors.divider} />}
        {createArcs(segments).map(({ color, start, length }) => (
          <Circle
            key={color}
            {...RING}
            stroke={color}
            strokeDasharray={[length, CIRCUMFERENCE]}
            strokeDashoffset={length + CIRCUMFERENCE - start}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: DONUT_SIZE,
    height: DONUT_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
