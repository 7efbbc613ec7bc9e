import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { PERSISTED, queryClient } from './queryClient';

/** @typedef {import('./schema').components['schemas']['Me']} Me */

export const meQuery = {
  queryKey: ['me'],
  /** @returns {Promise<Me>} */
  queryFn: () => api.get('/me'),
  ...PERSISTED,
};

/**
 * Returns the signed-in user. It is defined on every screen after sign-in.
 *
 * @returns {Me}
 */
export function useMe() {
  return useQuery(meQuery).data;
}

/** Refetches the user, also while no UI is mounted. */
export function refreshMe() {
  queryClient.invalidateQueries({ queryKey: meQuery.queryKey });
  return queryClient.prefetchQuery(meQuery);
}

export function useUpdateMe(options) {
  return useMutation({
    mutationFn: changes => api.patch('/me', { body: changes }),
    onSuccess: async me => {
      // A GET that started before the PATCH would restore the old values.
      await queryClient.cancelQueries({ queryKey: meQuery.queryKey });
      queryClient.setQueryData(meQuery.queryKey, me);
    },
    ...options,
  });
}
