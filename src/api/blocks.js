import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from './client';
import { createPagedQuery } from './pagination';
import { invalidateResources } from './queryClient';

// The server leaves a blocked user's content out of these replies.
const FILTERED_RESOURCES = [
  'blocks',
  'crews',
  'messages',
  'notifications',
  'ports',
  'shows',
  'talk',
];

/** data is a list of { id, displayName }. */
export function useBlockedUsers() {
  return useInfiniteQuery(
    createPagedQuery({ queryKey: ['blocks'], route: '/me/blocks' }),
  );
}

export async function blockUser(userId) {
  await api.put('/me/blocks/{userId}', { path: { userId } });
  await invalidateResources(FILTERED_RESOURCES);
}

export async function unblockUser(userId) {
  await api.delete('/me/blocks/{userId}', { path: { userId } });
  await invalidateResources(FILTERED_RESOURCES);
}
