import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { openScreen } from '../../navigation/actions';
import { Artwork } from '../ui/Artwork';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { describeShow, formatVenueTime } from './formatShow';

const CARD_WIDTH = 256;

/** A wide card for a Carousel. It widens with the system text size. */
export function TouringShowCard({ show }) {
  const { fontScale } = useWindowDimensions();
  const width = CARD_WIDTH * Math.max(1, fontScale ** 0.5);
  return (
    <Card
      label={describeShow(show)}
      onPress={() => openScreen('Show', { showId: show.id })}
      style={[styles.card, { width }]}
    >
      <Artwork artwork={show.artist.artwork} size={72} />
      <View style={styles.texts}>
        <Text variant="overline" color="primary">
          {formatVenueTime(show, 'date')}
        </Text>
        <Text variant="rowTitle" weight="semibold" numberOfLines={2}>
          {show.artist.name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {show.venueName}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  texts: { flex: 1, gap: 2 },
});
