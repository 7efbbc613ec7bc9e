// The website and the app together.
import { openProfileMenuItem } from '../support/account';
import {
  expect,
  fixtures,
  openApp,
  openLink,
  pressButton,
  test,
} from '../support/test';
import {
  clickButton,
  createListenerAndArtist,
  openSignedInPage,
} from '../support/website';

const SYNC_LIMIT_MS = 5000;

/** Opens the app in a context of its own, which shares no cookie with the website's. */
const testWithApp = test.extend({
  appPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

testWithApp(
  'subscribing on the website shows the paid tier in the open app',
  async ({ page, appPage }) => {
    const session = await fixtures.createListener();
    await openApp(appPage, session);
    await openProfileMenuItem(appPage, 'Settings');
    await expect(appPage.getByText('Free tier', { exact: true })).toBeVisible();
    await openSignedInPage(page, session, '/account');

    await clickButton(page, 'Subscribe');
    await clickButton(page, 'Pay $15.99');

    await expect(
      page.getByRole('heading', { name: 'Paid tier' }),
    ).toBeVisible();
    await expect(appPage.getByText('Paid tier', { exact: true })).toBeVisible();
  },
);

testWithApp(
  'joining a Crew on the website opens its board in the app',
  async ({ page, appPage }) => {
    const { session, artist } = await createListenerAndArtist();
    await fixtures.postFixture('crews', { artistId: artist.id });
    await openApp(appPage, session);
    await openLink(appPage, `crews/${artist.id}`);
    await expect(appPage.getByText('For Crew members only')).toBeVisible();
    await openSignedInPage(page, session, `/crews/${artist.id}`);

    await clickButton(page, 'Join the Crew');
    await clickButton(page, 'Pay $4.00');

    await expect(appPage.getByText('No threads yet')).toBeVisible();
  },
);

testWithApp(
  'acceptance 9: a track liked on the web is in the app’s Library within 5 seconds',
  async ({ page, appPage }) => {
    const { session, albumPath } = await createListenerAndArtist();
    await openApp(appPage, session);
    await appPage.getByRole('tab', { name: 'Library' }).click();
    await expect(appPage.getByText(/No liked tracks/i)).toBeVisible();
    await openSignedInPage(page, session, albumPath);

    await clickButton(page, 'Like Noon');

    await expect(appPage.getByText('Noon')).toBeVisible({
      timeout: SYNC_LIMIT_MS,
    });
  },
);

test('Manage on web arrives signed in', async ({ page }) => {
  const session = await fixtures.createListener();
  await openApp(page, session);
  await openProfileMenuItem(page, 'Settings');

  await pressButton(page, 'Manage on web');

  await expect(
    page.frameLocator('iframe').getByText(session.user.email),
  ).toBeVisible();
});
