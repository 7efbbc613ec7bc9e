import { useId } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { getArtworkUrl } from '../../api/artwork';
import { useColors } from '../../theme/useColors';

/**
 * Fills its parent with blurred artwork under a scrim in the background
 * colour. scrimOpacities run from top to bottom at equal distances. The
 * default keeps onSurface text at a contrast of 4.5 over any artwork.
 */
export function ArtworkBackdrop({
  artwork,
  scrimOpacities = [0.66, 0.72],
  style,
}) {
  const { background } = useColors();
  const gradientId = useId();
  const uri = getArtworkUrl(artwork, 'small');

  return (
    <View
      aria-hidden
      style={[styles.backdrop, { backgroundColor: background }, style]}
    >
      {uri && <Image source={{ uri }} blurRadius={30} style={styles.image} />}
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {scrimOpacities.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (scrimOpacities.length - 1)}
                stopColor={background}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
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
