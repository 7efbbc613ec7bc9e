import {
  getAudioPosition,
  getButton,
  openPlayer,
  openPlayerWithTracks,
  openQueue,
  startDrag,
} from './support/player';
import { expect, fixtures, test } from './support/test';

function createTrackFields(trackCount, durationSec = 300) {
  return Array.from({ length: trackCount }, (_, index) => ({
    title: `Track ${index + 1}`,
    durationSec,
  }));
}

const getHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true });
const getHandle = (page, title) =>
  page.getByRole('button', { name: `Reorder ${title},` });

test('real audio crosses a track boundary and credits the whole track', async ({
  page,
}) => {
  const session = await openPlayerWithTracks(page, [
    { title: 'Short', durationSec: 8 },
    { title: 'Long', durationSec: 300 },
  ]);

  await expect(getHeading(page, 'Long')).toBeVisible();

  await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(1);
  await expect
    .poll(async () => (await fixtures.listPlays(session))[0]?.secondsPlayed)
    .toBe(8);
});

test('the track and its position survive a reload', async ({ page }) => {
  await openPlayerWithTracks(page, createTrackFields(2));
  await page.getByRole('slider').click();
  await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(150);

  await page.reload();
  await openPlayer(page);
  await getButton(page, 'Resume').click();

  await expect(getHeading(page, 'Track 1')).toBeVisible();
  await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(152);
});

test('dragging the seek bar seeks on release', async ({ page }) => {
  await openPlayerWithTracks(page, createTrackFields(1));

  await startDrag(page, page.getByRole('slider'), { offsetX: 100 });
  expect(await getAudioPosition(page)).toBeLessThan(150);
  await page.mouse.up();

  await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(240);
});

test('swiping the artwork left skips to the next track', async ({ page }) => {
  await openPlayerWithTracks(page, createTrackFields(2));

  await startDrag(page, page.getByTestId('player-artwork'), { offsetX: -150 });
  await page.mouse.up();

  await expect(getHeading(page, 'Track 2')).toBeVisible();
});

test('dragging the artwork down closes the player', async ({ page }) => {
  await openPlayerWithTracks(page, createTrackFields(1));

  await startDrag(page, page.getByTestId('player-artwork'), { offsetY: 250 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('dragging a handle reorders the queue', async ({ page }) => {
  await openPlayerWithTracks(page, createTrackFields(5));
  await openQueue(page);

  await startDrag(page, getHandle(page, 'Track 2'), { offsetY: 130 });
  await page.mouse.up();

  await expect(getHandle(page, 'Track 2')).toHaveAccessibleName(/3 of 4$/);
});

test('a row held at the bottom edge scrolls to the end of the queue', async ({
  page,
}) => {
  await openPlayerWithTracks(page, createTrackFields(40));
  await openQueue(page);

  await startDrag(page, getHandle(page, 'Track 2'), { offsetY: 520 });
  await expect(getHandle(page, 'Track 40')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect(getHandle(page, 'Track 2')).toHaveAccessibleName(/3[89] of 39$/);
});
