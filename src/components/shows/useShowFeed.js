import { useMe } from '../../api/me';
import { getServerTime } from '../../api/serverClock';
import { useShows } from '../../api/shows';
import { createShowRow, groupShows } from './groupShows';

function listOtherRows({ playedShows, portShows, city }) {
  const playedShowIds = new Set(playedShows.map(show => show.id));
  const otherShows = portShows.filter(show => !playedShowIds.has(show.id));
  if (otherShows.length === 0) {
    return [];
  }
  const section = {
    id: 'otherShows',
    type: 'section',
    title: playedShows.length > 0 ? `More in ${city}` : `Coming up in ${city}`,
    subtitle: "Artists you haven't played yet",
  };
  return [section, ...otherShows.map(createShowRow)];
}

/**
 * Returns the Shows tab's { query, rows, hottestShow }. In the port, the other
 * shows follow the last page of the played artists' shows.
 *
 * @param {'port' | 'tour'} scope
 */
export function useShowFeed(scope) {
  const { port } = useMe();
  const playedQuery = useShows(scope);
  const portQuery = useShows('portAll', { enabled: scope === 'port' });
  const playedShows = playedQuery.data?.shows ?? [];
  const rows = groupShows(playedShows, getServerTime());
  const hottestShow = playedQuery.data?.hottestShow;

  if (scope === 'tour' || !playedQuery.data || playedQuery.hasNextPage) {
    return { query: playedQuery, rows, hottestShow };
  }
  const portShows = portQuery.data?.shows ?? [];
  const refetchAll = () =>
    Promise.all([playedQuery.refetch(), portQuery.refetch()]);
  return {
    query: { ...portQuery, refetch: refetchAll },
    rows: [
      ...rows,
      ...listOtherRows({ playedShows, portShows, city: port.city }),
    ],
    hottestShow: hottestShow ?? portQuery.data?.hottestShow,
  };
}
