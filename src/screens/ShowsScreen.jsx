import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../api/me';
import { HottestShowCard } from '../components/shows/HottestShowCard';
import { ShowList } from '../components/shows/ShowList';
import { ShowFeedSkeleton } from '../components/shows/ShowSkeletons';
import { useShowFeed } from '../components/shows/useShowFeed';
import { EmptyState } from '../components/ui/EmptyState';
import { PageTitle } from '../components/ui/PageTitle';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { openTab } from '../navigation/actions';
import { spacing } from '../theme/tokens';

const SCOPE_OPTIONS = [
  { value: 'port', label: 'In my port' },
  { value: 'tour', label: 'On tour' },
];

function NoShows({ scope }) {
  const { port } = useMe();
  const texts =
    scope === 'port'
      ? {
          title: `No shows in ${port.city} yet`,
          message: "We'll tell you when an artist you play lists one here.",
        }
      : {
          title: "Nobody's on the road",
          message: 'Shows in other cities by artists you play appear here.',
        };
  return (
    <EmptyState
      icon={Ticket}
      {...texts}
      actionText="Find artists"
      onAction={() => openTab('Search')}
    />
  );
}

export function ShowsScreen() {
  const [scope, setScope] = useState('port');
  const { query, rows, hottestShow } = useShowFeed(scope);
  return (
    <ShowList
      query={query}
      rows={rows}
      hasCity={scope === 'tour'}
      skeleton={<ShowFeedSkeleton />}
      empty={<NoShows scope={scope} />}
      ListHeaderComponent={
        <>
          <PageTitle title="Shows" subtitle="From the artists you play." />
          <SegmentedControl
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
            style={styles.scopes}
          />
          {query.data && hottestShow && (
            <HottestShowCard show={hottestShow} hasCity={scope === 'tour'} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  scopes: { marginHorizontal: spacing.page },
});
