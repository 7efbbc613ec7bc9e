import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Artwork } from '../ui/Artwork';

/** Artwork beside children, or above them if large text would break their words. */
export function ArtworkHeading({ children, ...artworkProps }) {
  const isStacked = useHasLargeText();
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
