import { test as baseTest, expect } from '@playwright/test';
import { createFixtureClient } from '../../dev/createFixtureClient';
import { TEST_LOGINS } from '../../dev/testLogins';

export { expect };

export const fixtures = createFixtureClient(process.env.SERVER_URL);

/** Far from every demo port, so that its fixture artists appear in no other capture. */
export const REMOTE_PORT_ID = '2179537';

export const test = baseTest.extend({
  // Relative addresses open the website.
  baseURL: process.env.SERVER_URL,

  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/** @param {keyof TEST_LOGINS} loginName */
export function createDemoSession(loginName) {
  return fixtures.postFixture('session', {
    email: TEST_LOGINS[loginName].email,
  });
}

/** Opens the app with a phone's safe areas, signed in if session is given. */
export async function openApp(
  page,
  session,
  { fontScale } = test.info().project.metadata,
) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 44, bottom: 24 },
  });
  const query = fontScale ? `?fontScale=${fontScale}` : '';
  await page.goto(`${process.env.PREVIEW_URL}app.html${query}`);
  await expect(page.getByText('Sign in or join')).toBeVisible();
  if (session) {
    await page.evaluate(value => window.preview.switchSession(value), session);
    await expect(page.getByText('Sign in or join')).toBeHidden();
  }
}

/** Opens what portside://linkPath opens. */
export function openLink(page, linkPath) {
  return page.evaluate(value => window.preview.openLinkPath(value), linkPath);
}

export function setAirplaneMode(page, isEnabled) {
  return page.evaluate(
    isConnected => window.preview.services.network.setStatus({ isConnected }),
    !isEnabled,
  );
}

/** Presses the first button whose accessible name equals name or matches it. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first().click();
}
