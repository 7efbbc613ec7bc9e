import ListMusic from 'lucide-react-native/icons/list-music';
import { usePlaylists } from '../../api/playlists';
import { openScreen } from '../../navigation/actions';
import { openOverlay } from '../../navigation/overlayStore';
import { EmptyState } from '../ui/EmptyState';
import { QueryList } from '../ui/QueryList';
import { NewPlaylistListItem, PlaylistListItem } from './PlaylistListItem';

function openPlaylist(playlist) {
  openScreen('Playlist', { playlistId: playlist.id });
}

function openNewPlaylistSheet() {
  openOverlay('PlaylistName', { onCreated: openPlaylist });
}

export function PlaylistList({ header }) {
  const query = usePlaylists();
  return (
    <QueryList
      query={query}
      subject="your playlists"
      ListHeaderComponent={
        <>
          {header}
          {query.data?.length > 0 && (
            <NewPlaylistListItem onPress={openNewPlaylistSheet} />
          )}
        </>
      }
      empty={
        <EmptyState
          icon={ListMusic}
          title="No playlists yet"
          message="Make one for the commute, the kitchen or the night of a show."
          actionText="New playlist"
          onAction={openNewPlaylistSheet}
        />
      }
      renderItem={({ item }) => (
        <PlaylistListItem playlist={item} onPress={() => openPlaylist(item)} />
      )}
    />
  );
}
