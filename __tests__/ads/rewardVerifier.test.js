import { act, screen } from '@testing-library/react-native';
import { savePendingReward } from '../../src/ads/rewardStore';
import { watchAd } from '../../src/ads/watchAd';
import { meQuery } from '../../src/api/me';
import { queryClient } from '../../src/api/queryClient';
import { signOut, startSession } from '../../src/session/authentication';
import { fetchMe } from '../support/account';
import {
  createSponsoredPort,
  openAdGate,
  pressWatchVideo,
  renderFreeListener,
} from '../support/ads';
import { createPendingReply, interceptRequests } from '../support/network';
import { restartApp, waitUntil } from '../support/playbackScenario';
import { fixtures, startApp } from '../support/runtime';

let portId;

beforeAll(async () => {
  portId = await createSponsoredPort('Nuuk');
});

function rejectRequest() {
  return Promise.reject(new TypeError('Network request failed'));
}

/** Completes an ad whose verify request never reaches the server. Resolves to the session. */
async function watchAdWithoutVerification() {
  const session = await fixtures.createListener({ portId });
  const services = await startApp({ session });
  const stopInterception = interceptRequests(
    services,
    '/ads/verify',
    rejectRequest,
  );
  await watchAd();
  stopInterception();
  return session;
}

function waitForMinutesLeft(expectedMinutes) {
  return waitUntil(() =>
    expect(queryClient.getQueryData(meQuery.queryKey).adMinutesLeft).toBe(
      expectedMinutes,
    ),
  );
}

test('a lost verify reply is retried, and the reward is granted once', async () => {
  const { session, services } = await renderFreeListener({ portId });
  const stopInterception = interceptRequests(
    services,
    '/ads/verify',
    async sendRequest => {
      const response = await sendRequest();
      if (!response.ok) {
        return response;
      }
      stopInterception();
      return rejectRequest();
    },
  );
  openAdGate();

  await pressWatchVideo();

  expect(await screen.findByText(/30 minutes added/)).toBeOnTheScreen();
  expect((await fetchMe(session)).adMinutesLeft).toBe(30);
});

test('the gate offers no second video while a reward is unverified', async () => {
  const { services } = await renderFreeListener({ portId });
  interceptRequests(services, '/ads/verify', createPendingReply);
  openAdGate();

  await pressWatchVideo();

  expect(await screen.findByText('Thanks for watching')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Watch video' })).toBeNull();
});

test('an unverified reward is granted after a restart', async () => {
  const session = await watchAdWithoutVerification();

  await restartApp();

  await waitForMinutesLeft(30);
  expect((await fetchMe(session)).adMinutesLeft).toBe(30);
});

test("an unverified reward is granted at its owner's next sign-in", async () => {
  const { user } = await watchAdWithoutVerification();
  await signOut();
  const session = await fixtures.postFixture('session', { email: user.email });

  await startSession(session);

  await waitForMinutesLeft(30);
  expect((await fetchMe(session)).adMinutesLeft).toBe(30);
});

test('a networkTxnId that the server does not know is dropped with a message', async () => {
  const { session } = await renderFreeListener({ portId });
  openAdGate();

  act(() =>
    savePendingReward({ userId: session.user.id, networkTxnId: 'unknown' }),
  );

  expect(
    await screen.findByText(/could not confirm that ad/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Watch video' })).toBeOnTheScreen();
});
