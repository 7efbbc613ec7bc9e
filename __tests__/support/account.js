import { screen, waitFor } from '@testing-library/react-native';
import { subscribeToChannel } from '../../src/realtime';
import { user } from './renderApp';
import { fixtures } from './runtime';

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

export function createModerator() {
  return fixtures.createListener({ role: 'moderator', displayName: 'Mo' });
}

export async function recordDecision(decision) {
  const moderator = await createModerator();
  return fixtures.callApi(moderator, 'POST', '/moderation/decisions', {
    reason: 'Against the rules.',
    ...decision,
  });
}

export async function listAllPages(session, route) {
  let page = await fixtures.callApi(session, 'GET', route);
  const results = [...page.results];
  while (page.next) {
    const cursor = encodeURIComponent(page.next);
    page = await fixtures.callApi(session, 'GET', `${route}?cursor=${cursor}`);
    results.push(...page.results);
  }
  return results;
}
