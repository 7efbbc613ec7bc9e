import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { createPagedQuery, MAX_PAGE_SIZE } from './pagination';

/** @typedef {import('./schema').components['schemas']['ArtistProfile']} ArtistProfile */

/** @returns {import('@tanstack/react-query').UseQueryResult<ArtistProfile>} */
export function useArtist(artistId) {
  return useQuery({
    queryKey: ['artists', artistId],
    queryFn: () => api.get('/artists/{artistId}', { path: { artistId } }),
  });
}

export function useArtistTracks(artistId) {
  return useInfiniteQuery(
    createPagedQuery({
      queryKey: ['artists', artistId, 'tracks'],
      route: '/artists/{artistId}/tracks',
      path: { artistId },
    }),
  );
}

/** Resolves to the artist's first MAX_PAGE_SIZE tracks. */
export async function fetchArtistTracks(artistId) {
  const page = await api.get('/artists/{artistId}/tracks', {
    path: { artistId },
    query: { limit: MAX_PAGE_SIZE },
  });
  return page.results;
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
