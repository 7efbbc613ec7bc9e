import { expect, fixtures, openApp, openLink, test } from './support/test';

const FREE_SECONDS = 4;

function getPlayerStatus(page) {
  return page.evaluate(() => window.preview.services.audioPlayer.getStatus());
}

test('free time runs out, a sponsor video plays, and the music resumes where it stopped', async ({
  page,
}) => {
  const artist = await fixtures.createArtist({ name: 'Gate Quartet' });
  const session = await fixtures.createListener({
    freeSecondsLeft: FREE_SECONDS,
  });
  await openApp(page, session);
  await expect(page.getByText('From Portland')).toBeVisible();
  await openLink(page, `albums/${artist.tracks[0].albumId}`);
  await page.getByRole('button', { name: 'Play', exact: true }).last().click();

  await page.getByRole('button', { name: 'Watch video' }).click();
  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
  const pausedStatus = await getPlayerStatus(page);
  const firstPositionPromise = page.evaluate(
    () =>
      new Promise(resolve =>
        window.preview.services.audioPlayer.subscribe(event => {
          if (event.type === 'progress') {
            resolve(event.positionSec);
          }
        }),
      ),
  );
  await expect(page.getByText(/30 minutes added/)).toBeVisible({
    timeout: 60 * 1000,
  });

  expect(pausedStatus.isPlaying).toBe(false);
  expect(pausedStatus.positionSec).toBeGreaterThanOrEqual(FREE_SECONDS - 1);
  expect(await firstPositionPromise).toBeGreaterThanOrEqual(
    pausedStatus.positionSec,
  );
  await expect(page.locator('video')).toHaveCount(0);
  expect(await fixtures.callApi(session, 'GET', '/me')).toMatchObject({
    adMinutesLeft: 30,
  });
});
