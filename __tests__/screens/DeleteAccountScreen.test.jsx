import { act, screen } from '@testing-library/react-native';
import { playTracks } from '../../src/playback/controller';
import { listUnsentPlays } from '../../src/playback/playLog';
import { fetchMe } from '../support/account';
import { renderDetailScreen } from '../support/browse';
import { createTitledTracks } from '../support/catalog';
import { listenFor } from '../support/playback';
import { pressButton, user } from '../support/renderApp';
import { fixtures } from '../support/runtime';

async function renderDeleteAccount(listenerFields) {
  const session = await fixtures.createListener(listenerFields);
  const services = await renderDetailScreen('DeleteAccount', { session });
  return { session, services };
}

async function submitConfirmation(text) {
  await user.paste(screen.getByLabelText('Type DELETE to confirm'), text);
  await pressButton('Delete my account');
}

test('a wrong confirmation keeps the account', async () => {
  const { session } = await renderDeleteAccount();

  await submitConfirmation('yes');

  expect(await screen.findByText('Type DELETE to go on.')).toBeVisible();
  expect((await fetchMe(session)).id).toBe(session.user.id);
});

test('a confirmation in any letter case deletes the account and signs out', async () => {
  const { session } = await renderDeleteAccount();

  await submitConfirmation('Delete ');

  expect(
    await screen.findByText('Your account was deleted.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Sign in or join')).toBeVisible();
  const { email } = session.user;
  const newSession = await fixtures.postFixture('session', { email });
  expect(newSession.user.id).not.toBe(session.user.id);
});

test('the running play is uploaded before the account is deleted', async () => {
  const { session, services } = await renderDeleteAccount({ tier: 'paid' });
  const tracks = await createTitledTracks(session, ['One']);
  await act(() => playTracks({ tracks, sourceName: 'Test' }));
  await listenFor(12);
  const sendRequest = jest.spyOn(services.network, 'fetch');

  await submitConfirmation('DELETE');
  await screen.findByText('Your account was deleted.');

  const writes = sendRequest.mock.calls
    .map(([{ method, url }]) => `${method} ${url.split('/api/v1')[1]}`)
    .filter(request => !request.startsWith('GET'));
  expect([...new Set(writes)]).toEqual(['POST /plays', 'DELETE /me']);
  expect(listUnsentPlays(session.user.id)).toEqual([]);
});

test('offline, the failure is shown and the listener stays signed in', async () => {
  const { services } = await renderDeleteAccount();
  act(() => services.network.setStatus({ isConnected: false }));

  await submitConfirmation('DELETE');

  expect(await screen.findByText(/We can't reach Portside/)).toBeVisible();
  expect(await services.keychain.getToken()).not.toBeNull();
});

test('an artist is told that their music is removed', async () => {
  const { email } = await fixtures.createArtist();

  await renderDeleteAccount({ email });

  expect(screen.getByText('Your music and shows are removed')).toBeVisible();
});
