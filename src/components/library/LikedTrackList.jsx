import Heart from 'lucide-react-native/icons/heart';
import { useIsOnline } from '../../api/connectionStore';
import { fetchUnloadedLikes, useLikedTracks } from '../../api/likes';
import { useDownloadedTracks } from '../../downloads/useDownload';
import { usePlayTracks } from '../../hooks/usePlayTracks';
import { formatCount } from '../../utils/format';
import { NoTracks } from '../tracks/NoTracks';
import { PlayButtons } from '../tracks/PlayButtons';
import { TrackListItem } from '../tracks/TrackListItem';
import { QueryList } from '../ui/QueryList';
import { LikedDownloadButton } from './LikedDownloadButton';
import { ListSummary } from './ListSummary';

export function LikedTrackList({ header }) {
  const isOnline = useIsOnline();
  const downloadedTracks = useDownloadedTracks();
  const { query, tracks, trackCount } = useLikedTracks({
    fallbackTracks: isOnline ? undefined : downloadedTracks,
  });
  const playTrackList = usePlayTracks({
    tracks,
    sourceName: 'Liked tracks',
    fetchRemainingTracks: query.hasNextPage && fetchUnloadedLikes,
  });

  return (
    <QueryList
      query={tracks.length > 0 ? { ...query, data: tracks } : query}
      items={tracks}
      subject="your liked tracks"
      ListHeaderComponent={
        <>
          {header}
          {tracks.length > 0 && (
            <ListSummary
              title={formatCount(trackCount, 'track')}
              caption={
                query.data || isOnline ? 'Newest first' : 'On this phone'
              }
            >
              <PlayButtons onPlay={playTrackList}>
                <LikedDownloadButton
                  loadedTracks={tracks}
                  trackCount={trackCount}
                  isComplete={!query.hasNextPage}
                />
              </PlayButtons>
            </ListSummary>
          )}
        </>
      }
      empty={
        <NoTracks
          icon={Heart}
          title="No liked tracks yet"
          message="Tap the heart on a track you love and it will be here, and on the web."
        />
      }
      renderItem={({ item }) => (
        <TrackListItem
          track={item}
          onPlay={() => playTrackList({ startTrack: item })}
        />
      )}
    />
  );
}
