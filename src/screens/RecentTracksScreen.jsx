import History from 'lucide-react-native/icons/history';
import { useRecentTracks } from '../api/recentTracks';
import { DetailScreen } from '../components/nav/DetailScreen';
import { NoTracks } from '../components/tracks/NoTracks';
import { PlayButtons } from '../components/tracks/PlayButtons';
import { TrackListItem } from '../components/tracks/TrackListItem';
import { PageTitle } from '../components/ui/PageTitle';
import { QueryList } from '../components/ui/QueryList';
import { usePlayTracks } from '../hooks/usePlayTracks';

export function RecentTracksScreen() {
  const query = useRecentTracks();
  const tracks = query.data ?? [];
  const playTrackList = usePlayTracks({
    tracks,
    sourceName: 'Recently played',
  });

  return (
    <DetailScreen>
      <QueryList
        query={query}
        subject="your recent plays"
        ListHeaderComponent={
          <PageTitle
            title="Recently played"
            subtitle="Tracks you heard for 30 seconds or more."
            action={tracks.length > 0 && <PlayButtons onPlay={playTrackList} />}
          />
        }
        renderItem={({ item }) => (
          <TrackListItem
            track={item}
            onPlay={() => playTrackList({ startTrack: item })}
          />
        )}
        empty={
          <NoTracks
            icon={History}
            title="Nothing played yet"
            message="Start with an artist from your port."
          />
        }
      />
    </DetailScreen>
  );
}
