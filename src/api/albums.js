import { useQuery } from '@tanstack/react-query';
import { api } from './client';

/** @typedef {import('./schema').components['schemas']['Album']} Album */

/** @returns {import('@tanstack/react-query').UseQueryResult<Album>} */
export function useAlbum(albumId) {
  return useQuery({
    queryKey: ['albums', albumId],
    queryFn: () => api.get('/albums/{albumId}', { path: { albumId } }),
  });
}
