import { StyleSheet, useWindowDimensions } from 'react-native';
import { Artwork } from './Artwork';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TILE_SIZES = { round: 76, square: 112 };

/** Artwork above a title, for a Carousel or a grid. The default size grows with the text size. */
export function Tile({
  artwork,
  title,
  titleColor,
  subtitle,
  isRound,
  isDimmed,
  size: fixedSize,
  ...props
}) {
  const { fontScale } = useWindowDimensions();
  const size =
    fixedSize ??
    TILE_SIZES[isRound ? 'round' : 'square'] * Math.max(1, fontScale ** 0.5);

  return (
    <Touchable style={{ width: size }} {...props}>
      <Artwork
        artwork={artwork}
        size={size}
        isRound={isRound}
        style={[styles.artwork, isDimmed && styles.dimmed]}
      />
      <Text
        variant={isRound ? 'caption' : 'body'}
        weight="medium"
        color={titleColor}
        align={isRound ? 'center' : 'left'}
        numberOfLines={isRound ? 2 : 1}
      >
        {title}
      </Text>
      {subtitle && (
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  artwork: { marginBottom: 7 },
  dimmed: { opacity: 0.5 },
});
