import AxeBuilder from '@axe-core/playwright';
import { captureScreen } from './captureScreen';
import { expect, fixtures } from './test';

const PAGE_WIDTHS = [360, 1440];

/** Opens pagePath on the website, signed in as the user of session. */
export async function openSignedInPage(page, session, pagePath) {
  const { url } = await fixtures.callApi(session, 'POST', '/auth/web-link', {
    path: pagePath,
  });
  await page.goto(url);
}

/** Runs axe-core on the open page, in light and dark. */
export async function expectAccessiblePage(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const { violations } = await new AxeBuilder({ page }).analyze();
    const findings = violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
    expect(findings, `${page.url()} in ${colorScheme}`).toEqual([]);
  }
}

/** Saves web-<name>-<width>.png at a phone's and a desktop's width. */
export async function capturePage(page, name, options) {
  for (const width of PAGE_WIDTHS) {
    await page.setViewportSize({ width, height: width < 600 ? 740 : 900 });
    await captureScreen(page, `web-${name}-${width}`, {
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
