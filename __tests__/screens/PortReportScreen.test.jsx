import { screen } from '@testing-library/react-native';
import { formatWeek } from '../../src/components/report/formatWeek';
import { findPortId, renderDetailScreen } from '../support/browse';
import { pressButton, user } from '../support/renderApp';
import { fixtures } from '../support/runtime';

async function createScene(city) {
  const portId = await findPortId(city);
  const { tracks } = await fixtures.createArtist({
    name: 'Chart Topper',
    portId,
    tracks: [
      { title: 'Short', durationSec: 60 },
      { title: 'Long', durationSec: 180 },
    ],
  });
  const createListener = displayName =>
    fixtures.createListener({ portId, displayName, tier: 'paid' });
  return {
    portId,
    shortTrack: tracks[0],
    longTrack: tracks[1],
    createListener,
    session: await createListener('Robin'),
  };
}

async function renderLeaderboard(session) {
  await renderDetailScreen('PortReport', { session });
  await user.press(await screen.findByRole('tab', { name: 'Leaderboard' }));
}

test("the summary shows the week's top artist", async () => {
  const { session, longTrack } = await createScene('Porto');
  await fixtures.uploadPlay(session, longTrack);

  await renderDetailScreen('PortReport', { session });

  expect(await screen.findByText('3 min played · Local')).toBeVisible();
  expect(screen.getByText('Chart Topper')).toBeVisible();
});

test("the summary lists the week's posts", async () => {
  const { session } = await createScene('Genoa');
  await fixtures.callApi(session, 'POST', '/talk/posts', {
    title: 'Drummer needed',
    body: 'Six dates in April.',
    tags: ['musicians'],
  });

  await renderDetailScreen('PortReport', { session });

  expect(await screen.findByText('Drummer needed')).toBeVisible();
});

test("the leaderboard ranks listeners by minutes and marks the viewer's row", async () => {
  const scene = await createScene('Valparaíso');
  await fixtures.uploadPlay(scene.session, scene.shortTrack);
  await fixtures.uploadPlay(
    await scene.createListener('Ines'),
    scene.longTrack,
  );

  await renderLeaderboard(scene.session);

  expect(await screen.findByLabelText('No. 1, Ines, 3 min')).toBeVisible();
  expect(screen.getByLabelText('No. 2, Robin (you), 1 min')).toBeVisible();
  expect(screen.getByText('No. 2')).toBeVisible();
});

test('a blocked listener leaves the leaderboard', async () => {
  const scene = await createScene('Mombasa');
  await fixtures.uploadPlay(
    await scene.createListener('Ines'),
    scene.longTrack,
  );
  await renderLeaderboard(scene.session);
  await user.press(await screen.findByRole('button', { name: /Ines/ }));

  await user.press(screen.getByRole('button', { name: 'Block Ines' }));
  await user.press(screen.getByRole('button', { name: 'Block' }));

  expect(await screen.findByText('Nobody on the board')).toBeVisible();
});

test('a name on the leaderboard can be reported', async () => {
  const scene = await createScene('Maribor');
  await fixtures.uploadPlay(
    await scene.createListener('Ines'),
    scene.longTrack,
  );
  await renderLeaderboard(scene.session);
  await pressButton(/Ines/);
  await pressButton('Report name');
  await user.press(
    await screen.findByRole('radio', { name: 'Spam or advertising' }),
  );

  await pressButton('Send report');

  expect(await screen.findByText(/^Report sent/)).toBeOnTheScreen();
});

test('a listener who left leaderboards is told why they have no rank', async () => {
  const { session, shortTrack } = await createScene('Durban');
  await fixtures.uploadPlay(session, shortTrack);
  const me = await fixtures.callApi(session, 'PATCH', '/me', {
    isOnLeaderboards: false,
  });

  await renderLeaderboard({ ...session, user: me });

  expect(await screen.findByText(/hidden from leaderboards/)).toBeVisible();
});

test("the previous week shows that week's plays", async () => {
  const { session, portId, shortTrack } = await createScene('Busan');
  const report = await fixtures.callApi(
    session,
    'GET',
    `/ports/${portId}/report`,
  );
  await fixtures.uploadPlay(session, shortTrack, {
    startedAt: new Date(Date.parse(report.startsAt) - 3600 * 1000),
  });
  await renderDetailScreen('PortReport', { session });
  await screen.findByText('No plays yet this week');

  await user.press(screen.getByRole('button', { name: 'Previous week' }));

  expect(await screen.findByText('1 min played · Local')).toBeVisible();
});

test('the current week has no next week', async () => {
  const { session } = await createScene('Halifax');

  await renderDetailScreen('PortReport', { session });

  await screen.findByText('No plays yet this week');
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test.each([
  ['2027-01-04', 'Jan 4 to 10'],
  ['2026-12-28', 'Dec 28 to Jan 3'],
])('the week of %s is written as "%s"', (weekStart, expectedText) => {
  expect(formatWeek(weekStart)).toBe(expectedText);
});
