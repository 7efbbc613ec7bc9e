import { screen, waitFor } from '@testing-library/react-native';
import { getInstantAfterHours } from '../../dev/createSceneFixtures';
import { queryClient } from '../../src/api/queryClient';
import { interceptRequests, setConnected } from '../support/network';
import { pressButton, user } from '../support/renderApp';
import { createTestServices, fixtures } from '../support/runtime';
import { renderLink, scene, sendMessage } from '../support/scene';

const INPUT_LABEL = 'Message the show';
const WEEK_HOURS = 7 * 24;

/** Returns services whose sockets record chat traffic and can lose it. */
function createLossyServices() {
  const services = createTestServices();
  const traffic = { receivedFrames: [], losesSends: false, losesEvents: false };
  const { createSocket } = services.network;
  services.network.createSocket = url => {
    const socket = createSocket(url);
    const send = socket.send.bind(socket);
    const emit = socket.emit.bind(socket);
    socket.send = text =>
      traffic.losesSends && text.includes('chat.send') ? undefined : send(text);
    socket.emit = (eventName, data, ...rest) => {
      if (eventName === 'message') {
        traffic.receivedFrames.push(JSON.parse(data));
        if (traffic.losesEvents) {
          return false;
        }
      }
      return emit(eventName, data, ...rest);
    };
    return socket;
  };
  return { services, traffic };
}

function waitForFrame(traffic, fields) {
  return waitFor(() =>
    expect(traffic.receivedFrames).toContainEqual(
      expect.objectContaining(fields),
    ),
  );
}

/** Any catalog event refetches the show, which would remove the composer before the send. */
async function pauseShowRefetches(services, show) {
  let resumeRefetches;
  const resumption = new Promise(resolve => (resumeRefetches = resolve));
  interceptRequests(services, `/shows/${show.id}`, sendRequest =>
    resumption.then(sendRequest),
  );
  await queryClient.cancelQueries({ queryKey: ['shows'] });
  return resumeRefetches;
}

async function renderChat(showFields) {
  const session = await fixtures.createListener();
  const show = await scene.createShow(showFields);
  const { services, traffic } = createLossyServices();
  await renderLink(`shows/${show.id}?tab=chat`, { session, services });
  const channel = `showChat:${show.id}`;
  await waitForFrame(traffic, { type: 'subscribed', channel });
  await screen.findByText(/^(Not open yet|The chat is open|A quiet one)$/);
  return { session, show, services, traffic };
}

test('acceptance 3: the chat of a show 8 days away is read-only with an opening notice', async () => {
  await renderChat({ startsAt: getInstantAfterHours(8 * 24) });

  expect(screen.getByText(/^Chat opens \w{3}, /)).toBeVisible();
  expect(screen.queryByLabelText(INPUT_LABEL)).toBeNull();
});

test('acceptance 3: sending works when the show is 7 days away', async () => {
  const { session, show, traffic } = await renderChat({
    startsAt: getInstantAfterHours(WEEK_HOURS),
  });

  await sendMessage(INPUT_LABEL, 'First!');

  expect(await screen.findByText('Sent')).toBeVisible();
  await waitForFrame(traffic, { type: 'chat.accepted' });
  expect(await scene.listMessageBodies(session, show.chat)).toEqual(['First!']);
});

test('acceptance 4: a message sent 25 hours after the start is refused with a closed notice', async () => {
  const { session, show, services } = await renderChat();
  const resumeRefetches = await pauseShowRefetches(services, show);
  await scene.changeShow(show, { startsAt: getInstantAfterHours(-25) });

  await sendMessage(INPUT_LABEL, 'Too late');
  resumeRefetches();

  expect(
    await screen.findByText('Not sent. This chat has closed.'),
  ).toBeVisible();
  expect(await screen.findByText('This chat has closed')).toBeVisible();
  expect(await scene.listMessageBodies(session, show.chat)).toEqual([]);
});

test('acceptance 4: the chat of a show that began 25 hours ago has no composer', async () => {
  await renderChat({ startsAt: getInstantAfterHours(-25) });

  expect(screen.getByText('This chat has closed')).toBeVisible();
  expect(screen.queryByLabelText(INPUT_LABEL)).toBeNull();
});

test("the artist's message arrives live with the artist badge", async () => {
  const { show } = await renderChat();
  const artistSession = await scene.signInAsArtist(show.artist);

  await scene.postMessage(artistSession, show.chat, 'Doors at 7.');

  expect(await screen.findByText('Doors at 7.')).toBeVisible();
  expect(screen.getByText('Artist')).toBeVisible();
});

test('a message that its author deletes disappears live', async () => {
  const { show } = await renderChat();
  const author = await fixtures.createListener();
  const message = await scene.postMessage(author, show.chat, 'Oops');
  await screen.findByText('Oops');

  await fixtures.callApi(author, 'DELETE', `/messages/${message.id}`);

  await waitFor(() => expect(screen.queryByText('Oops')).toBeNull());
});

test('a reconnection leaves no gap and no duplicate', async () => {
  const { show } = await renderChat();
  const author = await fixtures.createListener();
  await scene.postMessage(author, show.chat, 'Line 1');
  await screen.findByText('Line 1');
  setConnected(false);
  await scene.postMessage(author, show.chat, 'Line 2');

  setConnected(true);
  await scene.postMessage(author, show.chat, 'Line 3');

  await screen.findByText('Line 2');
  await screen.findByText('Line 3');
  expect(screen.getAllByText(/^Line \d$/)).toHaveLength(3);
});

test('a message is pending until the server confirms it', async () => {
  const { traffic } = await renderChat();
  traffic.losesSends = true;

  await sendMessage(INPUT_LABEL, 'Anyone here?');

  expect(screen.getByText('Sending…')).toBeVisible();
  setConnected(false);
  expect(await screen.findByText('Not sent.')).toBeVisible();
});

test('retrying a failed message sends it once', async () => {
  const { session, show, traffic } = await renderChat();
  traffic.losesSends = true;
  await sendMessage(INPUT_LABEL, 'Hello');
  setConnected(false);
  await screen.findByText('Not sent.');
  traffic.losesSends = false;
  setConnected(true);

  await pressButton('Retry');

  expect(await screen.findByText('Sent')).toBeVisible();
  expect(await scene.listMessageBodies(session, show.chat)).toEqual(['Hello']);
});

test('a message whose confirmation was lost appears once after a reconnection', async () => {
  const { traffic } = await renderChat();
  traffic.losesEvents = true;
  await sendMessage(INPUT_LABEL, 'Hello');
  await waitForFrame(traffic, { type: 'chat.accepted' });
  setConnected(false);
  await screen.findByText('Not sent.');
  traffic.losesEvents = false;

  setConnected(true);

  expect(await screen.findByText('Sent')).toBeVisible();
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('a listener who is going is not asked to RSVP for the opening notice', async () => {
  await renderChat({ startsAt: getInstantAfterHours(8 * 24) });

  await user.press(screen.getByRole('checkbox', { name: 'Going' }));

  expect(
    await screen.findByText("We'll tell you when the chat opens."),
  ).toBeVisible();
});

test('the chat of a cancelled show does not invite an RSVP', async () => {
  const show = await scene.createShow({
    startsAt: getInstantAfterHours(8 * 24),
  });
  await scene.changeShow(show, { isCancelled: true });
  const session = await fixtures.createListener();

  await renderLink(`shows/${show.id}?tab=chat`, { session });

  expect(await screen.findByText('No messages')).toBeVisible();
});

test('an own message shows its time', async () => {
  await renderChat();

  await sendMessage(INPUT_LABEL, 'Hello');

  expect(await screen.findByText(/^\d+:\d\d [AP]M$/)).toBeVisible();
});

test('a pending message has no menu to open', async () => {
  const { traffic } = await renderChat();
  traffic.losesSends = true;

  await sendMessage(INPUT_LABEL, 'Hello');

  expect(screen.getByRole('button', { name: 'Robin: Hello' })).toBeDisabled();
});

test("an artist's profile can be reported from their message", async () => {
  const { show } = await renderChat();
  await scene.postMessage(
    await scene.signInAsArtist(show.artist),
    show.chat,
    'Doors at 7.',
  );
  await pressButton(/Doors at 7/);
  await pressButton('Report profile');
  await user.press(
    await screen.findByRole('radio', { name: 'Spam or a scam' }),
  );

  await pressButton('Send report');

  expect(await screen.findByText(/^Report sent/)).toBeOnTheScreen();
});

test("a message's menu repeats the message", async () => {
  const { show } = await renderChat();
  await scene.postMessage(
    await fixtures.createListener(),
    show.chat,
    'Cheap tickets',
  );

  await pressButton('Robin: Cheap tickets');

  await screen.findByRole('button', { name: 'Report message' });
  // The chat behind the sheet is hidden from queries.
  expect(screen.getByText('Cheap tickets')).toBeOnTheScreen();
});
