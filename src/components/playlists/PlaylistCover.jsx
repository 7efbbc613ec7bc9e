import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import { Artwork } from '../ui/Artwork';

const MOSAIC_TILE_COUNT = 4;

/** A mosaic of four covers, or the first cover of a playlist that has fewer. */
export function PlaylistCover({ artworks, size }) {
  if (artworks.length < MOSAIC_TILE_COUNT) {
    return <Artwork artwork={artworks[0] ?? null} size={size} />;
  }
  return (
    <View style={[styles.mosaic, { width: size, height: size }]}>
      {artworks.map(artwork => (
        <Artwork
          key={artwork.small}
          artwork={artwork}
          size={size / 2}
          style={styles.tile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.artwork,
    overflow: 'hidden',
  },
  // Percentages keep two tiles in a row when pixel rounding would wrap them.
  tile: { width: '50%', borderRadius: 0 },
});
