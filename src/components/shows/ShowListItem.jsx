import { Pressable, StyleSheet, View } from 'react-native';
import { useTextSpace } from '../../hooks/useTextSpace';
import { openScreen } from '../../navigation/actions';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { DateTile } from './DateTile';
import {
  describeShow,
  formatVenueDateTime,
  formatVenueTime,
  RSVP_LABELS,
} from './formatShow';
import { HotVoteButton } from './HotVoteButton';

function formatStatus(show) {
  if (show.cancelledAt) {
    return 'Cancelled';
  }
  return [
    RSVP_LABELS[show.rsvpKind],
    show.rescheduledFrom && 'Rescheduled',
    show.rsvpKind && show.chatState === 'open' && 'Chat is open',
  ]
    .filter(Boolean)
    .join(' · ');
}

/**
 * A show's row. hasCity adds the city to the venue. isArtistHidden draws the
 * card for the artist's own profile, which leads with the venue.
 */
export function ShowListItem({ show, hasCity, isArtistHidden }) {
  const Container = isArtistHidden ? Card : View;
  const { venueName, port } = show;
  const venue = hasCity ? `${venueName}, ${port.city}` : venueName;
  const { isNarrow, isTextLarge } = useTextSpace();
  // DateTile has a fixed size, so large text states the date instead.
  const hasDateTile = !isTextLarge;
  const time = hasDateTile
    ? `${formatVenueTime(show, 'weekday')} ${formatVenueTime(show, 'time')}`
    : formatVenueDateTime(show);
  const status = formatStatus(show);

  return (
    <Container style={[styles.row, isArtistHidden && styles.card]}>
      <Pressable
        role="button"
        aria-label={[describeShow(show), status].filter(Boolean).join(', ')}
        onPress={() => openScreen('Show', { showId: show.id })}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        {hasDateTile && (
          <DateTile
            show={show}
            color={isArtistHidden ? 'background' : 'surface'}
          />
        )}
        <View style={styles.texts}>
          <Text variant="rowTitle" weight="semibold" numberOfLines={2}>
            {isArtistHidden ? venueName : show.artist.name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={5}>
            {[time, isArtistHidden ? port.city : venue].join(
              isNarrow || isTextLarge ? '\n' : ' · ',
            )}
          </Text>
          {status !== '' && (
            <Text
              variant="caption"
              weight="semibold"
              color={show.cancelledAt ? 'error' : 'secondary'}
            >
              {status}
            </Text>
          )}
        </View>
      </Pressable>
      {!show.cancelledAt && <HotVoteButton show={show} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.page,
  },
  card: { marginBottom: 10, paddingHorizontal: 12, paddingVertical: 3 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 9,
  },
  pressed: { opacity: 0.6 },
  texts: { flex: 1, gap: 1 },
});
