import { waitForClosedOverlays } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { createLibraryListener, openLibrary } from '../support/library';
import {
  expect,
  fixtures,
  openApp,
  pressButton,
  REMOTE_PORT_ID,
  setAirplaneMode,
  test,
} from '../support/test';

const LIKES_PATTERN = '**/library/likes?*';
const LONG_NAME =
  'Songs for the last tram home when it rains sideways and the bridge is up again for the third time';

test('library', async ({ page }) => {
  await openApp(page, await createLibraryListener());
  await openLibrary(page, 'Liked');
  await captureScreen(page, 'library-liked');

  await pressButton(page, /^More for/);
  await pressButton(page, 'Add to playlist');
  await expect(page.getByText('Night drive')).toBeVisible();
  await captureScreen(page, 'add-to-playlist');
  await page
    .getByLabel('Close')
    .last()
    .click({ position: { x: 5, y: 5 } });

  await openLibrary(page, 'Playlists');
  await captureScreen(page, 'library-playlists');

  await pressButton(page, /^Rainy commute/);
  await captureScreen(page, 'playlist');

  await pressButton(page, 'Edit tracks');
  await pressButton(page, /^Remove /);
  await captureScreen(page, 'playlist-edit');

  await pressButton(page, 'Undo');
  await pressButton(page, 'Done');
  await pressButton(page, 'Playlist options');
  await captureScreen(page, 'playlist-menu');

  await pressButton(page, 'Rename');
  await expect(page.locator('[role="dialog"]')).toHaveCount(1);
  await captureScreen(page, 'playlist-rename');

  await page.getByLabel('Playlist name').fill(LONG_NAME);
  await pressButton(page, 'Save');
  await waitForClosedOverlays(page);
  await captureScreen(page, 'playlist-long-name');
});

test('downloads', async ({ page }) => {
  await openApp(page, await createLibraryListener());
  await openLibrary(page, 'Downloads');
  await captureScreen(page, 'downloads-empty');

  // Of the transfers, the third and its retries fail, and the fourth never ends.
  const requestedUrls = [];
  await page.route('**/tracks/*/download?*', route => {
    const url = route.request().url();
    const index = requestedUrls.includes(url)
      ? requestedUrls.indexOf(url)
      : requestedUrls.push(url) - 1;
    if (index === 2) {
      const json = { url: `${process.env.PREVIEW_URL}app.html`, bytes: 1 };
      return route.fulfill({ json });
    }
    return index === 3 ? undefined : route.continue();
  });
  await openLibrary(page, 'Playlists');
  await pressButton(page, /^Sunday kitchen/);
  await pressButton(page, 'Download');
  await captureScreen(page, 'playlist-downloading');

  await openLibrary(page, 'Downloads');
  await expect(page.getByText('Download failed')).toBeAttached();
  await pressButton(page, 'Play');
  await captureScreen(page, 'downloads');

  await page
    .getByText('Download failed')
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'downloads-failed');

  await page.getByRole('tab', { name: 'Library' }).click();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'downloads-offline');

  await page.getByRole('tab', { name: 'Search' }).click();
  await captureScreen(page, 'search-downloads');

  await openLibrary(page, 'Liked');
  await captureScreen(page, 'library-liked-offline');

  await openLibrary(page, 'Downloads');
  await page.evaluate(() =>
    window.preview.services.network.setStatus({
      isConnected: true,
      isWifi: false,
    }),
  );
  await captureScreen(page, 'downloads-mobile-data');

  await page.evaluate(() =>
    window.preview.services.entitlements.setTier('lapsed'),
  );
  await captureScreen(page, 'downloads-lapsed');
});

test('free tier', async ({ page }) => {
  await openApp(page, await createLibraryListener({ tier: 'free' }));
  await openLibrary(page, 'Downloads');
  await captureScreen(page, 'downloads-free');

  await openLibrary(page, 'Playlists');
  await pressButton(page, /^Night drive/);
  await pressButton(page, 'Download');
  await captureScreen(page, 'paid-tier-prompt');
});

test('library without content', async ({ page }) => {
  await page.route(LIKES_PATTERN, () => {});
  await openApp(page, await fixtures.createListener());
  await openLibrary(page, 'Liked');
  await captureScreen(page, 'library-loading', { isLoading: true });

  await page.route(LIKES_PATTERN, route => route.fulfill({ status: 429 }));
  await page.reload();
  await openLibrary(page, 'Liked');
  await captureScreen(page, 'library-error');

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await captureScreen(page, 'library-liked-empty');

  await openLibrary(page, 'Playlists');
  await captureScreen(page, 'library-playlists-empty');

  await pressButton(page, 'New playlist');
  await page.getByLabel('Playlist name').fill('Sunday kitchen');
  await pressButton(page, 'Create playlist');
  await expect(page.getByText('No tracks yet')).toBeAttached();
  await captureScreen(page, 'playlist-empty');
});

test('downloading more than one page of likes', async ({ page }) => {
  const session = await fixtures.createListener({ tier: 'paid' });
  const artist = await fixtures.createArtist({
    portId: REMOTE_PORT_ID,
    tracks: Array.from({ length: 120 }, (_, index) => ({
      title: `Étude ${index + 1}`,
      durationSec: 60,
    })),
  });
  for (const track of artist.tracks) {
    await fixtures.callApi(session, 'PUT', `/library/likes/${track.id}`);
  }
  await openApp(page, session);
  await openLibrary(page, 'Liked');
  await expect(page.getByText('120 tracks')).toBeVisible();
  await pressButton(page, 'Download');
  await captureScreen(page, 'library-liked-download');

  await page.route('**/tracks/*/download*', () => {});
  await pressButton(page.getByRole('dialog'), 'Download');
  await expect(
    page.getByRole('button', { name: 'Cancel download' }),
  ).toBeVisible();
  await captureScreen(page, 'library-liked-downloading');
});
