import {
  closeSheet,
  interceptRequests,
  openProfileMenuItem,
  waitForClosedOverlays,
} from '../support/account';
import { captureScreen } from '../support/captureScreen';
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

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate(element => element.scrollIntoView());
}

test('settings', async ({ page }) => {
  await openApp(page, await createDemoSession('paid'));
  await pressButton(page, 'Profile menu');
  await captureScreen(page, 'profile-menu');

  await pressButton(page, /^Settings/);
  await captureScreen(page, 'settings');
  await pressButton(page, /^Display name/);
  await captureScreen(page, 'settings-name');
  await closeSheet(page);

  await pressButton(page, /^Your port, /);
  await pressButton(page, 'Use my location');
  await expect(page.getByText('Closest to you')).toBeVisible();
  await captureScreen(page, 'change-port');
  await pressButton(page, 'Back');

  await scrollToHeading(page, 'Audio and downloads');
  await page.getByRole('switch', { name: 'Download on Wi-Fi only' }).click();
  await captureScreen(page, 'settings-audio');
  await pressButton(page, /^Streaming quality/);
  await captureScreen(page, 'settings-quality');
  await closeSheet(page);

  await scrollToHeading(page, 'Privacy');
  await captureScreen(page, 'settings-about');
  await pressButton(page, 'Credits');
  await captureScreen(page, 'settings-credits');
  await closeSheet(page);
  await pressButton(page, /^Sign out/);
  await captureScreen(page, 'sign-out');
});

test('settings of a lapsed listener, and blocked users', async ({ page }) => {
  const session = await fixtures.createListener({ tier: 'lapsed' });
  for (const displayName of ['Theo', 'ليلى الحسيني', 'W'.repeat(40)]) {
    const { user } = await fixtures.createListener({ displayName });
    await fixtures.callApi(session, 'PUT', `/me/blocks/${user.id}`);
  }
  await openApp(page, session);
  await openProfileMenuItem(page, 'Settings');
  await captureScreen(page, 'settings-lapsed');

  await pressButton(page, 'Blocked users');
  await captureScreen(page, 'blocked-users');
});

test('account deletion', async ({ page }) => {
  await openApp(page, await createDemoSession('artist'));
  await openProfileMenuItem(page, 'Settings');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');
});

test('inbox', async ({ page }) => {
  await openApp(page, await createDemoSession('paid'));
  // The demo notifications stay unread for the other projects.
  await interceptRequests(page, '**/notifications/read', 204);
  await page.evaluate(() =>
    window.preview.services.push.emitTestMessage({
      title: 'Theo replied to your post',
      body: 'The Boathouse is the one. Ask for Ines, she books Thursdays.',
    }),
  );
  await captureScreen(page, 'notification-banner');

  await openLink(page, 'inbox');
  await page.getByLabel('Dismiss notification').waitFor({ state: 'detached' });
  await captureScreen(page, 'inbox');
});

test('empty lists', async ({ page }) => {
  await openApp(page, await fixtures.createListener());
  await openProfileMenuItem(page, 'Settings');
  await captureScreen(page, 'settings-free');
  await pressButton(page, 'Blocked users');
  await captureScreen(page, 'blocked-users-empty');

  await setAirplaneMode(page, true);
  await openLink(page, 'inbox');
  await captureScreen(page, 'inbox-offline');
  await setAirplaneMode(page, false);
  await expect(page.getByText('All quiet')).toBeVisible();
  await captureScreen(page, 'inbox-empty');
});

test('web page', async ({ page }) => {
  await openApp(page, await createDemoSession('paid'));
  await openProfileMenuItem(page, 'Settings');
  await pressButton(page, 'Manage on web');
  await expect(page.getByTitle('Web page')).toBeVisible();
  await captureScreen(page, 'web-page');

  await page.getByRole('button', { name: 'Back' }).last().click();
  await interceptRequests(page, '**/auth/web-link');
  await pressButton(page, 'Manage on web');
  await captureScreen(page, 'web-page-loading', { isLoading: true });

  await page.getByRole('button', { name: 'Back' }).last().click();
  await interceptRequests(page, '**/auth/web-link', 503);
  await pressButton(page, 'Manage on web');
  await captureScreen(page, 'web-page-error');
});

test('rose theme', async ({ page }) => {
  await openApp(page, await createDemoSession('paid'));
  await openProfileMenuItem(page, 'Settings');
  await page.getByRole('radio', { name: 'Rose' }).click();
  await scrollToHeading(page, 'Theme');
  await captureScreen(page, 'rose-settings');

  await page.getByRole('tab', { name: 'Home' }).click();
  await captureScreen(page, 'rose-home');
  await page.getByRole('tab', { name: 'Library' }).click();
  await captureScreen(page, 'rose-library');
  await pressButton(page, /^More for/);
  await captureScreen(page, 'rose-track-menu');
  await pressButton(page, 'Go to artist');
  await waitForClosedOverlays(page);
  await captureScreen(page, 'rose-artist');
  await openLink(page, 'money');
  await captureScreen(page, 'rose-my-money');
});
