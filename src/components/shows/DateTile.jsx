import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';
import { formatVenueTime } from './formatShow';

/** A calendar page for the show's day at the venue. color is its background. */
export function DateTile({ show, color = 'surface' }) {
  const backgroundColor = useColors()[color];
  const isCancelled = Boolean(show.cancelledAt);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <Text
        variant="overline"
        color={isCancelled ? 'onSurfaceVariant' : 'primary'}
        isFixedSize
      >
        {formatVenueTime(show, 'month')}
      </Text>
      <Text
        variant="sectionTitle"
        color={isCancelled ? 'onSurfaceVariant' : 'onSurface'}
        isFixedSize
        isTabular
        style={styles.day}
      >
        {formatVenueTime(show, 'day')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 52,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  day: { lineHeight: 25 },
});
