import { captureScreen } from '../support/captureScreen';
import {
  createDemoSession,
  expect,
  fixtures,
  openApp,
  openLink,
  test,
} from '../support/test';

const ACHIEVEMENTS_ROUTE = '**/api/v1/me/achievements';

async function openHome(page, session) {
  await openApp(page, session);
  await expect(page.getByText('From Portland')).toBeVisible();
}

test('Badges & Streaks', async ({ page }) => {
  await openHome(page, await createDemoSession('paid'));
  await openLink(page, 'badges');
  await captureScreen(page, 'badges');

  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, 5000);
  await captureScreen(page, 'badges-grid');

  await page.getByRole('button', { name: /^Top 1%/ }).click();
  await captureScreen(page, 'badge-details');
});

test('Badges & Streaks of a new listener', async ({ page }) => {
  await openHome(page, await fixtures.createListener());
  await openLink(page, 'badges');
  await captureScreen(page, 'badges-empty');

  await page.getByRole('button', { name: /^100-day streak/ }).click();
  await captureScreen(page, 'badge-details-locked');
});

test('a new badge', async ({ page }) => {
  const session = await fixtures.createListener({ tier: 'paid' });
  const { featuredAlbum } = await fixtures.callApi(session, 'GET', '/home');
  const { tracks } = await fixtures.callApi(
    session,
    'GET',
    `/albums/${featuredAlbum.id}`,
  );
  await fixtures.uploadPlay(session, tracks[0]);
  await openHome(page, session);
  const card = page.getByRole('button', { name: 'New badge: First play' });
  await card.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'badge-new-card');

  await card.click();
  await captureScreen(page, 'badge-award');
});

test('Badges & Streaks while loading', async ({ page }) => {
  await page.route(ACHIEVEMENTS_ROUTE, () => {});
  await openHome(page, await fixtures.createListener());
  await openLink(page, 'badges');
  await captureScreen(page, 'badges-loading', { isLoading: true });
});

test('Badges & Streaks after an error', async ({ page }) => {
  await page.route(ACHIEVEMENTS_ROUTE, route => route.fulfill({ status: 500 }));
  await openHome(page, await fixtures.createListener());
  await openLink(page, 'badges');
  await expect(page.getByText("Couldn't load your badges")).toBeVisible();
  await captureScreen(page, 'badges-error');
});
