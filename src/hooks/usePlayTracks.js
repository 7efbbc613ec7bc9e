import { playTracks } from '../playback/controller';
import { showSnackbar } from '../utils/snackbar';
import { useTrackRestriction } from './useTrackRestriction';

/** Returns a function that queues the playable tracks. It takes { startTrack, isShuffled }. */
export function usePlayTracks({ tracks, sourceName }) {
  const getRestriction = useTrackRestriction();

  return function startPlaying({ startTrack, isShuffled } = {}) {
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
  };
}
