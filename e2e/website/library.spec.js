import { expect, fixtures, test } from '../support/test';
import {
  chooseTrackMenuItem,
  clickButton,
  clickLink,
  createListenerAndArtist,
  createPlaylist,
  openSignedInPage,
} from '../support/website';

const getTrackButtons = page => page.getByRole('button', { name: /^Play ./ });

async function openPlaylist(page) {
  const { session, artist } = await createListenerAndArtist();
  const playlistPath = await createPlaylist(session, {
    name: 'Ferry',
    tracks: artist.tracks,
  });
  await openSignedInPage(page, session, playlistPath);
  const listStoredTitles = async () => {
    const { tracks } = await fixtures.callApi(session, 'GET', playlistPath);
    return tracks.map(track => track.title);
  };
  return { session, playlistPath, listStoredTitles };
}

test('a like from another device appears without a reload', async ({
  page,
}) => {
  const { session, artist } = await createListenerAndArtist();
  await openSignedInPage(page, session, '/library');
  await expect(page.getByText('No liked tracks yet')).toBeVisible();

  await fixtures.callApi(
    session,
    'PUT',
    `/library/likes/${artist.tracks[1].id}`,
  );

  await expect(getTrackButtons(page)).toHaveText(['Noon']);
});

test('a like that fails is undone and explained', async ({ page }) => {
  const { session, albumPath } = await createListenerAndArtist();
  await openSignedInPage(page, session, albumPath);
  await page.route('**/library/likes/*', route => route.abort());

  await clickButton(page, 'Like Dawn');

  await expect(page.getByText('We can’t reach Portside')).toBeVisible();
  await expect(page.getByLabel('Like Dawn')).toHaveAttribute(
    'aria-pressed',
    'false',
  );
});

test('search shows results while the field keeps the focus', async ({
  page,
}) => {
  await openSignedInPage(page, await fixtures.createListener(), '/library');

  await page.getByLabel('Search').pressSequentially('sovn');

  await expect(
    page.getByRole('link', { name: 'Søvn', exact: true }),
  ).toBeVisible();
  await expect(page.getByLabel('Search')).toBeFocused();
});

test('a track goes into a playlist created from its menu', async ({ page }) => {
  const { session, albumPath } = await createListenerAndArtist();
  await openSignedInPage(page, session, albumPath);

  await chooseTrackMenuItem(page, 'Dusk', 'Add to playlist');
  await clickButton(page, 'New playlist');
  await page.getByLabel('Name').fill('<b>Evening</b>');
  await clickButton(page, 'Create');
  await expect(page.getByText('Added to the playlist.')).toBeVisible();

  await clickLink(page, 'Library');
  await clickLink(page, 'Playlists');
  await clickLink(page, '<b>Evening</b> 1 track');
  await expect(getTrackButtons(page)).toHaveText(['Dusk']);
});

test('a refused name stays in the dialog with the reason', async ({ page }) => {
  const longName = 'x'.repeat(101);
  await openSignedInPage(
    page,
    await fixtures.createListener(),
    '/library/playlists',
  );

  await clickButton(page, 'New playlist');
  await page.getByLabel('Name').fill(longName);
  await clickButton(page, 'Create');

  await expect(page.getByRole('alert')).toContainText('100 characters');
  await expect(page.getByLabel('Name')).toHaveValue(longName);
});

test('a playlist can be renamed', async ({ page }) => {
  await openPlaylist(page);

  await clickButton(page, 'Rename playlist');
  await page.getByLabel('Name', { exact: true }).fill('Night bus');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Night bus' })).toBeVisible();
});

test('a playlist is deleted after a confirmation', async ({ page }) => {
  await openPlaylist(page);

  await clickButton(page, 'Delete playlist');
  await clickButton(page, 'Delete');

  await expect(page.getByText('No playlists yet')).toBeVisible();
});

test('a playlist that another device deletes says so', async ({ page }) => {
  const { session, playlistPath } = await openPlaylist(page);

  await fixtures.callApi(session, 'DELETE', playlistPath);

  await expect(page.getByText('This playlist no longer exists.')).toBeVisible();
});

test('a track can be removed from a playlist', async ({ page }) => {
  await openPlaylist(page);

  await chooseTrackMenuItem(page, 'Noon', 'Remove from this playlist');

  await expect(getTrackButtons(page)).toHaveText(['Dawn', 'Dusk']);
});

test('Move up reorders a playlist and keeps the focus on the track', async ({
  page,
}) => {
  await openPlaylist(page);

  await chooseTrackMenuItem(page, 'Noon', 'Move up');

  await expect(getTrackButtons(page)).toHaveText(['Noon', 'Dawn', 'Dusk']);
  await expect(page.getByLabel('More for Noon')).toBeFocused();
});

test('dragging a track reorders a playlist', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  const { listStoredTitles } = await openPlaylist(page);
  const rows = page.locator('.track');

  await rows
    .first()
    .dragTo(rows.last(), { targetPosition: { x: 200, y: 55 }, steps: 5 });

  await expect.poll(listStoredTitles).toEqual(['Noon', 'Dusk', 'Dawn']);
});

test('removing a download removes it from its device', async ({ page }) => {
  const { session, artist } = await createListenerAndArtist();
  await fixtures.callApi(
    session,
    'PUT',
    `/library/downloads/${artist.tracks[0].id}`,
    {},
  );
  await openSignedInPage(page, session, '/library/downloads');

  await clickButton(page, 'Remove download of Dawn');

  await expect(page.getByText('No downloads yet')).toBeVisible();
  expect(
    (await fixtures.callApi(session, 'GET', '/library/downloads')).results,
  ).toEqual([]);
});

test('signing the phone out ends its web view at once', async ({ page }) => {
  const session = await fixtures.createListener();
  const socket = page.waitForEvent('websocket');
  const readyFrame = socket.then(value => value.waitForEvent('framereceived'));
  await openSignedInPage(page, session, '/library');
  await readyFrame;

  await fixtures.callApi(session, 'DELETE', '/auth/session');

  await expect(
    page.getByRole('heading', { name: 'Sign in or join' }),
  ).toBeVisible();
});
