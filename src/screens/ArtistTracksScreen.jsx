import Music from 'lucide-react-native/icons/music';
import { fetchArtistTracks, useArtist, useArtistTracks } from '../api/artists';
import { ArtistTrackListItem } from '../components/artists/ArtistTrackListItem';
import { DetailScreen } from '../components/nav/DetailScreen';
import { PlayButtons } from '../components/tracks/PlayButtons';
import { EmptyState } from '../components/ui/EmptyState';
import { PageTitle } from '../components/ui/PageTitle';
import { QueryList } from '../components/ui/QueryList';
import { usePlayTracks } from '../hooks/usePlayTracks';
import { formatCount } from '../utils/format';

export function ArtistTracksScreen({ route }) {
  const { artistId } = route.params;
  const artist = useArtist(artistId).data;
  const query = useArtistTracks(artistId);
  const tracks = query.data ?? [];
  const playTrackList = usePlayTracks({
    tracks,
    sourceName: artist?.name,
    fetchRemainingTracks:
      query.hasNextPage && (() => fetchArtistTracks(artistId)),
  });

  return (
    <DetailScreen title={artist?.name}>
      <QueryList
        query={query}
        subject="these tracks"
        ListHeaderComponent={
          <PageTitle
            title="Tracks"
            subtitle={artist && formatCount(artist.trackCount, 'track')}
            action={tracks.length > 0 && <PlayButtons onPlay={playTrackList} />}
          />
        }
        renderItem={({ item }) => (
          <ArtistTrackListItem
            track={item}
            onPlay={() => playTrackList({ startTrack: item })}
          />
        )}
        empty={
          <EmptyState
            icon={Music}
            title="No tracks right now"
            message="Their next release will appear here."
          />
        }
      />
    </DetailScreen>
  );
}
