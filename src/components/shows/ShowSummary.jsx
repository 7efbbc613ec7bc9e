import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAttendance } from '../../api/attendance';
import { useTextSpace } from '../../hooks/useTextSpace';
import { openScreen } from '../../navigation/actions';
import { spacing } from '../../theme/tokens';
import { ArtworkHeading } from '../artists/ArtworkHeading';
import { Notice } from '../discussions/Notice';
import { Button } from '../ui/Button';
import { InlineIcon } from '../ui/InlineIcon';
import { Text } from '../ui/Text';
import {
  describeShow,
  formatVenueDateTime,
  formatVenueTime,
  RSVP_LABELS,
} from './formatShow';
import { HotVoteButton } from './HotVoteButton';

const LONG_NAME_LENGTH = 16;

function StatusNotice({ show }) {
  if (show.cancelledAt) {
    return (
      <Notice
        icon={CalendarX}
        color="error"
        title="This show was cancelled"
        message="Ask your ticket seller about a refund."
      />
    );
  }
  if (show.chatState === 'closed') {
    return (
      <Notice
        icon={History}
        title="This show is over"
        message="Comments are still open."
      />
    );
  }
  return (
    show.rescheduledFrom && (
      <Notice
        icon={CalendarClock}
        title="Rescheduled"
        message={`It was ${formatVenueDateTime(show, show.rescheduledFrom)}.`}
      />
    )
  );
}

function AttendanceButtons({ show: savedShow }) {
  const { show, acceptsChanges, toggleRsvp } = useAttendance(savedShow);
  const { isTextLarge } = useTextSpace();
  if (!acceptsChanges) {
    return null;
  }
  return (
    <View style={styles.buttons}>
      {Object.entries(RSVP_LABELS).map(([kind, label]) => {
        const isChosen = show.rsvpKind === kind;
        return (
          <Button
            key={kind}
            role="checkbox"
            aria-checked={isChosen}
            variant={isChosen ? 'filled' : 'outlined'}
            icon={isChosen ? Check : undefined}
            onPress={() => toggleRsvp(kind)}
            style={styles.wideButton}
          >
            {label}
          </Button>
        );
      })}
      <HotVoteButton
        show={savedShow}
        isCompact={false}
        style={isTextLarge && styles.wideButton}
      />
    </View>
  );
}

/** The top of Show Detail: who, when and where, any change, and the RSVP. */
export function ShowSummary({ show, onLayout }) {
  const { artist } = show;
  const isNameWide =
    useTextSpace().isTextLarge || artist.name.length > LONG_NAME_LENGTH;
  return (
    <View onLayout={onLayout} style={styles.summary}>
      <Pressable
        role="button"
        aria-label={describeShow(show)}
        accessibilityHint="Opens the artist's profile"
        onPress={() => openScreen('Artist', { artistId: artist.id })}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <ArtworkHeading artwork={artist.artwork} size={76}>
          <Text variant="overline" color="primary">
            {formatVenueTime(show, 'date')} · {formatVenueTime(show, 'time')}
          </Text>
          <Text
            variant={isNameWide ? 'headline' : 'pageTitle'}
            weight="regular"
            numberOfLines={3}
          >
            {artist.name}
          </Text>
          <View style={styles.venue}>
            <InlineIcon source={MapPin} size={14} color="onSurfaceVariant" />
            <Text
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={2}
              style={styles.venueName}
            >
              {show.venueName}, {show.port.city}
            </Text>
          </View>
        </ArtworkHeading>
      </Pressable>
      <StatusNotice show={show} />
      <AttendanceButtons show={show} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 14, paddingHorizontal: spacing.page, paddingBottom: 14 },
  pressed: { opacity: 0.7 },
  venueName: { flex: 1 },
  venue: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  wideButton: { flexGrow: 1, gap: 6, paddingHorizontal: 12 },
});
