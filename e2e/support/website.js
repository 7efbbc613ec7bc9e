import AxeBuilder from '@axe-core/playwright';
import { captureScreen } from './captureScreen';
import { expect, fixtures, test } from './test';

const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
// Preloading CSS copies the admin's @import rules into <style> elements, which the CSP refuses.
const AXE_OPTIONS = { preload: { assets: ['media'] } };
const DEFAULT_FONT_SIZE_PX = 16;

/** Opens pagePath on the website, signed in as the user of session. */
export async function openSignedInPage(page, session, pagePath) {
  const { url } = await fixtures.callApi(session, 'POST', '/auth/web-link', {
    path: pagePath,
  });
  await page.goto(url);
}

/** Submits the admin's login form, which must be open, as the demo's superuser. */
export async function logInToAdmin(page) {
  await page.getByLabel('Email').fill('moderator@example.com');
  await page.getByLabel('Password').fill('portside-demo');
  await clickButton(page, 'Log in');
  await expect(page.getByRole('button', { name: 'Log out' })).toBeVisible();
}

/** Runs axe-core on the open page, in light and dark. */
export async function expectAccessiblePage(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const { violations } = await new AxeBuilder({ page })
      .options(AXE_OPTIONS)
      .analyze();
    const findings = violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
    expect(findings, `${page.url()} in ${colorScheme}`).toEqual([]);
  }
}

/** Returns launchOptions with the default font size that the browser's settings would give. */
export function addFontScale(launchOptions, fontScale) {
  const fontSize = DEFAULT_FONT_SIZE_PX * fontScale;
  return {
    ...launchOptions,
    args: [
      ...launchOptions.args,
      `--blink-settings=defaultFontSize=${fontSize}`,
    ],
  };
}

/** Saves web-<name>-<width>.png at the project's viewport and, except in "small", a desktop's. */
export async function capturePage(page, name, options) {
  const { project } = test.info();
  const viewports =
    project.name === 'small'
      ? [project.use.viewport]
      : [project.use.viewport, DESKTOP_VIEWPORT];
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    // A full-page capture would show the sticky header at the scroll position.
    await page.evaluate(() => window.scrollTo(0, 0));
    await captureScreen(page, `web-${name}-${viewport.width}`, {
      fullPage: true,
      ...options,
    });
  }
}

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function clickLink(scope, name) {
  return scope.getByRole('link', { name, exact: true }).first().click();
}

export async function chooseTrackMenuItem(page, trackTitle, itemName) {
  await clickButton(page, `More for ${trackTitle}`);
  await clickButton(page.getByRole('dialog'), itemName);
}

/** Resolves to a new listener and an artist with a track of durationSec for each title. */
export async function createListenerAndArtist({
  tier = 'paid',
  titles = ['Dawn', 'Noon', 'Dusk'],
  durationSec = 60,
} = {}) {
  const [session, artist] = await Promise.all([
    fixtures.createListener({ tier }),
    fixtures.createArtist({
      tracks: titles.map(title => ({ title, durationSec })),
    }),
  ]);
  return { session, artist, albumPath: `/albums/${artist.tracks[0].albumId}` };
}

export async function createPlaylist(session, { name, tracks }) {
  const { id } = await fixtures.callApi(session, 'POST', '/library/playlists', {
    name,
  });
  for (const track of tracks) {
    await fixtures.callApi(
      session,
      'PUT',
      `/library/playlists/${id}/tracks/${track.id}`,
    );
  }
  return `/library/playlists/${id}`;
}
