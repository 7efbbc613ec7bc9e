import { act, screen, waitFor } from '@testing-library/react-native';
import { fetchMe, replyAsTheo, waitUntilSubscribed } from '../support/account';
import { renderDetailScreen } from '../support/browse';
import { recordDecision } from '../support/moderation';
import { pressButton, renderApp } from '../support/renderApp';
import { fixtures } from '../support/runtime';
import { scene } from '../support/scene';

const REPLY_TITLE = /Theo replied to your post/;

async function createAuthor() {
  const session = await fixtures.createListener();
  return { session, post: await scene.createPost(session) };
}

async function renderHome(session) {
  const services = await renderApp({ session });
  await waitUntilSubscribed('account');
  return services;
}

describe('the inbox', () => {
  test('explains itself when it is empty', async () => {
    const session = await fixtures.createListener();

    await renderDetailScreen('Inbox', { session });

    expect(await screen.findByText('All quiet')).toBeVisible();
  });

  test('opens the post that was replied to', async () => {
    const { session, post } = await createAuthor();
    await replyAsTheo(post);
    await renderDetailScreen('Inbox', { session });

    await pressButton(REPLY_TITLE);

    expect(await screen.findByText(post.body)).toBeVisible();
  });

  test('clears the unread count of the bell', async () => {
    const { session, post } = await createAuthor();
    await replyAsTheo(post);
    await renderHome(session);
    await pressButton('Inbox, 1 unread');
    await screen.findByRole('heading', { name: 'New' });

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Inbox' })).toBeVisible();
  });

  test('lists a notification that arrives while it is open, with no banner', async () => {
    const { session, post } = await createAuthor();
    await renderDetailScreen('Inbox', { session });
    await waitUntilSubscribed('account');

    await replyAsTheo(post);

    expect(await screen.findByRole('heading', { name: 'New' })).toBeVisible();
    expect(screen.queryByLabelText('Dismiss notification')).toBeNull();
  });

  test("shows a moderator's reason and how to appeal", async () => {
    const { session, post } = await createAuthor();
    const target = { targetType: 'talkPost', targetId: post.id };
    await recordDecision({ ...target, action: 'remove', reason: 'Spam.' });

    await renderDetailScreen('Inbox', { session });

    expect(await screen.findByText(/Spam\.\s+To appeal/)).toBeVisible();
  });
});

describe('the banner', () => {
  test('opens a reply that arrives over the socket, and marks it read', async () => {
    const { session, post } = await createAuthor();
    await renderHome(session);
    await replyAsTheo(post);
    await screen.findByRole('button', { name: 'Inbox, 1 unread' });

    await pressButton(REPLY_TITLE);

    expect(await screen.findByText(post.body)).toBeVisible();
    await waitFor(async () =>
      expect((await fetchMe(session)).unreadNotificationCount).toBe(0),
    );
  });

  test('can be dismissed', async () => {
    const { push } = await renderHome(await fixtures.createListener());
    act(() => push.emitTestMessage());

    await pressButton('Dismiss notification');

    expect(screen.queryByText('Test notification')).toBeNull();
  });

  test('shows a kind that this version does not know', async () => {
    const { push } = await renderHome(await fixtures.createListener());

    act(() => push.emitTestMessage({ kind: 'festival' }));

    expect(await screen.findByText('Test notification')).toBeOnTheScreen();
  });
});
