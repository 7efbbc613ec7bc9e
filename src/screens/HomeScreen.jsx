import { useIsOnline } from '../api/connectionStore';
import { useHome } from '../api/home';
import { invalidateResources } from '../api/queryClient';
import { DownloadsShortcut } from '../components/home/DownloadsShortcut';
import { Greeting } from '../components/home/Greeting';
import { HomeSkeleton } from '../components/home/HomeSkeleton';
import { LocalArtistsSection } from '../components/home/LocalArtistsSection';
import { NearbyPortsSection } from '../components/home/NearbyPortsSection';
import { PortReportSection } from '../components/home/PortReportSection';
import { ProgressCards } from '../components/home/ProgressCards';
import { RecentTracksSection } from '../components/home/RecentTracksSection';
import { TouringSection } from '../components/home/TouringSection';
import { QueryView } from '../components/ui/QueryView';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';

const DISPLAYED_RESOURCES = ['home', 'ledgers', 'me'];

function HomeSections({ home }) {
  const { port, localArtists, touringArtists, recentTracks } = home;
  return (
    <>
      {localArtists.length > 0 ? (
        <LocalArtistsSection
          port={port}
          artists={localArtists}
          featuredAlbum={home.featuredAlbum}
        />
      ) : (
        <NearbyPortsSection port={port} nearbyPorts={home.nearbyPorts} />
      )}
      {touringArtists.length > 0 && <TouringSection artists={touringArtists} />}
      {recentTracks.length > 0 && <RecentTracksSection tracks={recentTracks} />}
      <ProgressCards streak={home.streak} challenges={home.challenges} />
      <PortReportSection port={port} teaser={home.portReport} />
    </>
  );
}

export function HomeScreen() {
  const query = useHome();
  const isOnline = useIsOnline();
  return (
    <ScreenScrollView
      onRefresh={() => invalidateResources(DISPLAYED_RESOURCES)}
    >
      <Greeting />
      {!isOnline && <DownloadsShortcut />}
      <QueryView query={query} subject="Home" skeleton={<HomeSkeleton />}>
        {home => <HomeSections home={home} />}
      </QueryView>
    </ScreenScrollView>
  );
}
