import X from 'lucide-react-native/icons/x';
import { playEntry } from '../../playback/controller';
import {
  moveQueueEntry,
  removeQueueEntries,
} from '../../playback/queueCommands';
import { showSnackbar } from '../../utils/snackbar';
import { TrackListItem } from '../tracks/TrackListItem';
import { IconButton } from '../ui/IconButton';

/** queueIndex is the entry's index in the whole queue, to which an undo restores it. */
export function QueueListItem({ entry, queueIndex, dragHandle }) {
  const { title } = entry.track;

  function removeEntry() {
    removeQueueEntries(({ id }) => id === entry.id);
    showSnackbar(`Removed "${title}"`, {
      label: 'Undo',
      onPress: () => moveQueueEntry(entry, queueIndex),
    });
  }

  return (
    <TrackListItem
      track={entry.track}
      titleColor="onSurface"
      onPlay={() => playEntry(entry.id)}
      trailing={
        <>
          <IconButton
            icon={X}
            size={18}
            color="onSurfaceVariant"
            label={`Remove ${title} from queue`}
            onPress={removeEntry}
          />
          {dragHandle}
        </>
      }
    />
  );
}
