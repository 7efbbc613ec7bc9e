import { createUniqueEmail } from '../../dev/createFixtureClient';
import { captureScreen } from '../support/captureScreen';
import {
  expect,
  fixtures,
  openApp,
  setAirplaneMode,
  test,
} from '../support/test';

test('sign-in', async ({ page }) => {
  const email = createUniqueEmail();
  await openApp(page);
  await captureScreen(page, 'sign-in');

  await setAirplaneMode(page, true);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');

  await setAirplaneMode(page, false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByLabel('Six-digit code').fill('482');
  await captureScreen(page, 'sign-in-code');

  const code = await fixtures.getSignInCode(email);
  const wrongCode = code === '482913' ? '482914' : '482913';
  await page.getByLabel('Six-digit code').fill(wrongCode);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-wrong');

  await page.getByLabel('Six-digit code').fill(code);
  await page.getByLabel('Display name').fill('Mara');
  await captureScreen(page, 'display-name');
});

test('port setup', async ({ page }) => {
  await openApp(page, await fixtures.createListener({ portId: undefined }));
  await captureScreen(page, 'port-setup-start');

  await page.evaluate(() => window.preview.services.location.denyPermission());
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText(/^Location is off/)).toBeVisible();
  await captureScreen(page, 'port-setup-location-denied');

  await page.getByLabel('City').fill('zzzz');
  await expect(page.getByText('No city found')).toBeVisible();
  await captureScreen(page, 'port-setup-empty');

  await page.getByLabel('City').fill('port');
  await expect(page.getByText('Oregon, United States')).toBeVisible();
  await captureScreen(page, 'port-setup');
});
