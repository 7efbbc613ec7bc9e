import { useArtist } from '../api/artists';
import { ArtistSkeleton } from '../components/artists/ArtistHeader';
import { ArtistProfile } from '../components/artists/ArtistProfile';
import { ReportArtistButton } from '../components/artists/ReportArtistButton';
import { DetailScreen } from '../components/nav/DetailScreen';
import { ShareButton } from '../components/nav/ShareButton';
import { hasReadableData, QueryView } from '../components/ui/QueryView';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { useArtworkHeader } from '../hooks/useArtworkHeader';

export function ArtistScreen({ route }) {
  const query = useArtist(route.params.artistId);
  const artist = hasReadableData(query) ? query.data : null;
  const { screenProps, scrollProps } = useArtworkHeader({
    artwork: artist?.artwork,
    title: artist?.name,
    backdropHeight: 310,
    titleOffset: 90,
  });

  return (
    <DetailScreen
      {...screenProps}
      actions={
        artist && (
          <>
            <ReportArtistButton artist={artist} />
            <ShareButton path={`/artists/${artist.id}`} title={artist.name} />
          </>
        )
      }
    >
      <ScreenScrollView {...scrollProps} onRefresh={query.refetch}>
        <QueryView
          query={query}
          subject="this artist"
          skeleton={<ArtistSkeleton />}
        >
          {() => <ArtistProfile artist={artist} />}
        </QueryView>
      </ScreenScrollView>
    </DetailScreen>
  );
}
