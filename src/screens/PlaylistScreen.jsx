import CircleMinus from 'lucide-react-native/icons/circle-minus';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePlaylist } from '../api/playlists';
import { DetailScreen } from '../components/nav/DetailScreen';
import { PlaylistEditor } from '../components/playlists/PlaylistEditor';
import { PlaylistHeader } from '../components/playlists/PlaylistHeader';
import { PlaylistMenuButton } from '../components/playlists/PlaylistMenuButton';
import { usePlaylistTrackEdits } from '../components/playlists/usePlaylistTrackEdits';
import { CollectionSkeleton } from '../components/tracks/CollectionHeader';
import { NoTracks } from '../components/tracks/NoTracks';
import { TrackListItem } from '../components/tracks/TrackListItem';
import { Button } from '../components/ui/Button';
import { QueryList } from '../components/ui/QueryList';
import { hasReadableData } from '../components/ui/QueryView';
import { useArtworkHeader } from '../hooks/useArtworkHeader';
import { usePlayTracks } from '../hooks/usePlayTracks';

function PlaylistOverview({ query, playlist, onEdit, onRemove }) {
  const tracks = playlist?.tracks ?? [];
  const playTrackList = usePlayTracks({ tracks, sourceName: playlist?.name });
  const { screenProps, scrollProps } = useArtworkHeader({
    artwork: playlist?.artworks[0],
    title: playlist?.name,
    backdropHeight: 380,
    titleOffset: 240,
  });

  return (
    <DetailScreen
      {...screenProps}
      actions={playlist && <PlaylistMenuButton playlist={playlist} />}
    >
      <QueryList
        {...scrollProps}
        query={query}
        items={tracks}
        subject="this playlist"
        skeleton={<CollectionSkeleton />}
        ListHeaderComponent={
          playlist && (
            <PlaylistHeader
              playlist={playlist}
              onPlay={playTrackList}
              onEdit={onEdit}
            />
          )
        }
        empty={
          <NoTracks
            icon={ListMusic}
            title="No tracks yet"
            message="Open any track's menu and choose Add to playlist."
          />
        }
        renderItem={({ item }) => (
          <TrackListItem
            track={item}
            onPlay={() => playTrackList({ startTrack: item })}
            menuOptions={[
              {
                icon: CircleMinus,
                title: 'Remove from this playlist',
                onPress: () => onRemove(item),
              },
            ]}
          />
        )}
      />
    </DetailScreen>
  );
}

export function PlaylistScreen({ route }) {
  const { playlistId } = route.params;
  const query = usePlaylist(playlistId);
  const playlist = hasReadableData(query) ? query.data : null;
  const tracks = playlist?.tracks ?? [];
  const { moveTrack, removeTrack } = usePlaylistTrackEdits({
    playlistId,
    tracks,
  });
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing && tracks.length > 0) {
    return (
      <DetailScreen
        title={playlist.name}
        actions={
          <Button
            isCompact
            onPress={() => setIsEditing(false)}
            style={styles.done}
          >
            Done
          </Button>
        }
      >
        <PlaylistEditor
          tracks={tracks}
          onMove={moveTrack}
          onRemove={removeTrack}
        />
      </DetailScreen>
    );
  }
  return (
    <PlaylistOverview
      query={query}
      playlist={playlist}
      onEdit={() => setIsEditing(true)}
      onRemove={removeTrack}
    />
  );
}

const styles = StyleSheet.create({ done: { marginHorizontal: 14 } });
