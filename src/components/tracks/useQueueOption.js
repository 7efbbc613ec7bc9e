import ListEnd from 'lucide-react-native/icons/list-end';
import { useTrackRestriction } from '../../hooks/useTrackRestriction';
import { addTracksToQueue } from '../../playback/queueCommands';
import { formatCount } from '../../utils/format';
import { showSnackbar } from '../../utils/snackbar';

/** Returns the OptionSheet option that queues the playable tracks, or null if there is none. */
export function useQueueOption(tracks) {
  const getRestriction = useTrackRestriction();
  const playableTracks = tracks.filter(track => !getRestriction(track));
  if (playableTracks.length === 0) {
    return null;
  }
  return {
    icon: ListEnd,
    title: 'Add to queue',
    onPress() {
      addTracksToQueue(playableTracks);
      const countText = formatCount(playableTracks.length, 'track');
      showSnackbar(`Added ${countText} to the queue.`);
    },
  };
}
