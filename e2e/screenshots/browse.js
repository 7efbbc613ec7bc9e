import { closeSheet } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/player';
import {
  createDemoSession,
  expect,
  fixtures,
  openApp,
  openLink,
  pressButton,
  REMOTE_PORT_ID,
  setAirplaneMode,
  test,
} from '../support/test';

const BEND_PORT_ID = '5713587';
const LONG_TITLE =
  'A Very Long Song About the Night Ferry, the People Who Missed It and the Rain That Kept Falling on the Empty Landing';

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}

/** Leaves requests to the API route unanswered. */
function suspendRoute(page, routeGlob) {
  return page.route(`**/api/v1${routeGlob}`, () => {});
}

async function openDemoApp(page, loginName = 'paid') {
  const session = await createDemoSession(loginName);
  await openApp(page, session);
  await expect(page.getByText('From Portland')).toBeVisible();
  return session;
}

test('home', async ({ page }) => {
  await openDemoApp(page);
  await captureScreen(page, 'home');

  await scrollToHeading(page, 'Recently played');
  await captureScreen(page, 'home-scrolled');

  await pressButton(page, 'See all: Recently played');
  await captureScreen(page, 'recent-tracks');

  await pressButton(page, 'Back');
  await pressButton(page, 'See all: From Portland');
  await captureScreen(page, 'port-artists');

  await pressButton(page, 'Back');
  await setAirplaneMode(page, true);
  await page.getByText(/^Good /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-offline');
});

test('home in a port without artists', async ({ page }) => {
  await openApp(page, await fixtures.createListener({ portId: BEND_PORT_ID }));
  await captureScreen(page, 'home-empty-port');

  await scrollToHeading(page, 'Port report');
  await captureScreen(page, 'home-new-free-listener');

  await pressButton(page, 'Read: Port report');
  await captureScreen(page, 'port-report-empty');
});

test('home while loading and after an error', async ({ page }) => {
  await suspendRoute(page, '/home');
  await openApp(page, await createDemoSession('paid'));
  await captureScreen(page, 'home-loading', { isLoading: true });

  await page.route('**/api/v1/home', route => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(page.getByText("Couldn't load Home")).toBeVisible();
  await captureScreen(page, 'home-error');
});

test('search', async ({ page }) => {
  await openDemoApp(page);
  await page.getByRole('tab', { name: 'Search' }).click();
  await captureScreen(page, 'search-idle');

  const field = page.getByLabel('Search music');
  await field.fill('sa');
  await field.press('Enter');
  await expect(page.getByRole('heading', { name: 'Artists' })).toBeVisible();
  await captureScreen(page, 'search-results');

  await pressButton(page, 'Portland only');
  await field.fill('night signal');
  await field.press('Enter');
  await expect(page.getByText(/^Nothing for/)).toBeVisible();
  await captureScreen(page, 'search-empty');

  await pressButton(page, 'Clear search');
  await expect(page.getByText('Recent searches')).toBeVisible();
  await captureScreen(page, 'search-recent');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'search-offline');
});

test('search while loading and after an error', async ({ page }) => {
  await openDemoApp(page);
  await page.getByRole('tab', { name: 'Search' }).click();
  await suspendRoute(page, '/search?*');
  await page.getByLabel('Search music').fill('salt');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'search-loading', { isLoading: true });

  await page.route('**/api/v1/search?*', route =>
    route.fulfill({ status: 429 }),
  );
  await page.getByLabel('Search music').fill('fern');
  await expect(page.getByText("Couldn't load results")).toBeVisible();
  await captureScreen(page, 'search-error');
});

test('artist and album', async ({ page }) => {
  const session = await openDemoApp(page);
  const results = await fixtures.callApi(
    session,
    'GET',
    '/search?q=salt+choir',
  );
  await openLink(page, `artists/${results.artists[0].id}`);
  await captureScreen(page, 'artist');
  await pressButton(page, 'Report profile');
  await captureScreen(page, 'report-profile');
  await closeSheet(page);

  await scrollToHeading(page, 'Upcoming shows');
  await captureScreen(page, 'artist-scrolled');

  await scrollToHeading(page, 'About');
  await captureScreen(page, 'artist-about');

  await pressButton(page, 'See all: Tracks');
  await captureScreen(page, 'artist-tracks');

  await pressButton(page, 'Back');
  await getButton(page, /^Album: /).click();
  await captureScreen(page, 'album');

  await scrollToHeading(page, 'More by Salt Choir');
  await captureScreen(page, 'album-scrolled');

  await pressButton(page, 'Album options');
  await captureScreen(page, 'album-menu');
});

test('artist and album with long names', async ({ page }) => {
  const artist = await fixtures.createArtist({
    name: 'The Extraordinarily Long-Named Harbourmasters of the Northern Sound',
    portId: REMOTE_PORT_ID,
    tracks: [
      { title: LONG_TITLE, durationSec: 60 },
      { title: 'أغنية الميناء', durationSec: 60 },
    ],
  });
  await openDemoApp(page);

  await openLink(page, `artists/${artist.id}`);
  await captureScreen(page, 'artist-long-content');

  await getButton(page, /^Album: /).click();
  await captureScreen(page, 'album-long-content');
});

test('artist and album while loading or removed', async ({ page }) => {
  await openDemoApp(page);
  await openLink(page, 'artists/999999');
  await captureScreen(page, 'artist-removed');

  await suspendRoute(page, '/{artists,albums}/999998');
  await openLink(page, 'artists/999998');
  await captureScreen(page, 'artist-loading', { isLoading: true });

  await openLink(page, 'albums/999998');
  await captureScreen(page, 'album-loading', { isLoading: true });
});

test('port report', async ({ page }) => {
  await openDemoApp(page);
  await pressButton(page, 'Read: Port report');
  await captureScreen(page, 'port-report');

  await page.getByText('New in Local Talk').scrollIntoViewIfNeeded();
  await captureScreen(page, 'port-report-scrolled');

  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await captureScreen(page, 'port-report-leaderboard');

  await suspendRoute(page, '/ports/*/report*');
  await pressButton(page, 'Previous week');
  await captureScreen(page, 'port-report-loading', { isLoading: true });
});
