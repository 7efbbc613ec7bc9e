import Music from 'lucide-react-native/icons/music';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getArtworkUrl } from '../../api/artwork';
import { useIsOnline } from '../../api/connectionStore';
import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';

function getVariant(size) {
  if (size <= 60) {
    return 'small';
  }
  return size <= 180 ? 'medium' : 'large';
}

/** A square cover or a round portrait. Without a loadable image it draws a placeholder. */
export function Artwork({ artwork, size, isRound, style }) {
  const colors = useColors();
  const [failedUri, setFailedUri] = useState(null);
  const uri = getArtworkUrl(artwork, getVariant(size));
  const isOnline = useIsOnline();
  // An image that failed offline is requested again after the reconnection.
  useEffect(() => setFailedUri(null), [isOnline]);

  const frameStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? size / 2 : radii.artwork,
    backgroundColor: colors.primaryContainer,
  };

  return (
    <View aria-hidden style={[styles.frame, frameStyle, style]}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          onError={() => setFailedUri(uri)}
          style={styles.image}
        />
      ) : (
        <Icon source={Music} size={size * 0.4} color="primary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
