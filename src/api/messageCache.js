// Applies live events and the user's own writes to the cached discussions.
import { api } from './client';
import { getMessageListKey } from './messages';
import { invalidateResources, queryClient } from './queryClient';

/** Reloads every loaded page with a request that starts after this call. */
export async function reloadMessages(discussion) {
  const queryKey = getMessageListKey(discussion);
  // Invalidation alone reuses a first request that is still in flight.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** updatePages must be idempotent. */
function updateCachedPages(discussion, updatePages) {
  const queryKey = getMessageListKey(discussion);
  const applyUpdate = () =>
    queryClient.setQueryData(
      queryKey,
      data => data && { ...data, pages: updatePages(data.pages) },
    );
  applyUpdate();
  // A request in flight replaces the pages with ones that can predate the update.
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query?.state.fetchStatus === 'fetching') {
    query.promise.then(applyUpdate, () => {});
  }
}

function insertMessage(pages, message) {
  if (pages.some(page => page.results.some(({ id }) => id === message.id))) {
    return pages;
  }
  const [firstPage, ...olderPages] = pages;
  const results = [message, ...firstPage.results].sort(
    (first, second) => Number(second.id) - Number(first.id),
  );
  return [{ ...firstPage, results }, ...olderPages];
}

function getParentQueryKey({ parentType, parentId, threadId }) {
  if (parentType === 'crew') {
    return threadId ? ['messages', 'detail', threadId] : ['crews', parentId];
  }
  return [parentType === 'talk' ? 'talk' : 'shows', 'detail', parentId];
}

/** Refetches the show, post, board or thread that discussion belongs to. */
export function refreshParent(discussion) {
  const queryKey = getParentQueryKey(discussion);
  return queryClient.invalidateQueries({ queryKey });
}

/** Refetches the Talk post or the Crew thread whose replies have changed. */
function refreshReplyCount(discussion) {
  const { parentType, parentId, threadId } = discussion;
  if (parentType === 'talk') {
    invalidateResources(['talk']);
  } else if (threadId) {
    reloadMessages({ parentType, parentId });
    refreshParent(discussion);
  }
}

/** Adds message to its cached discussion, unless it is already there. */
export function storeMessage(message) {
  if (!message.isDeleted) {
    updateCachedPages(message, pages => insertMessage(pages, message));
    refreshReplyCount(message);
  }
}

/** As on the server, a deleted thread stays as a placeholder while it has replies. */
export function eraseCachedMessage({ id, ...discussion }) {
  const eraseMessage = message =>
    message.id === id
      ? { ...message, isDeleted: true, author: null, body: '' }
      : message;
  updateCachedPages(discussion, pages =>
    pages.map(page => ({
      ...page,
      results: page.results
        .map(eraseMessage)
        .filter(message => !message.isDeleted || message.replyCount > 0),
    })),
  );
  queryClient.invalidateQueries({ queryKey: ['messages', 'detail', id] });
  refreshReplyCount(discussion);
}

/** @param {import('./messages').Message} message */
export async function deleteMessage(message) {
  const path = { messageId: message.id };
  await api.delete('/messages/{messageId}', { path });
  eraseCachedMessage(message);
}
