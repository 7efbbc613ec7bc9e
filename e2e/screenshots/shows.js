import { getInstantAfterHours } from '../../dev/createSceneFixtures';
import { closeSheet, interceptRequests } from '../support/account';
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

const BERLIN_PORT_ID = '2950159';
const REYKJAVIK_PORT_ID = '3413829';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function openDemoShow(page, artistName, loginName = 'paid') {
  const session = await createDemoSession(loginName);
  const route = '/shows?scope=portAll';
  const { results } = await fixtures.callApi(session, 'GET', route);
  const show = results.find(({ artist }) => artist.name === artistName);
  await openAppAtLink(page, session, `shows/${show.id}`);
}

test('shows', async ({ page }) => {
  await openApp(page, await createDemoSession('paid'));
  await openTab(page, 'Shows');
  await captureScreen(page, 'shows');

  await page.getByText('Hottest this month').hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByText('More in Portland')).toBeAttached();
  await captureScreen(page, 'shows-others');

  await openTab(page, 'On tour');
  await captureScreen(page, 'shows-on-tour');

  await openTab(page, 'Home');
  await page.getByRole('button', { name: /See all: Coming through/ }).click();
  await captureScreen(page, 'shows-touring');
});

test('shows without data', async ({ page }) => {
  await openApp(
    page,
    await fixtures.createListener({ portId: REYKJAVIK_PORT_ID }),
  );
  await openTab(page, 'Shows');
  await captureScreen(page, 'shows-empty');

  await interceptRequests(page, '**/api/v1/shows?*');
  await openTab(page, 'On tour');
  await captureScreen(page, 'shows-loading', { isLoading: true });

  await openLink(page, 'shows/999999');
  await captureScreen(page, 'show-removed');

  await interceptRequests(page, '**/api/v1/shows/*');
  await openLink(page, 'shows/1');
  await captureScreen(page, 'show-loading', { isLoading: true });

  await interceptRequests(page, '**/api/v1/shows/*', 503);
  await openLink(page, 'shows/2');
  await captureScreen(page, 'show-error');
});

test('shows after an error', async ({ page }) => {
  await interceptRequests(page, '**/api/v1/shows?*', 503);
  await openApp(page, await createDemoSession('paid'));
  await openTab(page, 'Shows');
  await captureScreen(page, 'shows-error');
});

test('show detail', async ({ page }) => {
  await openDemoShow(page, 'Salt Choir');
  await captureScreen(page, 'show-details');

  await pressButton(page, 'More for this show');
  await captureScreen(page, 'show-menu');
  await closeSheet(page);

  await openTab(page, 'Comments');
  await captureScreen(page, 'show-comments');

  await openTab(page, 'Chat');
  await expect(page.getByText('Please play Undertow!')).toBeAttached();
  await captureScreen(page, 'show-chat');

  await page.getByRole('textbox').fill('One more thing before the doors open');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'show-chat-offline');
});

test('chat as the artist', async ({ page }) => {
  await openDemoShow(page, 'Salt Choir', 'artist');
  await openTab(page, 'Chat');
  await captureScreen(page, 'show-chat-artist');

  await pressButton(page, 'Ines: Please play Undertow!');
  await captureScreen(page, 'message-menu');

  await pressButton(page, 'Block Ines');
  await captureScreen(page, 'message-block');
});

test('cancelled show', async ({ page }) => {
  await openDemoShow(page, 'Marigold Motel');
  await captureScreen(page, 'show-cancelled');
});

test('rescheduled show', async ({ page }) => {
  await openDemoShow(page, 'June Static');
  await captureScreen(page, 'show-rescheduled');

  await openTab(page, 'Chat');
  await captureScreen(page, 'show-chat-upcoming');
});

test('refused chat message', async ({ page }) => {
  const artist = await fixtures.createArtist({
    name: 'The Unreliable Narrators of Northeast Alberta Street',
    portId: BERLIN_PORT_ID,
    tracks: [],
  });
  const show = await scene.createShow({ artist, portId: BERLIN_PORT_ID });
  const session = await fixtures.createListener();
  await openAppAtLink(page, session, `shows/${show.id}?tab=comments`);
  await captureScreen(page, 'show-comments-empty');

  await openTab(page, 'Chat');
  await page.getByRole('textbox').fill('Encore! '.repeat(251));
  await captureScreen(page, 'show-chat-too-long');

  await scene.changeShow(show, { startsAt: getInstantAfterHours(-25) });
  await sendMessage(page, 'What a night.');
  await expect(
    page.getByText('This chat has closed', { exact: true }),
  ).toBeVisible();
  await captureScreen(page, 'show-chat-closed');
});
