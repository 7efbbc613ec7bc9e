import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from './client';
import { refreshMe } from './me';
import { createPagedQuery } from './pagination';

/** data is a list of schema Notification, newest first. */
export function useNotifications() {
  return useInfiniteQuery({
    ...createPagedQuery({
      queryKey: ['notifications'],
      route: '/notifications',
    }),
    // Cached rows keep the read state that they had during the last visit.
    refetchOnMount: 'always',
  });
}

/** Never rejects: after a failure, the notifications stay unread. */
export async function markNotificationsRead(upToId) {
  const [reply] = await Promise.allSettled([
    api.post('/notifications/read', { body: { upToId } }),
  ]);
  if (reply.status === 'fulfilled') {
    await refreshMe();
  }
}
