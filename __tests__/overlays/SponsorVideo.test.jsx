import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import Video from 'react-native-video';
import { sponsorAdService } from '../../src/ads/sponsorAdService';
import { resumePlayback } from '../../src/playback/controller';
import { VideoPlayer } from '../../src/services/VideoPlayer';
import { fetchMe } from '../support/account';
import {
  createSponsoredPort,
  openAdGate,
  pressWatchVideo,
  renderFreeListener,
} from '../support/ads';
import { createTracks } from '../support/catalog';
import { waitUntilAudible } from '../support/playback';
import { startTracks, waitForCommands } from '../support/playbackScenario';
import { user } from '../support/renderApp';
import { createTestServices } from '../support/runtime';

jest.mock('react-native-video', () => jest.fn(() => null));

let portId;
let tracks;

beforeAll(async () => {
  portId = await createSponsoredPort('Bodø');
  tracks = await createTracks([60]);
});

afterEach(() => {
  AppState.currentState = 'active';
});

function renderListener(fields) {
  const services = createTestServices({ ads: sponsorAdService, VideoPlayer });
  return renderFreeListener({ portId, services, ...fields });
}

async function startVideo() {
  openAdGate();
  await pressWatchVideo();
  await screen.findByRole('heading', { name: 'Harbor Records' });
}

function queryVideo() {
  return screen.UNSAFE_queryByType(Video);
}

function setAppState(appState) {
  AppState.currentState = appState;
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(appState),
    ),
  );
}

test('a video that plays to its end grants 30 minutes', async () => {
  await renderListener();
  await startVideo();

  fireEvent(queryVideo(), 'end');

  expect(await screen.findByText('30 free minutes left')).toBeVisible();
});

test('the music is paused while the video plays', async () => {
  const { services } = await renderListener({ freeSecondsLeft: 90 });
  await startTracks(tracks);

  await startVideo();

  expect(queryVideo().props.paused).toBe(false);
  expect(services.audioPlayer.isAudible()).toBe(false);
});

test('the video is unmounted before the music resumes', async () => {
  const { services } = await renderListener({ freeSecondsLeft: 90 });
  await startTracks(tracks);
  await startVideo();
  const { play } = services.audioPlayer;
  const videosAtResume = [];
  services.audioPlayer.play = () => {
    videosAtResume.push(queryVideo());
    return play();
  };

  fireEvent(queryVideo(), 'end');
  await waitUntilAudible();

  expect(videosAtResume[0]).toBeNull();
});

test('music that a remote control restarts during the video is paused again', async () => {
  const { services } = await renderListener({ freeSecondsLeft: 90 });
  await startTracks(tracks);
  await startVideo();

  await act(resumePlayback);
  await waitForCommands();

  expect(services.audioPlayer.isAudible()).toBe(false);
});

test('closing the video early grants nothing and says so', async () => {
  const { session } = await renderListener();
  await startVideo();

  await user.press(screen.getByRole('button', { name: 'Close video' }));
  await user.press(screen.getByRole('button', { name: 'Close anyway' }));

  expect(await screen.findByText(/closed the video early/)).toBeOnTheScreen();
  expect((await fetchMe(session)).adMinutesLeft).toBe(0);
});

test('a video error returns to the gate, which offers the video again', async () => {
  await renderListener();
  await startVideo();

  fireEvent(queryVideo(), 'error', { error: {} });

  expect(await screen.findByText(/That video wouldn't play/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Watch video' })).toBeEnabled();
});

test('the video pauses in the background', async () => {
  await renderListener();
  await startVideo();

  setAppState('background');

  expect(queryVideo().props.paused).toBe(true);
});

test('the video can be resumed after a system interruption', async () => {
  await renderListener();
  await startVideo();
  fireEvent(queryVideo(), 'audioBecomingNoisy');

  await user.press(screen.getByRole('button', { name: 'Play video' }));

  expect(queryVideo().props.paused).toBe(false);
});

test('the video pauses under the report sheet', async () => {
  await renderListener();
  await startVideo();

  await user.press(screen.getByRole('button', { name: 'Report this ad' }));

  expect(queryVideo().props.paused).toBe(true);
});

test('an ad can be reported', async () => {
  await renderListener();
  await startVideo();

  await user.press(screen.getByRole('button', { name: 'Report this ad' }));
  await user.press(screen.getByText('Misleading or a scam'));
  await user.press(screen.getByRole('button', { name: 'Send report' }));

  expect(await screen.findByText(/Report sent/)).toBeOnTheScreen();
});
