import { useQuery } from '@tanstack/react-query';
import { api } from './client';

/** @typedef {import('./schema').components['schemas']['PortReport']} PortReport */

/**
 * Without weekStart, the server chooses the port's current week.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<PortReport>}
 */
export function usePortReport({ portId, weekStart }) {
  return useQuery({
    queryKey: ['ports', portId, 'report', weekStart],
    queryFn: () =>
      api.get('/ports/{portId}/report', {
        path: { portId },
        query: { weekStart },
      }),
    // Plays, posts, blocks and the leaderboard setting all change the report.
    staleTime: 0,
  });
}
