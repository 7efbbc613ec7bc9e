import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { createPagedQuery } from './pagination';
import { getServerTime } from './serverClock';

/** @typedef {import('./schema').components['schemas']['Show']} Show */
/** @typedef {import('./schema').components['schemas']['ShowDetail']} ShowDetail */

const MIN_REFETCH_INTERVAL_MS = 1000;
const MAX_REFETCH_INTERVAL_MS = 60 * 1000;

function selectShowList({ pages }) {
  return {
    shows: pages.flatMap(page => page.results),
    hottestShow: pages[0].hottest,
  };
}

/**
 * data is { shows, hottestShow }.
 *
 * @param {'port' | 'tour' | 'portAll' | 'touring'} scope
 */
export function useShows(scope, options) {
  return useInfiniteQuery({
    ...createPagedQuery({
      queryKey: ['shows', 'list', scope],
      route: '/shows',
      query: { scope },
    }),
    select: selectShowList,
    ...options,
  });
}

/** The server decides chatState, so a refetch is due when the chat opens or closes. */
function getRefetchInterval({ state: { data: show } }) {
  if (!show || show.chatState === 'closed') {
    return false;
  }
  const changesAt =
    show.chatState === 'upcoming' ? show.chatOpensAt : show.chatClosesAt;
  const remainingMs = Date.parse(changesAt) - getServerTime();
  return Math.min(
    Math.max(remainingMs, MIN_REFETCH_INTERVAL_MS),
    MAX_REFETCH_INTERVAL_MS,
  );
}

/** @returns {import('@tanstack/react-query').UseQueryResult<ShowDetail>} */
export function useShow(showId) {
  return useQuery({
    queryKey: ['shows', 'detail', showId],
    queryFn: () => api.get('/shows/{showId}', { path: { showId } }),
    // A notification of a change can open this screen at any time.
    staleTime: 0,
    refetchInterval: getRefetchInterval,
  });
}
