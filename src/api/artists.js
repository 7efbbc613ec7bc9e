import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { createPagedQuery } from './pagination';

/** @typedef {import('./schema').components['schemas']['ArtistProfile']} ArtistProfile */

/** @returns {import('@tanstack/react-query').UseQueryResult<ArtistProfile>} */
export function useArtist(artistId) {
  return useQuery({
    queryKey: ['artists', artistId],
    queryFn: () => api.get('/artists/{artistId}', { path: { artistId } }),
  });
}

export function useArtistTracks(artistId, options) {
  return useInfiniteQuery({
    ...createPagedQuery({
      queryKey: ['artists', artistId, 'tracks'],
      route: '/artists/{artistId}/tracks',
      path: { artistId },
    }),
    ...options,
  });
}

export function usePortArtists(portId) {
  return useInfiniteQuery(
    createPagedQuery({
      queryKey: ['artists', 'port', portId],
      route: '/ports/{portId}/artists',
      path: { portId },
    }),
  );
}
