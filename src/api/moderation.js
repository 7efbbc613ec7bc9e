import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { createPagedQuery } from './pagination';
import { invalidateResources } from './queryClient';

/** @typedef {import('./schema').components['schemas']['Target']} Target */

const STREAM_ROUTES = {
  track: '/moderation/tracks/{targetId}/stream',
  ad: '/moderation/ads/{targetId}/stream',
};

function useModerationList(route, query) {
  return useInfiniteQuery({
    ...createPagedQuery({
      queryKey: ['moderation', 'lists', route, query],
      route,
      query,
    }),
    // Other moderators work on the same lists.
    staleTime: 0,
  });
}

/** data is a list of schema QueueItem, oldest first. */
export function useModerationQueue() {
  return useModerationList('/moderation/queue');
}

/** data is a list of schema ActionableTarget. */
export function useRestrictions(targetType) {
  return useModerationList('/moderation/restrictions', { targetType });
}

/** data is a list of schema Decision, newest first. */
export function useDecisions() {
  return useModerationList('/moderation/decisions');
}

/** @param {Target} target */
export function hasReviewMedia(target) {
  return target.type in STREAM_ROUTES;
}

/** data is { url }. It plays a hidden track too, and records no play. */
export function useReviewMedia({ type, id }) {
  return useQuery({
    queryKey: ['moderation', 'media', type, id],
    queryFn: () => api.get(STREAM_ROUTES[type], { path: { targetId: id } }),
    // A new URL would restart playback, and a cached one may have expired.
    staleTime: 'static',
    gcTime: 0,
  });
}

export async function recordDecision({ target, action, reason }) {
  try {
    await api.post('/moderation/decisions', {
      body: { targetType: target.type, targetId: target.id, action, reason },
    });
  } finally {
    // A refusal can mean that another moderator decided first.
    invalidateResources(['moderation', 'messages', 'talk', 'shows']);
  }
}
