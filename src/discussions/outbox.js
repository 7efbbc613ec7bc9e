// The user's messages that the server has not confirmed.
import { storeMessage } from '../api/messageCache';
import { getDiscussionKey } from '../api/messages';
import { invalidateResources } from '../api/queryClient';
import { createStore } from '../storage/createStore';
import { STORAGE_KEYS } from '../storage/keys';
import { createClientId } from './createClientId';
import { transmitMessage } from './transport';

/** The replies that a refusal proves out of date, by its code. */
const STALE_RESOURCES = {
  chat_closed: ['shows'],
  chat_not_open: ['shows'],
  crew_only: ['crews'],
  not_found: ['crews', 'messages', 'shows', 'talk'],
  posting_banned: ['me'],
};

/** An entry is a Discussion plus { clientId, body, status, refusal }. */
const useOutboxStore = createStore(
  { entries: [] },
  {
    storageKey: STORAGE_KEYS.outbox,
    // After a restart, nothing awaits the reply to a pending entry.
    partialize: ({ entries }) => ({
      entries: entries.map(entry => ({ ...entry, status: 'failed' })),
    }),
  },
);

/** Returns the entries of discussion, oldest first. */
export function useOutboxEntries(discussion) {
  const key = getDiscussionKey(discussion);
  return useOutboxStore(state => state.entries).filter(
    entry => getDiscussionKey(entry) === key,
  );
}

function updateEntry(clientId, changes) {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map(entry =>
      entry.clientId === clientId ? { ...entry, ...changes } : entry,
    ),
  }));
}

export function removeOutboxEntry(clientId) {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.filter(entry => entry.clientId !== clientId),
  }));
}

export async function sendOutboxEntry(entry) {
  const { clientId } = entry;
  updateEntry(clientId, { status: 'pending', refusal: null });
  try {
    storeMessage(await transmitMessage(entry));
    removeOutboxEntry(clientId);
  } catch (error) {
    const { code, message, isTransient } = error;
    const refusal = isTransient ? null : { code, message };
    updateEntry(clientId, { status: 'failed', refusal });
    invalidateResources(STALE_RESOURCES[code] ?? []);
  }
}

export function sendMessage(discussion, body) {
  const entry = { ...discussion, body, clientId: createClientId() };
  useOutboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
  sendOutboxEntry(entry);
}
