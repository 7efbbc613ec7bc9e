import { createStorage } from '../../src/services/storage';

// Under Jest, createMMKV returns the library's own in-memory implementation.
jest.mock('react-native-nitro-modules', () => ({}));

test('getItem returns what setItem stored', () => {
  const storage = createStorage();

  storage.setItem('key', 'value');

  expect(storage.getItem('key')).toBe('value');
});

test("getItem turns the library's undefined into null", () => {
  expect(createStorage().getItem('missing')).toBeNull();
});

test('removeItem removes only its key', () => {
  const storage = createStorage();
  storage.setItem('removed', 'first');
  storage.setItem('kept', 'second');

  storage.removeItem('removed');

  expect(storage.getItem('removed')).toBeNull();
  expect(storage.getItem('kept')).toBe('second');
});

test('getAllKeys lists the stored keys', () => {
  const storage = createStorage();
  storage.setItem('first', 'value');
  storage.setItem('second', 'value');

  expect(storage.getAllKeys()).toEqual(['first', 'second']);
});
