import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { useUpdateMe } from './me';
import { queryClient } from './queryClient';

/** @typedef {import('./schema').components['schemas']['Port']} Port */

/** @returns {import('@tanstack/react-query').UseQueryResult<Port[]>} */
export function usePortSearch(searchText) {
  return useQuery({
    queryKey: ['ports', searchText],
    queryFn: () => api.get('/ports', { query: { q: searchText } }),
    select: page => page.results,
    enabled: searchText !== '',
    placeholderData: keepPreviousData,
  });
}

/** @returns {Promise<Port>} */
export function fetchNearestPort({ lat, lng }) {
  // Two decimals are about a kilometre, which is enough to find a city.
  return api.get('/ports/nearest', {
    query: { lat: lat.toFixed(2), lng: lng.toFixed(2) },
  });
}

/** Takes { portId }. Most screens depend on the port, so every query refetches. */
export function useChangePort() {
  return useUpdateMe({
    onSettled: () => {
      queryClient.invalidateQueries();
    },
  });
}
