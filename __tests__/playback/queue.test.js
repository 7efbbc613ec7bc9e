import {
  addTracks,
  EMPTY_QUEUE,
  getAdjacentEntry,
  getCurrentEntry,
  getFollowingEntry,
  moveEntry,
  removeEntries,
  replaceTracks,
  shuffleEntries,
  unshuffleEntries,
} from '../../src/playback/queue';

/** Each letter of trackIds is a track. */
function createQueue(trackIds, { current = trackIds[0], ...fields } = {}) {
  return replaceTracks(
    { ...EMPTY_QUEUE, ...fields },
    {
      tracks: [...trackIds].map(id => ({ id })),
      startIndex: trackIds.indexOf(current),
    },
  );
}

const getOrder = queue => queue.entries.map(({ track }) => track.id).join('');
const getCurrentId = queue => getCurrentEntry(queue)?.track.id;
const matchTracks = trackIds => entry => trackIds.includes(entry.track.id);

test.each([
  ['off', 'b', 1, 'c'],
  ['off', 'c', 1, undefined],
  ['off', 'a', -1, undefined],
  ['all', 'c', 1, 'a'],
  ['all', 'a', -1, 'c'],
  ['one', 'a', 1, 'b'],
])(
  'with repeat %s, a skip from %s by %i reaches %s',
  (repeatMode, current, offset, expectedId) => {
    const queue = createQueue('abc', { current, repeatMode });

    expect(getAdjacentEntry(queue, offset)?.track.id).toBe(expectedId);
  },
);

test('with repeat one, the current entry follows itself', () => {
  const queue = createQueue('abc', { repeatMode: 'one' });

  expect(getFollowingEntry(queue).track.id).toBe('a');
});

test('play next inserts after the current entry', () => {
  const queue = createQueue('abc', { current: 'b' });

  const result = addTracks(queue, [{ id: 'x' }], { isLast: false });

  expect(getOrder(result)).toBe('abxc');
});

test('add to queue inserts at the end', () => {
  const result = addTracks(createQueue('abc'), [{ id: 'x' }], { isLast: true });

  expect(getOrder(result)).toBe('abcx');
});

test('the first track added to an empty queue becomes current', () => {
  const result = addTracks(EMPTY_QUEUE, [{ id: 'x' }], { isLast: true });

  expect(getCurrentId(result)).toBe('x');
});

test('a track that is queued twice has two entries, removed separately', () => {
  const queue = addTracks(createQueue('ab'), [{ id: 'a' }], { isLast: true });

  const result = removeEntries(queue, ({ id }) => id === queue.entries[2].id);

  expect(getOrder(result)).toBe('ab');
});

test.each([
  ['a', 'b'],
  ['bc', 'd'],
  ['bcd', 'a'],
  ['abcd', undefined],
])('removing %s while b plays makes %s current', (removedIds, expectedId) => {
  const queue = createQueue('abcd', { current: 'b' });

  const result = removeEntries(queue, matchTracks(removedIds));

  expect(getCurrentId(result)).toBe(expectedId);
});

test.each([
  [1, 3, 'acdb'],
  [3, 1, 'adbc'],
])('moving index %i to %i gives %s', (fromIndex, toIndex, expectedOrder) => {
  const queue = createQueue('abcd');

  const result = moveEntry(queue, queue.entries[fromIndex], toIndex);

  expect(getOrder(result)).toBe(expectedOrder);
});

test('moving a removed entry restores it', () => {
  const queue = createQueue('abc');
  const remainingQueue = removeEntries(queue, matchTracks('b'));

  expect(moveEntry(remainingQueue, queue.entries[1], 1)).toEqual(queue);
});

test('shuffling puts the current entry first and keeps every entry', () => {
  const order = getOrder(
    shuffleEntries(createQueue('abcde', { current: 'c' })),
  );

  expect(order[0]).toBe('c');
  expect([...order].sort().join('')).toBe('abcde');
});

test('shuffling an empty queue leaves it empty', () => {
  expect(shuffleEntries(EMPTY_QUEUE).entries).toEqual([]);
});

test('unshuffling restores the order, with a track added meanwhile', () => {
  const queue = addTracks(
    shuffleEntries(createQueue('abcde', { current: 'c' })),
    [{ id: 'x' }],
    { isLast: false },
  );

  expect(getOrder(unshuffleEntries(queue))).toBe('abcxde');
});
