import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { invalidateResources, PERSISTED } from './queryClient';

/** @typedef {import('./schema').components['schemas']['Achievements']} Achievements */

/** @returns {import('@tanstack/react-query').UseQueryResult<Achievements>} */
export function useAchievements() {
  return useQuery({
    queryKey: ['achievements'],
    queryFn: () => api.get('/me/achievements'),
    ...PERSISTED,
  });
}

export async function markAwardsSeen(awardIds) {
  await api.post('/me/badges/seen', { body: { awardIds } });
  invalidateResources(['achievements']);
}
