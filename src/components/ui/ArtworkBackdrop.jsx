import { Image, StyleSheet, View } from 'react-native';
import { getArtworkUrl } from '../../api/artwork';
import { useColors } from '../../theme/useColors';
import { Scrim } from './Scrim';

/**
 * Fills its parent with blurred artwork under a scrim in the background
 * colour. scrimOpacities run from top to bottom at equal distances. The
 * default keeps onSurface text at a contrast of 4.5 over any artwork.
 */
export function ArtworkBackdrop({ artwork, scrimOpacities = [0.66, 0.72] }) {
  const { background } = useColors();
  const uri = getArtworkUrl(artwork, 'small');

  return (
    <View
      aria-hidden
      style={[styles.backdrop, { backgroundColor: background }]}
    >
      {uri && <Image source={{ uri }} blurRadius={30} style={styles.image} />}
      <Scrim opacities={scrimOpacities} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    ...StyleSheet.absoluteFillObject,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  image: { ...StyleSheet.absoluteFillObject, transform: [{ scale: 1.4 }] },
});
