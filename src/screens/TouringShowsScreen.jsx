import Bus from 'lucide-react-native/icons/bus';
import { useMe } from '../api/me';
import { getServerTime } from '../api/serverClock';
import { useShows } from '../api/shows';
import { DetailScreen } from '../components/nav/DetailScreen';
import { groupShows } from '../components/shows/groupShows';
import { HottestShowCard } from '../components/shows/HottestShowCard';
import { ShowList } from '../components/shows/ShowList';
import { EmptyState } from '../components/ui/EmptyState';
import { PageTitle } from '../components/ui/PageTitle';
import { openTab } from '../navigation/actions';

export function TouringShowsScreen() {
  const { port } = useMe();
  const query = useShows('touring');
  return (
    <DetailScreen title="On tour">
      <ShowList
        query={query}
        rows={groupShows(query.data?.shows ?? [], getServerTime())}
        ListHeaderComponent={
          <>
            <PageTitle
              title="Coming through town"
              subtitle={`Visiting ${port.city} in the next 30 days.`}
            />
            {query.data?.hottestShow && (
              <HottestShowCard show={query.data.hottestShow} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon={Bus}
            title="No visitors this month"
            message={`Artists from other ports appear here when they book ${port.city}.`}
            actionText="See local shows"
            onAction={() => openTab('Shows')}
          />
        }
      />
    </DetailScreen>
  );
}
