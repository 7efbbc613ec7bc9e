import { screen, waitFor } from '@testing-library/react-native';
import { replyAsTheo } from '../support/account';
import { renderDetailScreen } from '../support/browse';
import { pressButton } from '../support/renderApp';
import { fixtures } from '../support/runtime';
import { scene } from '../support/scene';

async function renderBlockedUsers() {
  const session = await fixtures.createListener();
  const theo = await fixtures.createListener({ displayName: 'Theo' });
  await fixtures.callApi(session, 'PUT', `/me/blocks/${theo.user.id}`);
  await renderDetailScreen('BlockedUsers', { session });
}

test('blocking an author takes their reply off the screen', async () => {
  const session = await fixtures.createListener();
  const post = await scene.createPost(session);
  await replyAsTheo(post);
  const params = { postId: post.id };
  await renderDetailScreen('TalkPost', { session, params });
  await pressButton(/^More for.*Theo/);
  await pressButton('Block Theo');

  await pressButton('Block');

  expect(await screen.findByText('Theo is blocked.')).toBeOnTheScreen();
  await screen.findByText(post.body);
  await waitFor(() =>
    expect(screen.queryByText('Try the Boathouse.')).not.toBeOnTheScreen(),
  );
});

test('a blocked user is listed', async () => {
  await renderBlockedUsers();

  expect(await screen.findByText('Theo')).toBeVisible();
});

test('unblocking the only blocked user shows the empty state', async () => {
  await renderBlockedUsers();

  await pressButton('Unblock Theo');

  expect(await screen.findByText('Nobody is blocked')).toBeVisible();
});
