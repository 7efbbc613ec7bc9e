import fc from 'fast-check';
import {
  pausePlayback,
  resumePlayback,
  seekTo,
  skipToNext,
  skipToPrevious,
} from '../../src/playback/controller';
import {
  selectCurrentTrack,
  usePlayerStore,
  useQueueStore,
} from '../../src/playback/stores';
import { services } from '../../src/services/registry';
import { createTracks } from '../support/catalog';
import { setConnected } from '../support/network';
import { listenFor } from '../support/playback';
import {
  listUploadedPlays,
  restartApp,
  startPaidListener,
  startTracks,
  waitForCommands,
  waitUntil,
} from '../support/playbackScenario';

const SEED = 20270110;
const RUN_COUNT = 30;
const DURATIONS_SEC = [12, 43, 70];
const PROGRESS_INTERVAL_SEC = 1;
const TIMEOUT_MS = 5 * 60 * 1000;

const stepArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.tuple(fc.constant('listen'), fc.nat(50)) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('seek'), fc.nat(99)) },
  { weight: 2, arbitrary: fc.constant(['play']) },
  ...['pause', 'next', 'previous', 'restart', 'disconnect', 'connect'].map(
    name => fc.constant([name]),
  ),
);

/** Waits until no track is being loaded. */
async function waitUntilSettled() {
  await waitForCommands();
  await waitUntil(() => {
    const { isPlaying, isWaitingForConnection } = usePlayerStore.getState();
    expect(
      !isPlaying || isWaitingForConnection || services.audioPlayer.isAudible(),
    ).toBe(true);
  });
}

/** Performs steps, and records what the speaker played without reading the meter. */
function createListener() {
  const { player, isAudible } = services.audioPlayer;
  const record = { plays: [], restartCount: 0 };
  let currentPlay = null;

  function recordSecond() {
    const { title, durationSec } = player.activeItem;
    if (!currentPlay) {
      currentPlay = { title, durationSec, heardSeconds: 0 };
      record.plays.push(currentPlay);
    }
    currentPlay.heardSeconds += 1;
    if (player.positionSec + 1 >= durationSec) {
      currentPlay = null;
    }
  }

  function endPlayBy(command) {
    currentPlay = null;
    return command();
  }

  const steps = {
    async listen(secondCount) {
      for (let second = 0; second < secondCount && isAudible(); second++) {
        recordSecond();
        await listenFor(1);
        await waitUntilSettled();
      }
    },
    seek(percentage) {
      const { durationSec } = selectCurrentTrack(useQueueStore.getState());
      return seekTo(Math.floor((durationSec * percentage) / 100));
    },
    async restart() {
      // The process dies just before the progress event for this second.
      if (
        isAudible() &&
        player.positionSec + 1 < player.activeItem.durationSec
      ) {
        recordSecond();
      }
      record.restartCount += 1;
      await restartApp();
      await resumePlayback();
    },
    play: resumePlayback,
    pause: pausePlayback,
    next: () => endPlayBy(skipToNext),
    previous: () => endPlayBy(skipToPrevious),
    disconnect: () => setConnected(false),
    connect: () => setConnected(true),
  };
  return { record, steps };
}

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

test(
  'the server holds the seconds heard, less at most one progress interval a restart',
  async () => {
    const tracks = await createTracks(DURATIONS_SEC);

    async function checkSequence(sequence) {
      const session = await startPaidListener();
      const { record, steps } = createListener();
      useQueueStore.setState({ repeatMode: 'all' });
      await startTracks(tracks);

      for (const [name, argument] of [...sequence, ['pause'], ['connect']]) {
        await steps[name](argument);
        await waitUntilSettled();
      }

      const storedPlays = await listUploadedPlays(session);
      const lostSeconds = tracks.map(
        ({ id, title, durationSec }) =>
          sumValues(
            record.plays
              .filter(play => play.title === title)
              .map(play => Math.min(play.heardSeconds, durationSec)),
          ) -
          sumValues(
            storedPlays
              .filter(play => play.trackId === id)
              .map(play => play.secondsPlayed),
          ),
      );
      expect(Math.min(...lostSeconds)).toBeGreaterThanOrEqual(0);
      expect(sumValues(lostSeconds)).toBeLessThanOrEqual(
        record.restartCount * PROGRESS_INTERVAL_SEC,
      );
    }

    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
        checkSequence,
      ),
      { seed: SEED, numRuns: RUN_COUNT },
    );
  },
  TIMEOUT_MS,
);
