/**
 * Pure operations on a queue. Each returns a new queue.
 *
 * @typedef {object} Queue
 * @property {{ id: number, track: object }[]} entries In play order.
 * @property {number | null} currentId
 * @property {number[] | null} unshuffledIds The original order, while shuffled.
 * @property {'off' | 'all' | 'one'} repeatMode
 * @property {number} nextEntryId
 */

export const EMPTY_QUEUE = {
  entries: [],
  currentId: null,
  unshuffledIds: null,
  repeatMode: 'off',
  nextEntryId: 1,
  sourceName: null,
};

export function getCurrentIndex(queue) {
  return queue.entries.findIndex(entry => entry.id === queue.currentId);
}

export function getCurrentEntry(queue) {
  return queue.entries[getCurrentIndex(queue)] ?? null;
}

/** Returns the entry that a skip moves to: offset is 1 for next and -1 for previous. */
export function getAdjacentEntry(queue, offset) {
  const { entries, repeatMode } = queue;
  const index = getCurrentIndex(queue) + offset;
  const wrappedIndex = (index + entries.length) % entries.length;
  return entries[repeatMode === 'off' ? index : wrappedIndex] ?? null;
}

/** Returns the entry that plays when the current one ends. */
export function getFollowingEntry(queue) {
  return queue.repeatMode === 'one'
    ? getCurrentEntry(queue)
    : getAdjacentEntry(queue, 1);
}

/** Returns the entries after the current one. With repeat, the earlier ones follow. */
export function listUpcomingEntries(queue) {
  const { entries, repeatMode } = queue;
  const index = getCurrentIndex(queue);
  const earlierEntries = repeatMode === 'off' ? [] : entries.slice(0, index);
  return [...entries.slice(index + 1), ...earlierEntries];
}

function createEntries(queue, tracks) {
  return {
    newEntries: tracks.map((track, index) => ({
      id: queue.nextEntryId + index,
      track,
    })),
    nextEntryId: queue.nextEntryId + tracks.length,
  };
}

function insertAt(items, index, newItems) {
  return [...items.slice(0, index), ...newItems, ...items.slice(index)];
}

export function replaceTracks(queue, { tracks, startIndex, sourceName }) {
  const { newEntries, nextEntryId } = createEntries(queue, tracks);
  return {
    ...queue,
    entries: newEntries,
    currentId: newEntries[startIndex].id,
    unshuffledIds: null,
    nextEntryId,
    sourceName,
  };
}

/** Inserts tracks after the current entry, or with isLast at the end. */
export function addTracks(queue, tracks, { isLast }) {
  const { newEntries, nextEntryId } = createEntries(queue, tracks);
  const { entries, unshuffledIds, currentId } = queue;
  const getIndex = ids => (isLast ? ids.length : ids.indexOf(currentId) + 1);
  return {
    ...queue,
    entries: insertAt(
      entries,
      getIndex(entries.map(({ id }) => id)),
      newEntries,
    ),
    unshuffledIds:
      unshuffledIds &&
      insertAt(
        unshuffledIds,
        getIndex(unshuffledIds),
        newEntries.map(({ id }) => id),
      ),
    currentId: currentId ?? newEntries[0].id,
    nextEntryId,
  };
}

/** If the current entry is removed, the next remaining one becomes current. */
export function removeEntries(queue, isRemoved) {
  const entries = queue.entries.filter(entry => !isRemoved(entry));
  const currentEntry =
    queue.entries
      .slice(getCurrentIndex(queue))
      .find(entry => !isRemoved(entry)) ?? entries[entries.length - 1];
  return { ...queue, entries, currentId: currentEntry?.id ?? null };
}

/** Puts entry at index. It moves an entry of the queue, or restores a removed one. */
export function moveEntry(queue, entry, index) {
  const otherEntries = queue.entries.filter(({ id }) => id !== entry.id);
  return {
    ...queue,
    entries: insertAt(otherEntries, index, [entry]),
    currentId: queue.currentId ?? entry.id,
  };
}

/** Moves the current entry to the front and puts all others in random order. */
export function shuffleEntries(queue) {
  const otherEntries = queue.entries
    .filter(entry => entry.id !== queue.currentId)
    .map(entry => ({ entry, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ entry }) => entry);
  return {
    ...queue,
    entries: [
      ...queue.entries.filter(entry => entry.id === queue.currentId),
      ...otherEntries,
    ],
    unshuffledIds: queue.entries.map(entry => entry.id),
  };
}

export function unshuffleEntries(queue) {
  const indexById = new Map(
    queue.unshuffledIds.map((id, index) => [id, index]),
  );
  const getIndex = entry => indexById.get(entry.id) ?? indexById.size;
  return {
    ...queue,
    entries: [...queue.entries].sort(
      (first, second) => getIndex(first) - getIndex(second),
    ),
    unshuffledIds: null,
  };
}
