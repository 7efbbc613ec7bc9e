import Svg, { Circle, Path } from 'react-native-svg';
import { applyOpacity } from '../../theme/palettes';
import { sizes } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** Keeps the thumb inside the drawing at both ends. */
export const WAVE_INSET = 12;

const HEIGHT = sizes.touchTarget;
const AMPLITUDE = 9;
const CYCLE_COUNT = 3.5;
const SEGMENT_COUNT = 80;

/** The wave flattens toward both ends. progress runs from 0 to 1. */
function getPoint(progress, width) {
  const envelope = 0.3 + 0.7 * Math.sin(Math.PI * progress);
  const phase = 2 * Math.PI * CYCLE_COUNT * progress;
  return {
    x: WAVE_INSET + progress * (width - 2 * WAVE_INSET),
    y: HEIGHT / 2 + AMPLITUDE * envelope * Math.sin(phase),
  };
}

function createPath(start, end, width) {
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    getPoint(start + ((end - start) * index) / SEGMENT_COUNT, width),
  );
  return `M${points
    .map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`)
    .join('L')}`;
}

export function SeekWave({ progress, width, isDragging }) {
  const { primary, outline } = useColors();
  const thumb = getPoint(progress, width);
  const line = { fill: 'none', strokeLinecap: 'round' };

  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Path
        {...line}
        d={createPath(progress, 1, width)}
        stroke={outline}
        strokeWidth={1.6}
      />
      <Path
        {...line}
        d={createPath(0, progress, width)}
        stroke={primary}
        strokeWidth={2.6}
      />
      <Circle
        cx={thumb.x}
        cy={thumb.y}
        r={isDragging ? WAVE_INSET : 10}
        fill={applyOpacity(primary, 0.25)}
      />
      <Circle cx={thumb.x} cy={thumb.y} r={isDragging ? 8 : 5} fill={primary} />
    </Svg>
  );
}
