import { act, screen, waitFor } from '@testing-library/react-native';
import { openScreen } from '../../src/navigation/actions';
import { subscribeToChannel } from '../../src/realtime';
import { transformReplies } from './network';
import { renderApp } from './renderApp';
import { createTestServices, fixtures } from './runtime';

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
