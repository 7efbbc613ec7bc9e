import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { PERSISTED } from './queryClient';

/** @typedef {import('./schema').components['schemas']['Home']} Home */

/** @returns {import('@tanstack/react-query').UseQueryResult<Home>} */
export function useHome() {
  return useQuery({
    queryKey: ['home'],
    queryFn: () => api.get('/home'),
    ...PERSISTED,
  });
}
