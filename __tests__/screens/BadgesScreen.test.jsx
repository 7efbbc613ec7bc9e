import { act, screen, waitFor } from '@testing-library/react-native';
import { invalidateResources } from '../../src/api/queryClient';
import { openOverlay } from '../../src/navigation/overlayStore';
import { renderDetailScreen } from '../support/browse';
import { createTracks } from '../support/catalog';
import { renderApp, user } from '../support/renderApp';
import { fixtures } from '../support/runtime';

let track;

beforeAll(async () => {
  [track] = await createTracks([600]);
});

async function createListener({ secondsPlayed, hasSeenBadges } = {}) {
  const session = await fixtures.createListener({ tier: 'paid' });
  if (secondsPlayed) {
    await fixtures.uploadPlay(session, track, { secondsPlayed });
  }
  if (hasSeenBadges) {
    // The request awards the badges that the play has earned.
    await fixtures.callApi(session, 'GET', '/me/achievements');
    await fixtures.callApi(session, 'POST', '/me/badges/seen', {});
  }
  return session;
}

async function renderBadges(options) {
  const session = await createListener(options);
  await renderDetailScreen('Badges', { session });
  return session;
}

test('a new listener is told how to start a streak', async () => {
  await renderBadges();

  expect(
    await screen.findByText('10 minutes today starts a streak.'),
  ).toBeVisible();
});

test("the minutes missing from today's goal are shown", async () => {
  await renderBadges({ secondsPlayed: 360, hasSeenBadges: true });

  expect(
    await screen.findByText('4 more minutes today starts a streak.'),
  ).toBeVisible();
});

test('ten minutes of plays make a one-day streak', async () => {
  await renderBadges({ secondsPlayed: 600, hasSeenBadges: true });

  expect(await screen.findByRole('heading', { name: '1 day' })).toBeVisible();
});

test('the heat map has a text equivalent', async () => {
  await renderBadges({ secondsPlayed: 600, hasSeenBadges: true });

  expect(
    await screen.findByRole('img', {
      name: /10 min or more on 1 of the last \d+ days/,
    }),
  ).toBeVisible();
});

test('a challenge shows its progress', async () => {
  await renderBadges({ secondsPlayed: 600, hasSeenBadges: true });

  expect(
    await screen.findByLabelText(/^Listen for \d+ minutes: 10 of \d+$/),
  ).toBeVisible();
});

test('a locked badge says how to earn it', async () => {
  await renderBadges();

  await user.press(
    await screen.findByRole('button', { name: '7-day streak, locked' }),
  );

  expect(screen.getByText('Not earned yet')).toBeOnTheScreen();
  expect(screen.getByText(/7 days in a row/)).toBeOnTheScreen();
});

test('an earned badge shows its date', async () => {
  await renderBadges({ secondsPlayed: 30, hasSeenBadges: true });

  await user.press(
    await screen.findByRole('button', { name: 'First play, earned' }),
  );

  expect(screen.getByText(/^Earned \w+ \d+, \d{4}$/)).toBeOnTheScreen();
});

test('an unseen badge is presented and marked as seen', async () => {
  const session = await renderBadges({ secondsPlayed: 30 });

  expect(
    await screen.findByRole('heading', { name: 'First play' }),
  ).toBeOnTheScreen();
  await waitFor(async () => {
    const { badges } = await fixtures.callApi(
      session,
      'GET',
      '/me/achievements',
    );
    expect(badges[0]).toMatchObject({ id: 'firstPlay', isUnseen: false });
  });
});

test('an award waits until the open overlay is closed', async () => {
  const session = await renderBadges();
  act(() => openOverlay('OptionSheet', { title: 'Menu', options: [] }));

  await fixtures.uploadPlay(session, track, { secondsPlayed: 30 });
  await act(() => invalidateResources(['achievements']));
  await screen.findByText('1 of 10 earned', { includeHiddenElements: true });

  expect(screen.queryByRole('heading', { name: 'First play' })).toBeNull();
  await user.press(screen.getByRole('button', { name: 'Close' }));
  expect(
    await screen.findByRole('heading', { name: 'First play' }),
  ).toBeOnTheScreen();
});

test('Home offers an unseen badge until it has been viewed', async () => {
  await renderApp({ session: await createListener({ secondsPlayed: 30 }) });

  await user.press(
    await screen.findByRole('button', { name: 'New badge: First play' }),
  );
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(screen.getByRole('button', { name: /^Streak:/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^New badge/ })).toBeNull();
});
