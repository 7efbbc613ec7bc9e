import { waitFor } from '@testing-library/react-native';
import { api } from '../../src/api/client';
import { useConnectionStore } from '../../src/api/connectionStore';
import { queryClient } from '../../src/api/queryClient';
import { getServerTime } from '../../src/api/serverClock';
import { signOut, startSession } from '../../src/session/authentication';
import { useSessionStore } from '../../src/session/sessionStore';
import { fixtures, startApp } from '../support/runtime';

const DAY_MS = 24 * 60 * 60 * 1000;

let session;
let services;

beforeEach(async () => {
  session = await fixtures.createListener();
  services = await startApp({ session });
});

test('the token is stored in the keychain only', async () => {
  expect(await services.keychain.getToken()).toBe(session.token);
  expect([...services.storage.items.values()].join()).not.toContain(
    session.token,
  );
});

test('a restart stays signed in', async () => {
  await startApp({ services });

  expect(useSessionStore.getState()).toMatchObject({
    status: 'signedIn',
    token: session.token,
  });
});

test('a token left in the keychain by an earlier install is ignored', async () => {
  services.storage.items.clear();

  await startApp({ services });

  expect(useSessionStore.getState().status).toBe('signedOut');
});

test('a 401 clears the session and the cached data', async () => {
  await fixtures.callApi(session, 'DELETE', '/auth/session');

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(await services.keychain.getToken()).toBeNull();
  expect(queryClient.getQueryData(['me'])).toBeUndefined();
});

test('sign-out revokes the token on the server', async () => {
  await signOut();

  await expect(fixtures.callApi(session, 'GET', '/me')).rejects.toThrow('401');
});

test('sign-out works offline', async () => {
  services.network.setStatus({ isConnected: false });

  await signOut();

  expect(useSessionStore.getState().status).toBe('signedOut');
});

test('a token older than a week is renewed at launch', async () => {
  useSessionStore.setState({ tokenIssuedAt: Date.now() - 8 * DAY_MS });

  await startApp({ services });

  await waitFor(() =>
    expect(useSessionStore.getState().token).not.toBe(session.token),
  );
});

test('a 5xx is a transient error that marks the server unreachable', async () => {
  services.network.fetch = async () => new Response('', { status: 503 });

  await expect(api.get('/me')).rejects.toMatchObject({ isTransient: true });

  expect(useConnectionStore.getState().isServerReachable).toBe(false);
});

test('the server time corrects a wrong phone clock', async () => {
  const serverTime = Date.now() + 3 * DAY_MS;
  services.network.fetch = async () =>
    new Response(null, {
      status: 204,
      headers: { Date: new Date(serverTime).toUTCString() },
    });

  await api.get('/health');

  expect((getServerTime() - serverTime) / DAY_MS).toBeCloseTo(0);
});

test('a sign-in that the keychain refuses caches nothing of the user', async () => {
  await signOut();
  services.keychain.setToken = () => Promise.reject(new Error('Locked.'));

  await expect(startSession(session)).rejects.toThrow('Locked.');

  expect(queryClient.getQueryData(['me'])).toBeUndefined();
});
