import { StyleSheet, View } from 'react-native';
import { useTextSpace } from '../../hooks/useTextSpace';
import { Artwork } from '../ui/Artwork';

/** Artwork beside children, or above them if large text would break their words. */
export function ArtworkHeading({ children, ...artworkProps }) {
  const isStacked = useTextSpace().isTextLarge;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      <Artwork {...artworkProps} />
      <View style={!isStacked && styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  column: { gap: 12 },
  fill: { flex: 1 },
});
