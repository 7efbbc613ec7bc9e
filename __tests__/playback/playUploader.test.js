import { logPlay, usePlayLogStore } from '../../src/playback/playLog';
import { services } from '../../src/services/registry';
import { createTracks } from '../support/catalog';
import { recordRequests } from '../support/network';
import {
  listUploadedPlays,
  startPaidListener,
} from '../support/playbackScenario';

let track;
let session;

beforeAll(async () => {
  [track] = await createTracks([200]);
});

beforeEach(async () => {
  session = await startPaidListener();
});

afterEach(() => jest.useRealTimers());

function createPlay({ ageSec = 0, ...fields } = {}) {
  return {
    userId: session.user.id,
    trackId: track.id,
    startedAt: new Date(Date.now() - ageSec * 1000).toISOString(),
    secondsPlayed: 30,
    acknowledgedSeconds: 0,
    offline: false,
    timeZone: 'UTC',
    ...fields,
  };
}

const countUploads = paths => paths.filter(path => path === '/plays').length;

test('a backlog of 150 plays uploads in two batches', async () => {
  const plays = Array.from({ length: 150 }, (_, ageSec) =>
    createPlay({ ageSec: ageSec * 30 }),
  );
  const listRequests = recordRequests();

  usePlayLogStore.setState({ plays });

  expect(await listUploadedPlays(session)).toHaveLength(150);
  expect(countUploads(listRequests())).toBe(2);
});

test('a rejected play does not block the others', async () => {
  const expiredPlay = createPlay({ ageSec: 61 * 24 * 60 * 60 });

  usePlayLogStore.setState({ plays: [expiredPlay, createPlay()] });

  expect(await listUploadedPlays(session)).toHaveLength(1);
});

test('a play that grows during its upload is sent again', async () => {
  const play = createPlay();

  logPlay(play);
  logPlay({ ...play, secondsPlayed: 60 });

  expect(await listUploadedPlays(session)).toMatchObject([
    { secondsPlayed: 60 },
  ]);
});

test('the delay doubles after each failed upload', async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  services.network.fetch = async () => new Response(null, { status: 429 });
  const listRequests = recordRequests();
  const uploadCounts = [];

  logPlay(createPlay());
  for (let second = 1; second <= 7; second++) {
    await jest.advanceTimersByTimeAsync(1000);
    uploadCounts.push(countUploads(listRequests()));
  }

  expect(uploadCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
});
