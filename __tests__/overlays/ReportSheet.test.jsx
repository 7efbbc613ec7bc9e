import { act, screen, waitFor } from '@testing-library/react-native';
import { openOverlay } from '../../src/navigation/overlayStore';
import { waitUntilSubscribed } from '../support/account';
import { renderDetailScreen } from '../support/browse';
import { createModerator, fileReports } from '../support/moderation';
import { pressButton, renderApp, user } from '../support/renderApp';
import { fixtures } from '../support/runtime';
import { scene } from '../support/scene';

const SENT_TEXT = 'Report sent. A moderator will review it.';

async function createTrackTarget() {
  const { tracks } = await fixtures.createArtist();
  return { targetType: 'track', targetId: tracks[0].id };
}

async function renderReportSheet(target) {
  const services = await renderApp({
    session: await fixtures.createListener(),
  });
  await screen.findByRole('button', { name: 'Profile menu' });
  act(() => openOverlay('Report', target));
  return services;
}

function chooseReason(name) {
  return user.press(screen.getByRole('radio', { name }));
}

async function fetchQueuedReasons({ targetType, targetId }) {
  const moderator = await createModerator();
  const page = await fixtures.callApi(moderator, 'GET', '/moderation/queue');
  return page.results.find(
    ({ target }) => target.type === targetType && target.id === targetId,
  )?.reasons;
}

test('Report AI reaches the moderators with its reason and details', async () => {
  const target = await createTrackTarget();
  await renderReportSheet(target);
  await chooseReason('The vocals sound generated');
  await user.paste(screen.getByLabelText('Details (optional)'), ' No breaths ');

  await pressButton('Send report');

  expect(await screen.findByText(SENT_TEXT)).toBeOnTheScreen();
  expect(await fetchQueuedReasons(target)).toEqual([
    'The vocals sound generated: No breaths',
  ]);
});

test('a report needs a reason', async () => {
  await renderReportSheet(await createTrackTarget());

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('"Something else" needs details', async () => {
  await renderReportSheet(await createTrackTarget());
  await chooseReason('Something else');

  await pressButton('Send report');

  expect(
    await screen.findByText('Tell the moderators what is wrong.'),
  ).toBeOnTheScreen();
});

test('offline, the sheet stays open with the failure', async () => {
  const { network } = await renderReportSheet(await createTrackTarget());
  await chooseReason('The music sounds generated');
  act(() => network.setStatus({ isConnected: false }));

  await pressButton('Send report');

  expect(await screen.findByText(/We can't reach Portside/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { checked: true })).toBeOnTheScreen();
});

test('typed details return after the sheet was closed', async () => {
  const target = await createTrackTarget();
  await renderReportSheet(target);
  await user.paste(screen.getByLabelText('Details (optional)'), 'No breaths');
  await pressButton('Close');

  act(() => openOverlay('Report', target));

  expect(screen.getByDisplayValue('No breaths')).toBeOnTheScreen();
});

test('a post is reported from its menu', async () => {
  const post = await scene.createPost(await fixtures.createListener());
  await renderDetailScreen('TalkPost', {
    session: await fixtures.createListener(),
    params: { postId: post.id },
  });
  await pressButton(/^More for/);
  await pressButton('Report post');
  await chooseReason('Spam or a scam');

  await pressButton('Send report');

  await screen.findByText(SENT_TEXT);
  expect(
    await fetchQueuedReasons({ targetType: 'talkPost', targetId: post.id }),
  ).toEqual(['Spam or a scam']);
});

test('the fifth report takes the track off the open profile', async () => {
  const artist = await fixtures.createArtist({
    tracks: ['Genuine', 'Generated'].map(title => ({ title, durationSec: 60 })),
  });
  await fileReports({ targetType: 'track', targetId: artist.tracks[1].id }, 4);
  await renderDetailScreen('Artist', {
    session: await fixtures.createListener(),
    params: { artistId: artist.id },
  });
  await waitUntilSubscribed('catalog');
  await pressButton('More for Generated');
  await pressButton('Report AI');
  await chooseReason('The music sounds generated');

  await pressButton('Send report');

  await screen.findByRole('button', { name: 'More for Genuine' });
  await waitFor(() =>
    expect(screen.queryByText('Generated')).not.toBeOnTheScreen(),
  );
});
