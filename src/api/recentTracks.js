import { useQuery } from '@tanstack/react-query';
import { api } from './client';

/** @typedef {import('./schema').components['schemas']['Track']} Track */

/** @returns {import('@tanstack/react-query').UseQueryResult<Track[]>} */
export function useRecentTracks() {
  return useQuery({
    queryKey: ['recentTracks'],
    queryFn: () => api.get('/me/recent-tracks'),
    select: page => page.results,
  });
}
