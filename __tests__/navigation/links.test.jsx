import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigationRef } from '../../src/navigation/actions';
import { startSession } from '../../src/session/authentication';
import { pressButton, renderApp } from '../support/renderApp';
import { fixtures } from '../support/runtime';

// No row has this ID, so each screen ends in its "No longer available" state.
const ID = '987654';

function receiveLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url }));
}

async function renderHome() {
  await renderApp({ session: await fixtures.createListener() });
  await screen.findByRole('button', { name: 'Profile menu' });
}

function waitForRoute(expectedRoute) {
  return waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute),
  );
}

test.each([
  [`artists/${ID}`, 'Artist', { artistId: ID }],
  [`albums/${ID}`, 'Album', { albumId: ID }],
  [`shows/${ID}`, 'Show', { showId: ID }],
  [`shows/${ID}?tab=chat`, 'Show', { showId: ID, tab: 'chat' }],
  [`talk/${ID}`, 'TalkPost', { postId: ID }],
  [`crews/${ID}`, 'CrewBoard', { artistId: ID }],
  [`crews/${ID}/threads/7`, 'CrewThread', { artistId: ID, threadId: '7' }],
  ['badges', 'Badges', undefined],
  ['money', 'MyMoney', undefined],
  ['inbox', 'Inbox', undefined],
])('portside://%s opens %s', async (linkPath, name, params) => {
  await renderHome();

  receiveLink(`portside://${linkPath}`);

  await waitForRoute({ name, params });
});

test.each([
  'portside://nothing/here',
  'portside://WebPage?path=/account',
  'portside://artists/%E0%A4%A',
  'portside://',
])('%s leaves the listener on Home', async url => {
  await renderHome();

  receiveLink(url);

  await waitForRoute({ name: 'Home' });
});

test('a link that launches the app opens over Home', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('portside://inbox');
  await renderApp({ session: await fixtures.createListener() });
  await screen.findByText('All quiet');

  await pressButton('Back');

  await waitForRoute({ name: 'Home' });
});

test('a link that arrives before sign-in opens after it', async () => {
  const session = await fixtures.createListener();
  await renderApp();
  receiveLink('portside://inbox');
  expect(screen.getByText('Sign in or join')).toBeVisible();

  await act(() => startSession(session));

  expect(await screen.findByText('All quiet')).toBeVisible();
});
