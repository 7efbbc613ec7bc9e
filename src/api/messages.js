import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { createPagedQuery } from './pagination';

/** @typedef {import('./schema').components['schemas']['Message']} Message */
/**
 * A show's comments or chat, a Talk post's replies, a Crew board or one of its
 * threads. Every Message is also the Discussion that it belongs to.
 *
 * @typedef {Pick<Message, 'parentType' | 'parentId'> & { threadId?: string | null }} Discussion
 */

/** @param {Discussion} discussion */
export function getDiscussionKey({ parentType, parentId, threadId }) {
  return [parentType, parentId, threadId].filter(Boolean).join(':');
}

export function getMessageListKey(discussion) {
  return ['messages', 'list', getDiscussionKey(discussion)];
}

/** data is a list of Message, newest first. */
export function useMessages(discussion) {
  return useInfiniteQuery({
    ...createPagedQuery({
      queryKey: getMessageListKey(discussion),
      route: '/messages',
      query: discussion,
    }),
    staleTime: 0,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Message>} */
export function useMessage(messageId) {
  return useQuery({
    queryKey: ['messages', 'detail', messageId],
    queryFn: () => api.get('/messages/{messageId}', { path: { messageId } }),
    staleTime: 0,
  });
}
