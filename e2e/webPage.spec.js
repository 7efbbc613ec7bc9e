import { openProfileMenuItem } from './support/account';
import { expect, fixtures, openApp, pressButton, test } from './support/test';

test('"Manage on web" shows the account page, signed in', async ({ page }) => {
  const session = await fixtures.createListener();
  await openApp(page, session);
  await openProfileMenuItem(page, 'Settings');

  await pressButton(page, 'Manage on web');

  const website = page.getByTitle('Web page').contentFrame();
  await expect(website.getByText(session.user.email).first()).toBeVisible();
});
