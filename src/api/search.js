import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from './client';

/** @typedef {import('./schema').components['schemas']['SearchResults']} SearchResults */

/** @returns {import('@tanstack/react-query').UseQueryResult<SearchResults>} */
export function useCatalogSearch({ searchText, isPortOnly }) {
  return useQuery({
    queryKey: ['search', searchText, isPortOnly],
    queryFn: () =>
      api.get('/search', { query: { q: searchText, portOnly: isPortOnly } }),
    placeholderData: keepPreviousData,
  });
}
