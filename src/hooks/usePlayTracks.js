import { useIsOnline } from '../api/connectionStore';
import { hasTrackAccess } from '../downloads/rules';
import { playTracks } from '../playback/controller';
import { extendQueue } from '../playback/queueCommands';
import { showSnackbar } from '../utils/snackbar';
import { useTrackRestriction } from './useTrackRestriction';

async function enqueueRemainingTracks({ fetchRemainingTracks, sourceName }) {
  try {
    const tracks = (await fetchRemainingTracks()).filter(hasTrackAccess);
    await extendQueue({ tracks, sourceName });
  } catch {
    showSnackbar("Couldn't add the rest of the tracks to the queue.");
  }
}

/**
 * Returns a function that queues the playable tracks. It takes { startTrack, isShuffled }.
 * For a partly loaded list, playback starts at once and the result of
 * fetchRemainingTracks is appended.
 */
export function usePlayTracks({ tracks, sourceName, fetchRemainingTracks }) {
  const isOnline = useIsOnline();
  const getRestriction = useTrackRestriction();

  return function playTrackList({ startTrack, isShuffled } = {}) {
    const playableTracks = tracks.filter(track => !getRestriction(track));
    const restriction = getRestriction(
      startTrack ?? playableTracks[0] ?? tracks[0],
    );
    if (restriction) {
      showSnackbar(restriction.message, restriction.action);
      return;
    }
    playTracks({
      tracks: playableTracks,
      sourceName,
      isShuffled,
      startIndex:
        startTrack &&
        playableTracks.findIndex(({ id }) => id === startTrack.id),
    });
    if (fetchRemainingTracks && isOnline) {
      enqueueRemainingTracks({ fetchRemainingTracks, sourceName });
    }
  };
}
