import { StyleSheet, View } from 'react-native';
import { togglePlayback } from '../../playback/controller';
import {
  addTracksToQueue,
  removeQueueEntries,
} from '../../playback/queueCommands';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { showSnackbar } from '../../utils/snackbar';
import { formatTrackTotals } from '../tracks/formatTracks';
import { TrackListItem } from '../tracks/TrackListItem';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { PlayPauseButton } from './TransportButtons';

function clearEntries(entries) {
  const entryIds = new Set(entries.map(({ id }) => id));
  removeQueueEntries(({ id }) => entryIds.has(id));
  showSnackbar(`Removed ${formatCount(entries.length, 'track')}`, {
    label: 'Undo',
    onPress: () => addTracksToQueue(entries.map(({ track }) => track)),
  });
}

function describeEntries(entries) {
  return formatTrackTotals(entries.map(({ track }) => track));
}

function Heading({ title, children }) {
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="overline"
        color="onSurfaceVariant"
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

export function QueueListHeader({ currentTrack, upcomingEntries }) {
  return (
    <View>
      <Heading title="Now playing" />
      <TrackListItem
        track={currentTrack}
        onPlay={togglePlayback}
        trailing={<PlayPauseButton size={20} color="primary" />}
      />
      {upcomingEntries.length > 0 && (
        <Heading title={`Up next · ${describeEntries(upcomingEntries)}`}>
          <Button
            variant="text"
            isCompact
            label="Clear upcoming tracks"
            onPress={() => clearEntries(upcomingEntries)}
          >
            Clear
          </Button>
        </Heading>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 8,
    paddingLeft: spacing.page,
    paddingRight: 10,
  },
  title: { flex: 1, paddingVertical: 6 },
});
