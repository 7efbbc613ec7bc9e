import { interceptRequests } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { openAppAtLink, scene, sendMessage } from '../support/scene';
import {
  createDemoSession,
  expect,
  fixtures,
  openApp,
  openLink,
  pressButton,
  setAirplaneMode,
  test,
} from '../support/test';

const LISBON_PORT_ID = '2267057';
const MADRID_PORT_ID = '3117735';
const OSLO_PORT_ID = '3143244';

async function openTalk(page, session) {
  await openApp(page, session);
  await page.getByRole('tab', { name: 'Talk' }).click();
}

test('talk', async ({ page }) => {
  await openTalk(page, await createDemoSession('paid'));
  await captureScreen(page, 'talk');

  await page
    .getByRole('button', { name: /, [3-9] replies/ })
    .first()
    .click();
  await expect(page.getByLabel('Write a reply')).toBeVisible();
  await captureScreen(page, 'talk-post');

  await page.route('**/api/v1/messages', route =>
    route.fulfill({ status: 429, body: 'Too many requests' }),
  );
  await sendMessage(page, 'Count me in.');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.route('**/api/v1/messages', () => {});
  await sendMessage(page, 'I can bring an amp.');
  await expect(page.getByText('Sending…')).toBeVisible();
  await captureScreen(page, 'talk-replies-unsent');
});

test('talk loading', async ({ page }) => {
  await page.route('**/api/v1/talk/posts', () => {});
  await openTalk(page, await createDemoSession('paid'));
  await captureScreen(page, 'talk-loading', { isLoading: true });

  await interceptRequests(page, '**/api/v1/talk/posts/*');
  await openLink(page, 'talk/1');
  await captureScreen(page, 'talk-post-loading', { isLoading: true });
});

test('talk after an error', async ({ page }) => {
  await interceptRequests(page, '**/api/v1/talk/*', 503);
  await openTalk(page, await createDemoSession('paid'));
  await captureScreen(page, 'talk-error');
});

test('deleted post', async ({ page }) => {
  const session = await fixtures.createListener({ portId: LISBON_PORT_ID });
  const post = await scene.createPost(session);
  await scene.postMessage(
    await fixtures.createListener({ displayName: 'ليلى الحسيني' }),
    { parentType: 'talk', parentId: post.id },
    'Try the Boathouse.',
  );
  await openTalk(page, session);
  await pressButton(page, `More for ${post.title}`);
  await pressButton(page, 'Delete post');
  await captureScreen(page, 'talk-delete');

  await pressButton(page, 'Delete');
  await expect(page.getByText('No posts yet')).toBeVisible();
  await openLink(page, `talk/${post.id}`);
  await expect(page.getByText('This post was deleted.')).toBeVisible();
  await captureScreen(page, 'talk-post-deleted');
});

test('compose', async ({ page }) => {
  const session = await fixtures.createListener({ portId: OSLO_PORT_ID });
  await openTalk(page, session);
  await captureScreen(page, 'talk-empty');

  await pressButton(page, 'New post');
  await pressButton(page, 'Publish post');
  await expect(page.getByText('Add at least one tag.')).toBeVisible();
  await captureScreen(page, 'talk-compose-errors');

  await page.getByLabel('Title').fill('Drummer wanted for a spring tour');
  await page.getByLabel('Your post').fill('Six dates down the coast in April.');
  await pressButton(page, 'Add tag musicians wanted');
  await pressButton(page, 'Add tag shows');
  await captureScreen(page, 'talk-compose');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'talk-compose-offline');
});

test('long post and posting ban', async ({ page }) => {
  const session = await fixtures.createListener({
    displayName: 'Maximiliana Featherstonehaugh-Okonkwo',
    portId: MADRID_PORT_ID,
  });
  const post = await scene.createPost(session, {
    title: 'Rehearsal room wanted near the river, '.repeat(4).slice(0, 120),
    body: `Details are at https://example.com/${'a'.repeat(80)}`,
    tags: ['rehearsal rooms south of river', 'musicians wanted', 'advice'],
  });
  await scene.banFromPosting(session);
  await openTalk(page, session);
  await captureScreen(page, 'talk-long-content');

  await openLink(page, `talk/${post.id}`);
  await expect(page.getByText(/turned off posting/)).toBeVisible();
  await captureScreen(page, 'talk-post-banned');
});

test('crew', async ({ page }) => {
  const session = await createDemoSession('paid');
  const route = '/search?q=Fern%20Valley';
  const { artists } = await fixtures.callApi(session, 'GET', route);
  await openAppAtLink(page, session, `crews/${artists[0].id}`);
  await captureScreen(page, 'crew-board');

  await pressButton(page, /^Woodpile/);
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await captureScreen(page, 'crew-board-playing');

  await pressButton(page, /Help us choose/);
  await expect(page.getByLabel('Write a reply')).toBeVisible();
  await captureScreen(page, 'crew-thread');
});

test('crew as the artist', async ({ page }) => {
  const session = await createDemoSession('artist');
  await openAppAtLink(page, session, `crews/${session.user.artistId}`);
  await captureScreen(page, 'crew-board-artist');

  await interceptRequests(page, '**/api/v1/crews/*');
  await openLink(page, 'crews/999999');
  await captureScreen(page, 'crew-loading', { isLoading: true });
});

test('empty and locked crew', async ({ page }) => {
  const member = await fixtures.createListener();
  const { artist } = await scene.createCrew({
    member,
    name: 'Harbor Lights',
    portId: LISBON_PORT_ID,
  });
  await openAppAtLink(page, member, `crews/${artist.id}`);
  await captureScreen(page, 'crew-board-empty');

  await fixtures.postFixture('crew-lapses', { artistId: artist.id });
  await expect(page.getByText('Join the Crew')).toBeVisible();
  await captureScreen(page, 'crew-locked');
});

test('inbox while loading and after an error', async ({ page }) => {
  const session = await createDemoSession('paid');
  await interceptRequests(page, '**/api/v1/notifications*');
  await openAppAtLink(page, session, 'inbox');
  await captureScreen(page, 'inbox-loading', { isLoading: true });

  await interceptRequests(page, '**/api/v1/notifications*', 503);
  await page.reload();
  await pressButton(page, /^Inbox/);
  await captureScreen(page, 'inbox-error');
});
