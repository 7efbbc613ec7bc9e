import { act, screen, waitFor } from '@testing-library/react-native';
import { openScreen } from '../../src/navigation/actions';
import { subscribeToChannel } from '../../src/realtime';
import { renderApp, user } from './renderApp';
import { createTestServices, fixtures } from './runtime';

export async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name }));
}

export function fetchMe(session) {
  return fixtures.callApi(session, 'GET', '/me');
}

/** Resolves once the server sends the app every event of channel. */
export async function waitUntilSubscribed(channel) {
  const onSubscribed = jest.fn();
  const unsubscribe = subscribeToChannel(channel, { onSubscribed });
  await waitFor(() => expect(onSubscribed).toHaveBeenCalled());
  unsubscribe();
}

export function createTalkPost(session, title = 'Best small room?') {
  return fixtures.callApi(session, 'POST', '/talk/posts', {
    title,
    body: 'We are a three-piece.',
    tags: ['venues'],
  });
}

/** Resolves to the session of Theo, who replies to post. */
export async function replyAsTheo(post) {
  const session = await fixtures.createListener({ displayName: 'Theo' });
  await fixtures.callApi(session, 'POST', '/messages', {
    parentType: 'talk',
    parentId: post.id,
    body: 'Try the Boathouse.',
    clientId: 'reply-1',
  });
  return session;
}

export async function fileReports({ targetType, targetId }, reportCount = 1) {
  for (let index = 0; index < reportCount; index++) {
    const reporter = await fixtures.createListener();
    await fixtures.callApi(reporter, 'POST', '/reports', {
      targetType,
      targetId,
      reason: 'Sounds wrong',
    });
  }
}

export function createModerator(fields) {
  return fixtures.createListener({
    role: 'moderator',
    displayName: 'Mo',
    ...fields,
  });
}

export async function recordDecision(decision) {
  const moderator = await createModerator();
  return fixtures.callApi(moderator, 'POST', '/moderation/decisions', {
    reason: 'Against the rules.',
    ...decision,
  });
}

/** Resolves to a new artist's tracks, as the API returns them to session. */
export async function createTracks(session, titles) {
  const artist = await fixtures.createArtist({
    tracks: titles.map(title => ({ title, durationSec: 60 })),
  });
  return Promise.all(
    artist.tracks.map(({ id }) =>
      fixtures.callApi(session, 'GET', `/tracks/${id}`),
    ),
  );
}

/** Passes the body of each successful reply of route through transformBody. */
export function transformReplies({ network }, route, transformBody) {
  const { fetch: sendRequest } = network;
  network.fetch = async (request, options) => {
    const response = await sendRequest(request, options);
    const isMatch = response.url.split('?')[0].endsWith(route);
    return isMatch && response.ok
      ? Response.json(transformBody(await response.json()))
      : response;
  };
}

/** SHOW_PURCHASE_LINKS is a setting of the server that all tests share, so replies are edited. */
export async function renderWithoutPurchaseLinks(routeName, params) {
  const hideLinks = me => ({ ...me, showPurchaseLinks: false });
  const session = await fixtures.createListener();
  const services = createTestServices();
  transformReplies(services, '/me', hideLinks);
  await renderApp({
    services,
    session: { ...session, user: hideLinks(session.user) },
  });
  await screen.findByRole('button', { name: 'Profile menu' });
  act(() => openScreen(routeName, params));
}
