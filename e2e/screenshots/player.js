import { captureScreen } from '../support/captureScreen';
import { openLibrary } from '../support/library';
import {
  getAudioPosition,
  getButton,
  openPlayer,
  openPlayerWithTracks,
  openQueue,
  playAlbum,
  startDrag,
} from '../support/player';
import {
  createDemoSession,
  expect,
  fixtures,
  openApp,
  pressButton,
  REMOTE_PORT_ID,
  setAirplaneMode,
  test,
} from '../support/test';

async function playDemoAlbum(page, loginName, artistName) {
  const session = await createDemoSession(loginName);
  const callApi = route => fixtures.callApi(session, 'GET', route);
  const { artists } = await callApi(`/search?q=${artistName}`);
  const { albums } = await callApi(`/artists/${artists[0].id}`);
  await openApp(page, session);
  await playAlbum(page, albums[albums.length - 1].id);
}

/** Keeps the position still, so that two frames in a row are equal. */
function freezeAudio(page) {
  return page.evaluate(() =>
    window.preview.services.audioPlayer.setPlaybackRate(0),
  );
}

test('player, queue and track menu', async ({ page }) => {
  await openApp(page, await createDemoSession('paid'));
  await openLibrary(page, 'Liked');
  await pressButton(page, 'Play');
  await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(0);
  await freezeAudio(page);
  await openPlayer(page);
  await page.getByRole('slider').click({ position: { x: 130, y: 24 } });
  await captureScreen(page, 'player');

  await page
    .getByRole('button', { name: /^More for/ })
    .last()
    .click();
  await captureScreen(page, 'track-menu');
  await getButton(page, 'Add to queue').click();

  await openQueue(page);
  await captureScreen(page, 'queue');

  await pressButton(page, /^Remove .* from queue/);
  const handle = page.getByRole('button', { name: /^Reorder/ }).first();
  await startDrag(page, handle, { offsetY: 80 });
  await captureScreen(page, 'queue-dragging');
  await page.mouse.up();

  await getButton(page, 'Clear upcoming tracks').click();
  await captureScreen(page, 'queue-empty');
});

test('free tier and sleep timer', async ({ page }) => {
  await playDemoAlbum(page, 'free', 'Fern Valley');
  await freezeAudio(page);
  await captureScreen(page, 'mini-player');

  await openPlayer(page);
  await getButton(page, 'Sleep timer').click();
  await captureScreen(page, 'sleep-timer');

  await getButton(page, '30 minutes').click();
  await page.getByRole('switch', { name: 'Shuffle' }).click();
  await captureScreen(page, 'player-free');

  await getButton(page, 'Report AI').click();
  await captureScreen(page, 'player-report-ai');
});

test('long content and no connection', async ({ page }) => {
  const title =
    'The Night the Lighthouse Keeper Left the Radio On and the Whole Harbour Sang Along Until the Morning Ferry Came Back In';
  await openPlayerWithTracks(
    page,
    Array(3).fill({ title, durationSec: 4000 }),
    {
      name: 'فرقة الميناء القديم للموسيقى الشعبية والإلكترونية',
      portId: REMOTE_PORT_ID,
    },
  );
  await freezeAudio(page);
  await captureScreen(page, 'player-long');

  await setAirplaneMode(page, true);
  await getButton(page, 'Next track').click();
  await getButton(page, 'Next track').click();
  await expect(
    page.getByText('Waiting for a connection…').last(),
  ).toBeVisible();
  await captureScreen(page, 'player-waiting');
});
