import ListMusic from 'lucide-react-native/icons/list-music';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueueListHeader } from '../components/player/QueueListHeader';
import { QueueListItem } from '../components/player/QueueListItem';
import {
  RepeatButton,
  ShuffleButton,
} from '../components/player/TransportButtons';
import { NoTracks } from '../components/tracks/NoTracks';
import { BottomSheet } from '../components/ui/BottomSheet';
import { IconButton } from '../components/ui/IconButton';
import { ReorderableList } from '../components/ui/ReorderableList';
import { Text } from '../components/ui/Text';
import { useSafeBottomInset } from '../hooks/useBottomInset';
import { openOverlay } from '../navigation/overlayStore';
import { getCurrentIndex } from '../playback/queue';
import { moveQueueEntry } from '../playback/queueCommands';
import { useCurrentTrack, useQueueStore } from '../playback/stores';
import { spacing } from '../theme/tokens';

function QueueTitle({ entries }) {
  return (
    <View style={styles.titleRow}>
      <Text role="heading" variant="sectionTitle" style={styles.title}>
        Queue
      </Text>
      <ShuffleButton />
      <RepeatButton />
      <IconButton
        icon={ListPlus}
        size={20}
        color="onSurfaceVariant"
        label="Add queue to playlist"
        onPress={() =>
          openOverlay('AddToPlaylist', {
            tracks: entries.map(({ track }) => track),
          })
        }
      />
    </View>
  );
}

export function Queue() {
  const currentTrack = useCurrentTrack();
  const entries = useQueueStore(queue => queue.entries);
  const firstIndex = useQueueStore(getCurrentIndex) + 1;
  const upcomingEntries = useMemo(
    () => entries.slice(firstIndex),
    [entries, firstIndex],
  );

  return (
    <BottomSheet isFullHeight header={<QueueTitle entries={entries} />}>
      <ReorderableList
        items={upcomingEntries}
        bottomInset={useSafeBottomInset()}
        getItemLabel={entry => entry.track.title}
        onMove={(entry, index) => moveQueueEntry(entry, firstIndex + index)}
        renderItem={({ item, index, dragHandle }) => (
          <QueueListItem
            entry={item}
            queueIndex={firstIndex + index}
            dragHandle={dragHandle}
          />
        )}
        ListHeaderComponent={
          currentTrack && (
            <QueueListHeader
              currentTrack={currentTrack}
              upcomingEntries={upcomingEntries}
            />
          )
        }
        ListEmptyComponent={
          <NoTracks
            icon={ListMusic}
            title="Nothing up next"
            message="Choose Add to queue in any track's menu to line it up here."
          />
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -8,
    paddingLeft: spacing.page,
    paddingRight: 10,
  },
  title: { flex: 1 },
});
