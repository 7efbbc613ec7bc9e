import { useAlbum } from '../api/albums';
import { AlbumFooter } from '../components/albums/AlbumFooter';
import { AlbumHeader } from '../components/albums/AlbumHeader';
import { AlbumMenuButton } from '../components/albums/AlbumMenuButton';
import { DetailScreen } from '../components/nav/DetailScreen';
import { ShareButton } from '../components/nav/ShareButton';
import { CollectionSkeleton } from '../components/tracks/CollectionHeader';
import { TrackListItem } from '../components/tracks/TrackListItem';
import { QueryList } from '../components/ui/QueryList';
import { hasReadableData } from '../components/ui/QueryView';
import { RowNumber } from '../components/ui/RowNumber';
import { useArtworkHeader } from '../hooks/useArtworkHeader';
import { usePlayTracks } from '../hooks/usePlayTracks';
import { formatClockTime } from '../utils/format';

export function AlbumScreen({ route }) {
  const query = useAlbum(route.params.albumId);
  const album = hasReadableData(query) ? query.data : null;
  const tracks = album?.tracks ?? [];
  const playTrackList = usePlayTracks({ tracks, sourceName: album?.title });
  const { screenProps, scrollProps } = useArtworkHeader({
    artwork: album?.artwork,
    title: album?.title,
    backdropHeight: 380,
    titleOffset: 240,
  });

  return (
    <DetailScreen
      {...screenProps}
      actions={
        album && (
          <>
            <ShareButton
              path={`/albums/${album.id}`}
              title={`${album.title} by ${album.artist.name}`}
            />
            <AlbumMenuButton album={album} />
          </>
        )
      }
    >
      <QueryList
        {...scrollProps}
        query={query}
        items={tracks}
        subject="this album"
        skeleton={<CollectionSkeleton />}
        ListHeaderComponent={
          album && <AlbumHeader album={album} onPlay={playTrackList} />
        }
        ListFooterComponent={album && <AlbumFooter album={album} />}
        renderItem={({ item, index }) => (
          <TrackListItem
            track={item}
            leading={<RowNumber value={index + 1} />}
            subtitle={formatClockTime(item.durationSec)}
            onPlay={() => playTrackList({ startTrack: item })}
          />
        )}
      />
    </DetailScreen>
  );
}
