import { expect, fixtures, test } from '../support/test';
import {
  clickButton,
  clickLink,
  createListenerAndArtist,
  openSignedInPage,
} from '../support/website';

const PLAYBACK_RATE = 4;
const PLAYBACK_TIMEOUT = { timeout: 60 * 1000 };

const getPlayer = page => page.getByRole('region', { name: 'Player' });

async function openAlbum(page, options) {
  const fixture = await createListenerAndArtist(options);
  await openSignedInPage(page, fixture.session, fixture.albumPath);
  await page
    .locator('audio')
    .evaluate(
      (audio, rate) => (audio.defaultPlaybackRate = rate),
      PLAYBACK_RATE,
    );
  return fixture;
}

function waitForPosition(page, positionSec) {
  return page.waitForFunction(
    value => document.querySelector('audio').currentTime >= value,
    positionSec,
    PLAYBACK_TIMEOUT,
  );
}

async function listPlays({ token }) {
  const response = await fetch(`${process.env.SERVER_URL}/dev/plays`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return (await response.json()).results;
}

async function listPlayedSeconds(session) {
  return (await listPlays(session)).map(play => play.secondsPlayed);
}

test('a web play past 30 seconds gives its artist the listener’s money', async ({
  page,
}) => {
  const { session, artist } = await openAlbum(page);
  const ledgerRoute = `/me/ledgers/${new Date().toISOString().slice(0, 7)}`;

  await clickButton(page, 'Play Dawn');

  await expect
    .poll(
      async () => (await fixtures.callApi(session, 'GET', ledgerRoute)).lines,
      PLAYBACK_TIMEOUT,
    )
    .toMatchObject([{ artist: { id: artist.id }, amountCents: 1119 }]);
});

test('a queue that runs out gives one complete play for each track', async ({
  page,
}) => {
  const { session } = await openAlbum(page, {
    titles: ['Dawn', 'Dusk'],
    durationSec: 32,
  });

  await clickButton(page, 'Play Dawn');

  await expect
    .poll(() => listPlayedSeconds(session), PLAYBACK_TIMEOUT)
    .toEqual([32, 32]);
});

test('a seek adds no listening time', async ({ page }) => {
  const { session } = await openAlbum(page, { durationSec: 600 });
  await clickButton(page, 'Play Dawn');
  await waitForPosition(page, 2);

  await page.getByLabel('Position').fill('500');
  await waitForPosition(page, 502);
  await clickButton(page, 'Pause');

  await expect.poll(() => listPlays(session)).toHaveLength(1);
  expect((await listPlayedSeconds(session))[0]).toBeLessThan(100);
});

test('a play that failed to upload is sent at the next visit', async ({
  page,
}) => {
  const { session } = await openAlbum(page);
  await page.route('**/api/v1/plays', route => route.abort());
  await clickButton(page, 'Play Dawn');
  await waitForPosition(page, 4);
  await clickButton(page, 'Pause');
  expect(await listPlays(session)).toEqual([]);

  await page.unrouteAll();
  await page.reload();

  await expect.poll(() => listPlays(session)).toHaveLength(1);
});

test('playback goes on from an album to the library and back', async ({
  page,
}) => {
  await openAlbum(page, { durationSec: 600 });
  await clickButton(page, 'Play Noon');

  await clickLink(page, 'Library');
  await expect(page.getByText('No liked tracks yet')).toBeVisible();
  await page.goBack();

  await expect(page.locator('.track[aria-current]')).toContainText('Noon');
  await expect(getPlayer(page).getByLabel('Pause')).toBeVisible();
});

test('after a visit to the account, the player waits paused at its position', async ({
  page,
}) => {
  await openAlbum(page, { durationSec: 600 });
  await clickButton(page, 'Play Noon');
  await clickButton(page, 'Pause');
  await page.getByLabel('Position').fill('95');

  await clickLink(page, 'Account');
  await expect(page.getByText('Signed-in devices')).toBeVisible();
  await clickLink(page, 'Library');

  await expect(getPlayer(page)).toContainText(/Noon.*1:35/s);
  await expect(getPlayer(page).getByLabel('Play')).toBeVisible();
});

test('a restored queue goes on to its next track', async ({ page }) => {
  await openAlbum(page, { durationSec: 600 });
  await clickButton(page, 'Play Noon');
  await page.goto('/library');

  await clickButton(page, 'Next');

  await expect(getPlayer(page)).toContainText('Dusk');
});

test('a track that resumes on a new page stays one play', async ({ page }) => {
  const { session } = await openAlbum(page, { durationSec: 600 });
  await clickButton(page, 'Play Dawn');
  await waitForPosition(page, 8);
  await page.goto('/library');
  const restoredSec = Number(await page.getByLabel('Position').inputValue());

  await clickButton(getPlayer(page), 'Play');
  await waitForPosition(page, restoredSec + 4);
  await clickButton(page, 'Pause');

  await expect
    .poll(async () =>
      (
        await listPlayedSeconds(session)
      ).map(seconds => seconds > restoredSec + 1),
    )
    .toEqual([true]);
});

test('another account in the same tab gets no queue', async ({ page }) => {
  await openAlbum(page);
  await clickButton(page, 'Play Dawn');
  await clickLink(page, 'Account');
  await clickButton(page, 'Sign out');
  await expect(page.getByText('You’re signed out.')).toBeVisible();

  await openSignedInPage(page, await fixtures.createListener(), '/library');

  await expect(page.getByText('No liked tracks yet')).toBeVisible();
  await expect(getPlayer(page)).toBeHidden();
});

test('an expired stream URL is replaced', async ({ page }) => {
  await openAlbum(page);
  await page.route(
    '**/media/files/**',
    route => route.fulfill({ status: 410 }),
    { times: 1 },
  );

  await clickButton(page, 'Play Dawn');

  await waitForPosition(page, 2);
  await expect(getPlayer(page)).toContainText('Dawn');
});

test('a track that was hidden after the page loaded is skipped', async ({
  page,
}) => {
  const { artist } = await openAlbum(page, { durationSec: 600 });
  await clickButton(page, 'Play Dawn');
  await fixtures.postFixture('track-access', {
    trackId: artist.tracks[1].id,
    hidden: true,
  });

  await clickButton(page, 'Next');

  await expect(getPlayer(page)).toContainText('Dusk');
});

test('at 0 minutes the ad gate opens, and a finished video starts the track', async ({
  page,
}) => {
  await openAlbum(page, { tier: 'free' });

  await clickButton(page, 'Play Dawn');
  await clickButton(page, 'Watch video');

  await expect(getPlayer(page)).toContainText('30 min left', PLAYBACK_TIMEOUT);
  await expect(getPlayer(page).getByLabel('Pause')).toBeVisible();
});

test('playback pauses at the ad gate when the free time runs out', async ({
  page,
}) => {
  const { session, artist, albumPath } = await openAlbum(page, {
    tier: 'free',
    durationSec: 2000,
  });
  await page.goto('/library');
  await clickButton(page, 'Add 30 minutes');
  await clickButton(page, 'Watch video');
  await expect(page.getByText('You have 30 minutes')).toBeVisible(
    PLAYBACK_TIMEOUT,
  );
  const play = {
    trackId: artist.tracks[2].id,
    startedAt: new Date().toISOString(),
    secondsPlayed: 1797,
  };
  await fixtures.callApi(session, 'POST', '/plays', { plays: [play] });
  await page.goto(albumPath);

  await clickButton(page, 'Play Dawn');

  await expect(page.getByText('Keep the music going')).toBeVisible();
  await expect(page.locator('audio')).toHaveJSProperty('paused', true);
  await expect
    .poll(
      async () =>
        (
          await fixtures.callApi(session, 'GET', '/me')
        ).freeSecondsLeft,
    )
    .toBe(0);
});
