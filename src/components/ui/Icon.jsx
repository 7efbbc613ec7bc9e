import { ICON_STROKE_WIDTH } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** source is a Lucide icon. color is a key of the theme's colours, or a colour. */
export function Icon({
  source: Source,
  size = 22,
  color = 'onSurface',
  isFilled,
}) {
  const resolvedColor = useColors()[color] ?? color;
  return (
    <Source
      aria-hidden
      size={size}
      color={resolvedColor}
      fill={isFilled ? resolvedColor : 'none'}
      strokeWidth={ICON_STROKE_WIDTH}
    />
  );
}
