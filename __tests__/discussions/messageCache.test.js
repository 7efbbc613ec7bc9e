import { waitFor } from '@testing-library/react-native';
import { eraseCachedMessage, storeMessage } from '../../src/api/messageCache';
import { queryClient } from '../../src/api/queryClient';

const CHAT = { parentType: 'showChat', parentId: '1' };
const QUERY_KEY = ['messages', 'list', 'showChat:1'];

afterEach(() => queryClient.clear());

const createMessage = (id, fields) => ({ ...CHAT, id, ...fields });
const createData = messages => ({
  pages: [{ results: messages, next: null }],
  pageParams: [null],
});
const getCachedMessages = () =>
  queryClient.getQueryData(QUERY_KEY).pages[0].results;
const getCachedIds = () => getCachedMessages().map(message => message.id);

test('events that arrive out of order are sorted by numeric ID', () => {
  queryClient.setQueryData(QUERY_KEY, createData([]));

  storeMessage(createMessage('10'));
  storeMessage(createMessage('9'));

  expect(getCachedIds()).toEqual(['10', '9']);
});

test('an event survives a reply that was read before it', async () => {
  let resolveRequest;
  queryClient.prefetchQuery({
    queryKey: QUERY_KEY,
    queryFn: () => new Promise(resolve => (resolveRequest = resolve)),
  });

  storeMessage(createMessage('2'));
  resolveRequest(createData([createMessage('1')]));

  await waitFor(() => expect(getCachedIds()).toEqual(['2', '1']));
});

test('a deleted thread with replies keeps a placeholder', () => {
  const thread = createMessage('1', { body: 'Secret', replyCount: 2 });
  queryClient.setQueryData(QUERY_KEY, createData([thread]));

  eraseCachedMessage(thread);

  expect(getCachedMessages()).toMatchObject([{ isDeleted: true, body: '' }]);
});
