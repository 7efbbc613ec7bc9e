import { useEffect } from 'react';
import { useMe } from '../api/me';
import {
  eraseCachedMessage,
  refreshParent,
  reloadMessages,
  storeMessage,
} from '../api/messageCache';
import { useMessages } from '../api/messages';
import { invalidateResources } from '../api/queryClient';
import { useChannel } from '../realtime';
import { removeOutboxEntry, useOutboxEntries } from './outbox';
import { getChannelName } from './transport';

function useLiveUpdates(discussion) {
  useChannel(getChannelName(discussion), {
    onSubscribed: () => reloadMessages(discussion),
    // The refetch fails too, and the screen explains that error.
    onRefused: () =>
      invalidateResources(['artists', 'crews', 'me', 'shows', 'talk']),
    onEvent: ({ type, data }) => {
      if (type === 'chat.message') {
        storeMessage(data);
      } else if (type === 'chat.deleted') {
        eraseCachedMessage({ ...discussion, ...data });
      }
    },
  });
}

/**
 * Returns the paged query of discussion and its messages, oldest first. The
 * user's outbox entries come last; they have a status and no id.
 *
 * @param {import('../api/messages').Discussion} discussion
 */
export function useDiscussion(discussion) {
  const me = useMe();
  const query = useMessages(discussion);
  const entries = useOutboxEntries(discussion);
  useLiveUpdates(discussion);

  const storedMessages = [...(query.data ?? [])].reverse();
  const isStored = entry =>
    storedMessages.some(
      ({ author, clientId }) =>
        author?.id === me.id && clientId === entry.clientId,
    );
  // The server can store a message whose confirmation is then lost.
  useEffect(() => {
    entries
      .filter(isStored)
      .forEach(entry => removeOutboxEntry(entry.clientId));
  });

  const author = { id: me.id, displayName: me.displayName, artist: null };
  const unconfirmedMessages = entries
    .filter(entry => !isStored(entry))
    .map(entry => ({ ...entry, author }));
  const refetchAll = () =>
    Promise.all([query.refetch(), refreshParent(discussion)]);
  return {
    query: { ...query, refetch: refetchAll },
    messages: [...storedMessages, ...unconfirmedMessages],
  };
}
