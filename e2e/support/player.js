import { expect, fixtures, openApp, openLink } from './test';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function openPlayer(page) {
  await page.getByRole('button', { name: /^Open player/ }).click();
  // A trial click waits until the panel has stopped sliding.
  await getButton(page, 'Close player').click({ trial: true });
}

export async function openQueue(page) {
  await getButton(page, 'Queue').click();
  // While the sheet slides, Playwright would scroll the list to reach a row.
  await getButton(page, 'Add queue to playlist').click({ trial: true });
}

/** Plays an album from its screen, and waits until audio is heard. */
export async function playAlbum(page, albumId) {
  await openLink(page, `albums/${albumId}`);
  await getButton(page, 'Play').click();
  await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(0);
}

/** Opens the player on a new album, as a new paid listener. Resolves to the session. */
export async function openPlayerWithTracks(page, tracks, artistFields) {
  const session = await fixtures.createListener({ tier: 'paid' });
  const artist = await fixtures.createArtist({ tracks, ...artistFields });
  await openApp(page, session);
  await playAlbum(page, artist.tracks[0].albumId);
  await openPlayer(page);
  return session;
}

export function getAudioPosition(page) {
  return page.evaluate(
    async () =>
      (await window.preview.services.audioPlayer.getStatus()).positionSec,
  );
}

/** Presses the centre of locator and moves by offsetX and offsetY, without releasing. */
export async function startDrag(page, locator, { offsetX = 0, offsetY = 0 }) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, {
    steps: 20,
  });
}
