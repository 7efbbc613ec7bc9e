import { openAdGate, setAdMode } from '../support/ads';
import { captureScreen } from '../support/captureScreen';
import {
  createDemoSession,
  expect,
  fixtures,
  openApp,
  pressButton,
  setAirplaneMode,
  test,
} from '../support/test';

test('Ad Gate and sponsor video', async ({ page }) => {
  await openApp(page, await createDemoSession('free'));
  await openAdGate(page);
  await expect(page.getByRole('button', { name: 'Watch video' })).toBeEnabled();
  await captureScreen(page, 'ad-gate');

  await pressButton(page, 'Watch video');
  await expect(page.getByText(/unlock in [1-5] s/)).toBeVisible();
  await pressButton(page, 'Pause video');
  await captureScreen(page, 'ad-video');

  await pressButton(page, 'Close video');
  await captureScreen(page, 'ad-video-close');

  await pressButton(page, 'Close anyway');
  await expect(page.getByText(/closed the video early/)).toBeVisible();
  await captureScreen(page, 'ad-gate-closed-early');
});

test('Ad Gate without an ad, and offline', async ({ page }) => {
  await openApp(page, await fixtures.createListener());
  await setAdMode(page, 'noAd');
  await openAdGate(page);
  await expect(page.getByText(/No ad right now/)).toBeVisible();
  await captureScreen(page, 'ad-gate-no-ad');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'ad-gate-offline');
});

test('Ad Gate at the daily limit', async ({ page }) => {
  await page.route('**/api/v1/ads/availability', route =>
    route.fulfill({ json: { available: false, reason: 'daily_limit' } }),
  );
  await openApp(page, await fixtures.createListener());
  await openAdGate(page);
  await expect(page.getByText(/daily limit/)).toBeVisible();
  await captureScreen(page, 'ad-gate-daily-limit');
});

test('Ad Gate while the reward is verified', async ({ page }) => {
  await page.route('**/api/v1/ads/verify', () => {});
  await openApp(page, await fixtures.createListener());
  await setAdMode(page, 'complete');
  await openAdGate(page);
  await pressButton(page, 'Watch video');
  await expect(page.getByText('Thanks for watching')).toBeVisible();
  await captureScreen(page, 'ad-gate-verifying');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'ad-gate-reward-saved');
});
