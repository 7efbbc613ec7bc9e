import { screen, waitFor } from '@testing-library/react-native';
import { findPortId } from '../support/browse';
import { pressButton } from '../support/renderApp';
import { fixtures } from '../support/runtime';
import { renderLink, renderTab, scene, sendMessage } from '../support/scene';

async function createPortListeners(city) {
  const portId = await findPortId(city);
  return {
    session: await fixtures.createListener({ portId }),
    neighbor: await fixtures.createListener({ portId, displayName: 'Ines' }),
  };
}

test('a tag filters the posts', async () => {
  const { session, neighbor } = await createPortListeners('Lviv');
  await scene.createPost(neighbor, { title: 'Amp for sale', tags: ['gear'] });
  await scene.createPost(neighbor, { title: 'Small room?', tags: ['venues'] });
  await renderTab('Talk', { session });
  await screen.findByText('Small room?');

  await pressButton('Posts tagged gear');

  await waitFor(() => expect(screen.queryByText('Small room?')).toBeNull());
  expect(await screen.findByText('Amp for sale')).toBeVisible();
});

test('a reply is counted in the list after going back', async () => {
  const { session, neighbor } = await createPortListeners('Turku');
  await scene.createPost(neighbor, { title: 'Small room?' });
  await renderTab('Talk', { session });
  await pressButton('Small room?, 0 replies');
  await sendMessage('Write a reply', 'Try the Boathouse.');

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Small room?, 1 reply' }),
  ).toBeVisible();
});

test('deleting an own post returns to the list without it', async () => {
  const { session } = await createPortListeners('Split');
  await scene.createPost(session, { title: 'Mistake' });
  await renderTab('Talk', { session });
  await pressButton('Mistake, 0 replies');
  await screen.findByLabelText('Write a reply');
  await pressButton('More for Mistake');
  await pressButton('Delete post');

  await pressButton('Delete');

  expect(await screen.findByText('No posts yet')).toBeVisible();
});

test("another listener's post can be reported but not deleted", async () => {
  const { session, neighbor } = await createPortListeners('Cork');
  await scene.createPost(neighbor, { title: 'Cheap tickets' });
  await renderTab('Talk', { session });

  await pressButton('More for Cheap tickets');

  expect(
    await screen.findByRole('button', { name: 'Report post' }),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete post' })).toBeNull();
});

test('blocking an author removes their posts', async () => {
  const { session, neighbor } = await createPortListeners('Leeds');
  await scene.createPost(neighbor, { title: 'Cheap tickets' });
  await renderTab('Talk', { session });
  await pressButton('More for Cheap tickets');
  await pressButton('Block Ines');

  await pressButton('Block');

  expect(await screen.findByText('No posts yet')).toBeVisible();
});

test('the replies to a deleted post stay readable', async () => {
  const { session, neighbor } = await createPortListeners('Nantes');
  const post = await scene.createPost(neighbor);
  const discussion = { parentType: 'talk', parentId: post.id };
  await scene.postMessage(session, discussion, 'Try the Boathouse.');
  await fixtures.callApi(neighbor, 'DELETE', `/talk/posts/${post.id}`);

  await renderLink(`talk/${post.id}`, { session });

  expect(await screen.findByText('Try the Boathouse.')).toBeVisible();
  expect(screen.getByText('This post was deleted.')).toBeVisible();
});

test('earlier replies load on request', async () => {
  const { session, neighbor } = await createPortListeners('Debrecen');
  const post = await scene.createPost(neighbor);
  await scene.postNumberedMessages(
    { parentType: 'talk', parentId: post.id },
    31,
  );
  await renderLink(`talk/${post.id}`, { session });
  await screen.findByText('Message 2');

  await pressButton('Show earlier messages');

  expect(await screen.findByText('Message 1')).toBeVisible();
});

test("another listener's reply arrives live and is counted", async () => {
  const { session, neighbor } = await createPortListeners('Odense');
  const post = await scene.createPost(neighbor);
  const discussion = { parentType: 'talk', parentId: post.id };
  await renderLink(`talk/${post.id}`, { session });
  await screen.findByText(/^No replies yet/);

  await scene.postMessage(neighbor, discussion, 'Found one.');

  expect(await screen.findByText('Found one.')).toBeVisible();
  expect(await screen.findByText('1 reply')).toBeVisible();
});

test("an author's name can be reported from their post", async () => {
  const { session, neighbor } = await createPortListeners('Liege');
  await scene.createPost(neighbor, { title: 'Cheap tickets' });
  await renderTab('Talk', { session });
  await pressButton('More for Cheap tickets');

  await pressButton('Report name');

  expect(
    await screen.findByRole('radio', { name: 'Offensive or hateful' }),
  ).toBeOnTheScreen();
});
