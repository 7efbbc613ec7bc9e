import { useAddPlaylistTracks, usePlaylists } from '../api/playlists';
import {
  NewPlaylistListItem,
  PlaylistListItem,
} from '../components/playlists/PlaylistListItem';
import { BottomSheet } from '../components/ui/BottomSheet';
import { Button } from '../components/ui/Button';
import { QueryView } from '../components/ui/QueryView';
import { ListSkeleton } from '../components/ui/Skeleton';
import { useOverlay } from '../hooks/useOverlay';
import { openScreen } from '../navigation/actions';
import { openOverlay } from '../navigation/overlayStore';
import { showSnackbar } from '../utils/snackbar';

function showResult({ id, name }, addedCount) {
  showSnackbar(addedCount > 0 ? `Added to ${name}.` : `Already in ${name}.`, {
    label: 'View',
    onPress: () => openScreen('Playlist', { playlistId: id }),
  });
}

export function AddToPlaylist({ tracks }) {
  const { close } = useOverlay();
  const query = usePlaylists();
  const addition = useAddPlaylistTracks();

  // The sheet is gone before the reply, and the callbacks of mutate would go with it.
  async function addTracks(playlist) {
    close();
    const [result] = await Promise.allSettled([
      addition.mutateAsync({ playlistId: playlist.id, tracks }),
    ]);
    if (result.status === 'fulfilled') {
      showResult(playlist, result.value);
    }
  }

  return (
    <BottomSheet title="Add to playlist">
      <NewPlaylistListItem
        onPress={() => openOverlay('PlaylistName', { onCreated: addTracks })}
      />
      <QueryView
        query={query}
        subject="your playlists"
        skeleton={<ListSkeleton rowCount={3} />}
      >
        {playlists =>
          playlists.map(playlist => (
            <PlaylistListItem
              key={playlist.id}
              playlist={playlist}
              onPress={() => addTracks(playlist)}
            />
          ))
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="text"
          isPending={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        >
          Show older playlists
        </Button>
      )}
    </BottomSheet>
  );
}
