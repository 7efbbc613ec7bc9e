import { createUniqueEmail } from '../dev/createFixtureClient';
import {
  createDemoSession,
  expect,
  fixtures,
  openApp,
  pressButton,
  test,
} from './support/test';

const HALIFAX_PORT_ID = '6324729';
const PLAYBACK_RATE = 4;

test('a newcomer signs in with an emailed code, picks a city and sees its artists first', async ({
  page,
}) => {
  const email = createUniqueEmail();
  await openApp(page);

  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const codeField = page.getByLabel('Six-digit code');
  await expect(codeField).toBeVisible();
  await codeField.fill(await fixtures.getSignInCode(email));
  await page.getByLabel('Display name').fill('Robin');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('City').fill('portland');
  await page.getByRole('button', { name: /Portland Oregon/ }).click();

  const headings = page.getByRole('heading');
  await expect(headings.nth(0)).toHaveText('From Portland');
  await expect(headings.nth(1)).toHaveText('Coming through town');
  await expect(
    page.getByRole('button', { name: /^(New this week|Latest release): / }),
  ).toBeInViewport();
});

test('My Money changes while the demo listener plays a track past 30 seconds', async ({
  page,
}) => {
  await openApp(page, await createDemoSession('paid'));
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByLabel('Search music').fill('June Static');
  await pressButton(page, 'June Static, Artist');
  await pressButton(page, 'Play');
  await pressButton(page, /^June Static gets/);
  const payoutLine = page.getByLabel(/^June Static: \$/);
  const getAmount = async () =>
    Number(
      (await payoutLine.getAttribute('aria-label')).match(/\$([\d.]+)/)[1],
    );
  const initialAmount = await getAmount();

  await page.evaluate(
    rate => window.preview.services.audioPlayer.setPlaybackRate(rate),
    PLAYBACK_RATE,
  );

  await expect
    .poll(getAmount, { timeout: 60 * 1000 })
    .toBeGreaterThan(initialAmount);
});

test('My Money splits the pool by the seconds heard of each artist', async ({
  page,
}) => {
  const portId = HALIFAX_PORT_ID;
  const session = await fixtures.createListener({ portId, tier: 'paid' });
  const playedArtist = await fixtures.createArtist({
    name: 'First Light',
    portId,
    tracks: [{ title: 'Dawn', durationSec: 120 }],
  });
  await fixtures.createArtist({
    name: 'Second Wind',
    portId,
    tracks: [{ title: 'Gale', durationSec: 40 }],
  });
  await fixtures.uploadPlay(session, playedArtist.tracks[0]);
  await openApp(page, session);

  await page.getByRole('button', { name: 'Second Wind', exact: true }).click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await page.getByRole('button', { name: /support Second Wind/ }).click();
  await expect(page.getByLabel(/^First Light: \$11\.19,/)).toBeVisible();
  await page.evaluate(
    rate => window.preview.services.audioPlayer.setPlaybackRate(rate),
    PLAYBACK_RATE,
  );

  // 120 s and 40 s divide the pool of 1119 cents three to one.
  await expect(page.getByLabel(/^Second Wind: \$2\.80,/)).toBeVisible({
    timeout: 60 * 1000,
  });
  await expect(page.getByLabel(/^First Light: \$8\.39,/)).toBeVisible();
});
