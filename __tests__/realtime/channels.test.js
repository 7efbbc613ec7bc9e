import { waitFor } from '@testing-library/react-native';
import { sendFrame, subscribeToChannel } from '../../src/realtime';
import { useSessionStore } from '../../src/session/sessionStore';
import { fixtures, startApp } from '../support/runtime';

let unsubscribeFunctions = [];

afterEach(() => {
  unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  unsubscribeFunctions = [];
});

function subscribeWithMocks(channel) {
  const handlers = {
    onEvent: jest.fn(),
    onSubscribed: jest.fn(),
    onRefused: jest.fn(),
  };
  const unsubscribe = subscribeToChannel(channel, handlers);
  unsubscribeFunctions.push(unsubscribe);
  return { ...handlers, unsubscribe };
}

async function startSubscribedApp() {
  const session = await fixtures.createListener();
  const services = await startApp({ session });
  const subscriber = subscribeWithMocks('library');
  await waitFor(() => expect(subscriber.onSubscribed).toHaveBeenCalled());
  return { session, services, subscriber };
}

function createPlaylist(session) {
  return fixtures.callApi(session, 'POST', '/library/playlists', {
    name: 'Commute',
  });
}

test('a subscriber receives the events of its channel', async () => {
  const { session, subscriber } = await startSubscribedApp();

  await createPlaylist(session);

  await waitFor(() =>
    expect(subscriber.onEvent).toHaveBeenCalledWith({
      type: 'library.changed',
      channel: 'library',
      data: { resource: 'playlists' },
    }),
  );
});

test('an unsubscribed handler receives nothing while another still does', async () => {
  const { session, subscriber } = await startSubscribedApp();
  const otherSubscriber = subscribeWithMocks('library');

  subscriber.unsubscribe();
  await createPlaylist(session);

  await waitFor(() => expect(otherSubscriber.onEvent).toHaveBeenCalled());
  expect(subscriber.onEvent).not.toHaveBeenCalled();
});

test('onSubscribed runs again after a reconnection', async () => {
  const { services, subscriber } = await startSubscribedApp();
  services.network.setStatus({ isConnected: false });

  services.network.setStatus({ isConnected: true });

  await waitFor(() => expect(subscriber.onSubscribed).toHaveBeenCalledTimes(2));
});

test('a refused subscription reports its code', async () => {
  await startSubscribedApp();

  const subscriber = subscribeWithMocks('weather');

  await waitFor(() =>
    expect(subscriber.onRefused).toHaveBeenCalledWith('unknown_channel'),
  );
});

test('sendFrame returns false offline', async () => {
  const { services } = await startSubscribedApp();

  services.network.setStatus({ isConnected: false });

  expect(sendFrame({ type: 'ping' })).toBe(false);
});

test('a session that the server revokes signs out without a request', async () => {
  const { session } = await startSubscribedApp();

  await fixtures.callApi(session, 'DELETE', '/auth/session');

  await waitFor(() =>
    expect(useSessionStore.getState().status).toBe('signedOut'),
  );
});
