import { screen } from '@testing-library/react-native';
import { getCurrentMonth } from '../../src/api/ledgers';
import { fetchMe } from '../support/account';
import {
  AD_PRICE_MICROS,
  createSponsoredPort,
  openAdGate,
  pressWatchVideo,
  renderFreeListener,
  waitForAdGateToClose,
} from '../support/ads';
import { findPortId } from '../support/browse';
import { createTracks } from '../support/catalog';
import {
  interceptRequests,
  recordRequests,
  setConnected,
  transformReplies,
} from '../support/network';
import { listenFor, waitUntilAudible } from '../support/playback';
import {
  queueTracks,
  startTracks,
  waitForCommands,
} from '../support/playbackScenario';
import { user } from '../support/renderApp';
import { createTestServices, fixtures } from '../support/runtime';

const NO_AD_TEXT = 'No ad right now — try again shortly';

let portId;
let tracks;

beforeAll(async () => {
  portId = await createSponsoredPort('Hobart');
  tracks = await createTracks([60]);
});

test('acceptance 2: a completed ad grants 30 minutes, and replaying its networkTxnId adds nothing', async () => {
  const { session, services } = await renderFreeListener({ portId });
  const showRewarded = jest.spyOn(services.ads, 'showRewarded');
  await queueTracks(tracks);

  await pressWatchVideo();
  await screen.findByText('30 free minutes left');
  const { networkTxnId } = await showRewarded.mock.results[0].value;
  await fixtures.callApi(session, 'POST', '/ads/verify', { networkTxnId });

  const ledger = await fixtures.callApi(
    session,
    'GET',
    `/me/ledgers/${getCurrentMonth()}`,
  );
  expect((await fetchMe(session)).adMinutesLeft).toBe(30);
  expect(ledger.adRevenueMicros).toBe(AD_PRICE_MICROS);
});

test('minutes left fall as the listener plays', async () => {
  await renderFreeListener({ portId, freeSecondsLeft: 603 });
  await screen.findByText('11 free minutes left');
  await startTracks(tracks);

  await listenFor(3);

  expect(screen.getByText('10 free minutes left')).toBeVisible();
});

test('at 0 minutes the music pauses and the gate opens', async () => {
  const { services } = await renderFreeListener({ portId, freeSecondsLeft: 4 });
  await startTracks(tracks);

  await listenFor(4);

  expect(
    await screen.findByRole('img', { name: '0 minutes left' }),
  ).toBeOnTheScreen();
  expect(services.audioPlayer.isAudible()).toBe(false);
});

test('after the reward the music resumes where it stopped', async () => {
  const { services } = await renderFreeListener({ portId, freeSecondsLeft: 4 });
  await startTracks(tracks);
  await listenFor(4);

  await pressWatchVideo();
  await waitUntilAudible();

  expect(services.audioPlayer.player.positionSec).toBe(4);
});

test('a reward earned while the music is paused leaves it paused', async () => {
  const { services } = await renderFreeListener({
    portId,
    freeSecondsLeft: 90,
  });
  await startTracks(tracks);
  await user.press(screen.getByRole('button', { name: 'Pause' }));
  openAdGate();

  await pressWatchVideo();
  await screen.findByText('32 free minutes left');
  await waitForCommands();

  expect(services.audioPlayer.isAudible()).toBe(false);
});

test('unsent plays reach the server before it is asked for an ad', async () => {
  await renderFreeListener({ portId, freeSecondsLeft: 302 });
  await startTracks(tracks);
  await listenFor(5);
  const listRequestPaths = recordRequests();

  openAdGate();
  await screen.findByRole('button', { name: 'Watch video', disabled: false });

  expect(
    listRequestPaths().filter(path => /^\/(plays|ads)/.test(path)),
  ).toEqual(['/plays', '/ads/availability']);
});

test('no video is offered at 5 minutes or more', async () => {
  await renderFreeListener({ portId, freeSecondsLeft: 300 });

  await user.press(screen.getByRole('button', { name: /5 free minutes left/ }));

  expect(
    await screen.findByText(/once you're under 5 minutes/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Watch video' })).toBeNull();
});

test('a port without a sponsor has no ad', async () => {
  await renderFreeListener({ portId: await findPortId('Ushuaia') });

  openAdGate();

  expect(await screen.findByText(NO_AD_TEXT)).toBeOnTheScreen();
});

test('"Try again" offers an ad that has become available', async () => {
  const { services } = await renderFreeListener({ portId });
  services.ads.setMode('noAd');
  openAdGate();
  await screen.findByText(NO_AD_TEXT);

  services.ads.setMode('complete');
  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(
    await screen.findByRole('button', { name: 'Watch video' }),
  ).toBeEnabled();
});

test('the daily limit is explained', async () => {
  const services = createTestServices();
  interceptRequests(services, '/ads/availability', async () =>
    Response.json({ available: false, reason: 'daily_limit' }),
  );
  await renderFreeListener({ portId, services });

  openAdGate();

  expect(await screen.findByText(/reached the daily limit/)).toBeOnTheScreen();
});

test('the gate offers a video again after a reconnect', async () => {
  await renderFreeListener({ portId });
  setConnected(false);
  openAdGate();
  await screen.findByText(/Reconnect to watch a video/);

  setConnected(true);

  expect(
    await screen.findByRole('button', { name: 'Watch video', disabled: false }),
  ).toBeOnTheScreen();
});

test('"Not now" closes the gate without a reward', async () => {
  const { session } = await renderFreeListener({ portId });
  openAdGate();

  await user.press(screen.getByRole('button', { name: 'Not now' }));
  await waitForAdGateToClose();

  expect((await fetchMe(session)).adMinutesLeft).toBe(0);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with showPurchaseLinks %s the gate has %i links to the paid tier',
  async (showPurchaseLinks, expectedCount) => {
    const services = createTestServices();
    transformReplies(services, '/me', me => ({ ...me, showPurchaseLinks }));
    await renderFreeListener({ portId, services });

    openAdGate();
    await screen.findByRole('button', { name: 'Watch video', disabled: false });

    expect(
      screen.queryAllByRole('button', { name: 'Listen without ads' }),
    ).toHaveLength(expectedCount);
  },
);
