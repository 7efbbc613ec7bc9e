import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import { usePlaylists } from '../../api/playlists';
import { openScreen } from '../../navigation/actions';
import { openOverlay } from '../../navigation/overlayStore';
import { formatCount } from '../../utils/format';
import { ListSummary } from '../library/ListSummary';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryList } from '../ui/QueryList';
import { PlaylistTile } from './PlaylistTile';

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
            <ListSummary
              title={formatCount(query.data.length, 'playlist')}
              caption="Synced with the web"
            >
              <Button icon={Plus} onPress={openNewPlaylistSheet}>
                New playlist
              </Button>
            </ListSummary>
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
      numColumns={2}
      renderItem={({ item, index }) => (
        <PlaylistTile
          playlist={item}
          isFirstColumn={index % 2 === 0}
          onPress={() => openPlaylist(item)}
        />
      )}
    />
  );
}
