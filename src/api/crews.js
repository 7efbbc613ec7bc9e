import { useQuery } from '@tanstack/react-query';
import { api } from './client';

/** @typedef {import('./schema').components['schemas']['CrewBoard']} CrewBoard */

/**
 * Fails with the code crew_only for a listener who is not a member.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<CrewBoard>}
 */
export function useCrewBoard(artistId) {
  return useQuery({
    queryKey: ['crews', artistId],
    queryFn: () => api.get('/crews/{artistId}', { path: { artistId } }),
  });
}
