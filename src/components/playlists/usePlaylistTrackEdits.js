import {
  useMovePlaylistTrack,
  useRemovePlaylistTrack,
} from '../../api/playlists';
import { showSnackbar } from '../../utils/snackbar';

/** Returns moveTrack(track, toIndex) and removeTrack(track), which offers an undo. */
export function usePlaylistTrackEdits({ playlistId, tracks }) {
  const move = useMovePlaylistTrack();
  const removal = useRemovePlaylistTrack();

  function getPrecedingTrackId(track, index) {
    const otherTracks = tracks.filter(({ id }) => id !== track.id);
    return otherTracks[index - 1]?.id ?? null;
  }

  return {
    moveTrack(track, toIndex) {
      const afterTrackId = getPrecedingTrackId(track, toIndex);
      move.mutate({ playlistId, track, afterTrackId });
    },

    removeTrack(track) {
      const index = tracks.findIndex(({ id }) => id === track.id);
      const afterTrackId = getPrecedingTrackId(track, index);
      removal.mutate({ playlistId, track });
      showSnackbar(`Removed "${track.title}".`, {
        label: 'Undo',
        onPress: () =>
          move.mutate({ playlistId, track, afterTrackId, isRemoved: true }),
      });
    },
  };
}
