import { getInstantAfterHours } from '../../dev/createSceneFixtures';
import { captureScreen } from '../support/captureScreen';
import { openAppAtLink, scene, sendMessage } from '../support/scene';
import {
  createDemoSession,
  expect,
  fixtures,
  openApp,
  openLink,
  setAirplaneMode,
  test,
} from '../support/test';

const BERLIN_PORT_ID = '2950159';
const REYKJAVIK_PORT_ID = '3413829';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function openDemoShow(page, artistName) {
  const session = await createDemoSession('paid');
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

  await page.route('**/api/v1/shows?*', () => {});
  await openTab(page, 'On tour');
  await captureScreen(page, 'shows-loading', { isLoading: true });

  await page.route('**/api/v1/shows/*', route =>
    route.fulfill({ status: 503 }),
  );
  await openLink(page, 'shows/1');
  await captureScreen(page, 'show-error');
});

test('show detail', async ({ page }) => {
  await openDemoShow(page, 'Salt Choir');
  await captureScreen(page, 'show-details');

  await openTab(page, 'Comments');
  await captureScreen(page, 'show-comments');

  await openTab(page, 'Chat');
  await sendMessage(page, 'Saving a spot by the stage.');
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await captureScreen(page, 'show-chat');

  await page.getByRole('textbox').fill('One more thing before the doors open');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'show-chat-offline');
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
    tracks: [],
  });
  const show = await scene.createShow({ artist, portId: BERLIN_PORT_ID });
  const session = await fixtures.createListener();
  await openAppAtLink(page, session, `shows/${show.id}?tab=chat`);
  await page.getByRole('textbox').fill('Encore! '.repeat(251));
  await captureScreen(page, 'show-chat-too-long');

  await scene.changeShow(show, { startsAt: getInstantAfterHours(-25) });
  await sendMessage(page, 'What a night.');
  await expect(
    page.getByText('This chat has closed', { exact: true }),
  ).toBeVisible();
  await captureScreen(page, 'show-chat-closed');
});
