import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setConnected } from '../support/network';
import { pressButton, user } from '../support/renderApp';
import { fixtures } from '../support/runtime';
import { renderLink, scene, sendMessage } from '../support/scene';

const INPUT_LABEL = 'Add a comment';

async function renderComments() {
  const session = await fixtures.createListener();
  const show = await scene.createShow();
  const linkPath = `shows/${show.id}?tab=comments`;
  const services = await renderLink(linkPath, { session });
  await screen.findByText('No comments yet');

  async function restartApp() {
    screen.unmount();
    await renderLink(linkPath, { services });
  }
  const listStoredBodies = () =>
    scene.listMessageBodies(session, show.comments);
  return { session, services, restartApp, listStoredBodies };
}

function typeDraft(text) {
  return user.paste(screen.getByLabelText(INPUT_LABEL), text);
}

function waitUntilStored() {
  return screen.findByRole('button', { name: "More for Robin's message" });
}

/** Makes POST /messages hang. Returns a function that restores the network. */
function stallPosts({ network }) {
  const { fetch } = network;
  const rejectFunctions = [];
  network.fetch = request =>
    request.method === 'POST' && request.url.endsWith('/messages')
      ? new Promise((resolve, reject) => rejectFunctions.push(reject))
      : fetch(request);
  return function restoreNetwork() {
    network.fetch = fetch;
    rejectFunctions.forEach(reject => reject(new TypeError('Network failed')));
  };
}

test('sending stores the trimmed text and empties the input', async () => {
  const { listStoredBodies } = await renderComments();

  await sendMessage(INPUT_LABEL, '  See you there \n');

  await waitUntilStored();
  expect(await listStoredBodies()).toEqual(['See you there']);
  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('');
});

test('two taps on Send before a render send one message', async () => {
  const { listStoredBodies } = await renderComments();
  await typeDraft('Once');
  const sendButton = screen.getByRole('button', { name: 'Send' });

  act(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });

  await waitUntilStored();
  expect(screen.getAllByText('Once')).toHaveLength(1);
  expect(await listStoredBodies()).toEqual(['Once']);
});

test('whitespace cannot be sent', async () => {
  await renderComments();

  await typeDraft(' \n ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('2000 emoji are within the limit', async () => {
  const { listStoredBodies } = await renderComments();
  const body = '🎸'.repeat(2000);

  await sendMessage(INPUT_LABEL, body);

  await waitUntilStored();
  expect(await listStoredBodies()).toEqual([body]);
});

test('2001 characters are refused with the excess', async () => {
  await renderComments();

  await typeDraft('a'.repeat(2001));

  expect(screen.getByText('1 character too long.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('offline, the composer refuses and keeps the draft', async () => {
  await renderComments();
  setConnected(false);

  await sendMessage(INPUT_LABEL, 'From the tunnel');

  expect(screen.getByText(/You can't post offline/)).toBeVisible();
  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(
    'From the tunnel',
  );
});

test('a draft survives a restart', async () => {
  const { restartApp } = await renderComments();
  await typeDraft('Half a thought');

  await restartApp();

  expect(await screen.findByLabelText(INPUT_LABEL)).toHaveDisplayValue(
    'Half a thought',
  );
});

test("a show's comments and its chat have separate drafts", async () => {
  await renderComments();
  await typeDraft('For the comments');

  await user.press(screen.getByRole('tab', { name: 'Chat' }));

  await screen.findByText('The chat is open');
  expect(screen.getByLabelText('Message the show')).toHaveDisplayValue('');
});

test('a message that was pending at a restart can be retried', async () => {
  const { services, restartApp, listStoredBodies } = await renderComments();
  const restoreNetwork = stallPosts(services);
  await sendMessage(INPUT_LABEL, 'Still here');
  await restartApp();
  await screen.findByText('Not sent.');
  await act(async () => restoreNetwork());
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled(),
  );

  await pressButton('Retry');

  await waitUntilStored();
  expect(await listStoredBodies()).toEqual(['Still here']);
});

test('a failed message can be discarded', async () => {
  const { services } = await renderComments();
  const restoreNetwork = stallPosts(services);
  await sendMessage(INPUT_LABEL, 'Never mind');
  await act(async () => restoreNetwork());

  await pressButton('Discard');

  expect(screen.queryByText('Never mind')).toBeNull();
});

test('a posting ban replaces the input with an explanation', async () => {
  const { session } = await renderComments();

  await scene.banFromPosting(session);

  expect(await screen.findByText(/turned off posting/)).toBeVisible();
  expect(screen.queryByLabelText(INPUT_LABEL)).toBeNull();
});
