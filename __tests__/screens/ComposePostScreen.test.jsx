import { act, fireEvent, screen } from '@testing-library/react-native';
import { setConnected } from '../support/network';
import { pressButton, user } from '../support/renderApp';
import { fixtures } from '../support/runtime';
import { renderTab, scene } from '../support/scene';

const TAG_LABEL = 'Tags (1 to 3)';

async function openComposer(options) {
  const services = await renderTab('Talk', options);
  await pressButton('New post');
  await screen.findByLabelText('Title');
  return services;
}

async function renderFilledComposer() {
  const session = await fixtures.createListener();
  const services = await openComposer({ session });
  await user.paste(screen.getByLabelText('Title'), 'Drummer wanted');
  await user.paste(screen.getByLabelText('Your post'), 'Six dates in April.');

  async function listOwnPosts() {
    const { results } = await fixtures.callApi(session, 'GET', '/talk/posts');
    return results.filter(post => post.author.id === session.user.id);
  }
  return { session, services, listOwnPosts };
}

async function addTag(text) {
  await user.paste(screen.getByLabelText(TAG_LABEL), text);
  await pressButton('Add tag');
}

const listTagChips = () =>
  screen.getAllByRole('button', { name: /^Remove tag/ });

test('acceptance 8: a post with no tags shows a validation error', async () => {
  const { listOwnPosts } = await renderFilledComposer();

  await pressButton('Publish post');

  expect(await screen.findByText('Add at least one tag.')).toBeVisible();
  expect(await listOwnPosts()).toEqual([]);
});

test('acceptance 8: a fourth tag cannot be added', async () => {
  await renderFilledComposer();
  for (const tag of ['one', 'two', 'three']) {
    await addTag(tag);
  }

  await addTag('four');

  expect(screen.getByText(/Use at most 3 tags/)).toBeVisible();
  expect(listTagChips()).toHaveLength(3);
});

test('letter case and a leading # do not make a new tag', async () => {
  await renderFilledComposer();
  await addTag('gear');

  await addTag('#Gear');

  expect(listTagChips()).toHaveLength(1);
});

test('a tag that was typed but not added is published', async () => {
  const { listOwnPosts } = await renderFilledComposer();
  await user.paste(screen.getByLabelText(TAG_LABEL), 'Drums');

  await pressButton('Publish post');

  await screen.findByRole('heading', { name: 'Drummer wanted' });
  expect(await listOwnPosts()).toMatchObject([{ tags: ['drums'] }]);
});

test('two taps on Publish create one post', async () => {
  const { listOwnPosts } = await renderFilledComposer();
  await addTag('drums');
  const publishButton = screen.getByRole('button', { name: 'Publish post' });

  await act(async () => {
    fireEvent.press(publishButton);
    fireEvent.press(publishButton);
  });

  await screen.findByRole('heading', { name: 'Drummer wanted' });
  expect(await listOwnPosts()).toHaveLength(1);
});

test.each([
  ['Title', 120],
  ['Your post', 5000],
])('the field %p refuses more than %d characters', async (label, limit) => {
  const { listOwnPosts } = await renderFilledComposer();
  await addTag('drums');
  await user.paste(screen.getByLabelText(label), '🥁'.repeat(limit + 1));

  await pressButton('Publish post');

  expect(await screen.findByText('1 character too long.')).toBeVisible();
  expect(await listOwnPosts()).toEqual([]);
});

test('offline, publishing is refused', async () => {
  await renderFilledComposer();

  setConnected(false);

  expect(screen.getByText(/You can't post offline/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Publish post' })).toBeDisabled();
});

test('the draft survives a restart', async () => {
  const { services } = await renderFilledComposer();
  await addTag('drums');
  screen.unmount();

  await openComposer({ services });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Drummer wanted');
  expect(listTagChips()).toHaveLength(1);
});

test('publishing clears the draft', async () => {
  await renderFilledComposer();
  await addTag('drums');
  await pressButton('Publish post');
  await screen.findByRole('heading', { name: 'Drummer wanted' });
  await pressButton('Back');

  await pressButton('New post');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('a posting ban is explained and disables Publish', async () => {
  const { session } = await renderFilledComposer();

  await scene.banFromPosting(session);

  expect(await screen.findByText(/turned off posting/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Publish post' })).toBeDisabled();
});
