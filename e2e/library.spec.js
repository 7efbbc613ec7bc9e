import { createLibraryListener, openLibrary } from './support/library';
import {
  expect,
  fixtures,
  openApp,
  pressButton,
  setAirplaneMode,
  test,
} from './support/test';

function getPlayerPosition(page) {
  return page.evaluate(async () => {
    const status = await window.preview.services.audioPlayer.getStatus();
    return status.positionSec;
  });
}

/** Downloads a playlist, and then reloads the app in airplane mode. */
async function launchOfflineWithDownloads(page) {
  await openApp(page, await createLibraryListener());
  await openLibrary(page, 'Playlists');
  await pressButton(page, /^Before the show/);
  await pressButton(page, 'Download');
  await expect(page.getByLabel('Remove download')).toBeVisible();
  await page.waitForFunction(() => {
    const storedText = Object.entries(sessionStorage).join();
    return (
      /large\.jpg,"artwork-/.test(storedText) && /"tracks"/.test(storedText)
    );
  });
  await setAirplaneMode(page, true);
  await page.route('**/media/**', route => route.abort());
  await page.reload();
}

test('a download plays real audio after a launch in airplane mode', async ({
  page,
}) => {
  await launchOfflineWithDownloads(page);

  await pressButton(page, /^Rope and Rust/);

  await expect.poll(() => getPlayerPosition(page)).toBeGreaterThan(1);
});

test('downloaded artwork shows after a launch in airplane mode', async ({
  page,
}) => {
  await launchOfflineWithDownloads(page);

  const row = page.getByRole('button', { name: /^Rope and Rust/ });

  await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 160);
});

test('a downloaded playlist opens after a launch in airplane mode', async ({
  page,
}) => {
  await launchOfflineWithDownloads(page);

  await openLibrary(page, 'Playlists');
  await pressButton(page, /^Before the show/);

  await expect(page.getByRole('img', { name: 'Downloaded' })).toHaveCount(4);
});

test('dragging a track reorders the playlist on the server', async ({
  page,
}) => {
  const session = await createLibraryListener();
  const callApi = route =>
    fixtures.callApi(session, 'GET', `/library/playlists${route}`);
  const [playlist] = (await callApi('')).results;
  const listTitles = async () =>
    (await callApi(`/${playlist.id}`)).tracks.map(track => track.title);
  const [first, second, third, ...others] = await listTitles();
  await openApp(page, session);
  await openLibrary(page, 'Playlists');
  await page.getByText(playlist.name).click();
  await pressButton(page, 'Edit tracks');

  await page.getByLabel(`Reorder ${first}`).hover();
  await page.mouse.down();
  const target = await page.getByLabel(`Reorder ${third}`).boundingBox();
  await page.mouse.move(target.x, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();

  await expect.poll(listTitles).toEqual([second, third, first, ...others]);
});

test('10,000 likes mount under 40 rows in a real layout', async ({ page }) => {
  const session = await createLibraryListener();
  const reply = await fixtures.callApi(session, 'GET', '/library/likes');
  const results = Array.from({ length: 10000 }, (_, index) => ({
    ...reply.results[0],
    id: String(index),
    title: `Like ${index}`,
  }));
  await page.route('**/library/likes?*', route =>
    route.fulfill({ json: { results, next: null } }),
  );
  await openApp(page, session);
  await openLibrary(page, 'Liked');

  await page.getByText('Like 3', { exact: true }).hover();
  await page.mouse.wheel(0, 62 * 5000);

  await expect(page.getByText('Like 5000')).toBeAttached();
  expect(await page.getByText(/^Like \d+$/).count()).toBeLessThan(40);
});
