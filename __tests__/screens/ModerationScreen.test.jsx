import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { openScreen } from '../../src/navigation/actions';
import { playTracks } from '../../src/playback/controller';
import { listUnsentPlays } from '../../src/playback/playLog';
import { fetchMe } from '../support/account';
import { renderDetailScreen } from '../support/browse';
import { createTitledTracks } from '../support/catalog';
import {
  createModerator,
  fileReports,
  recordDecision,
} from '../support/moderation';
import { transformReplies } from '../support/network';
import { waitUntilAudible } from '../support/playback';
import { pressButton, renderApp, user } from '../support/renderApp';
import { createTestServices, fixtures } from '../support/runtime';
import { scene } from '../support/scene';

/** Exposes its props, and the position of the last seek as seekPositionSec. */
function InertVideoPlayer({ ref, ...props }) {
  const [seekPositionSec, seek] = useState(null);
  useImperativeHandle(ref, () => ({ seek }));
  return (
    <View aria-label="Video" seekPositionSec={seekPositionSec} {...props} />
  );
}

/** Tests share one database, so each list is narrowed to the target with targetId. */
async function renderModeration({ targetType, targetId }, moderator) {
  const session = moderator ?? (await createModerator());
  const services = createTestServices({ VideoPlayer: InertVideoPlayer });
  const narrowPage = page =>
    page.results
      ? {
          next: null,
          results: page.results.filter(
            ({ target }) =>
              target?.type === targetType && target.id === targetId,
          ),
        }
      : page;
  for (const listName of ['queue', 'restrictions', 'decisions']) {
    transformReplies(services, `/moderation/${listName}`, narrowPage);
  }
  await renderApp({ session, services });
  await screen.findByRole('button', { name: 'Profile menu' });
  act(() => openScreen('Moderation'));
  return { session, services };
}

async function createReportedTrack(reportCount) {
  const artist = await fixtures.createArtist({ name: 'Halcyon' });
  const target = { targetType: 'track', targetId: artist.tracks[0].id };
  await fileReports(target, reportCount);
  return { artist, target };
}

async function createReportedPost(author) {
  const post = await scene.createPost(author);
  const target = { targetType: 'talkPost', targetId: post.id };
  await fileReports(target);
  return target;
}

async function submitDecision(label, reason) {
  await pressButton(label);
  if (reason) {
    await user.paste(screen.getByLabelText(/^Reason/), reason);
  }
  await pressButton(label);
}

function openSection(name) {
  return user.press(screen.getByRole('tab', { name }));
}

function fetchTrack(session, { targetId }) {
  return fixtures.callApi(session, 'GET', `/tracks/${targetId}`);
}

test('reports are grouped by target, with their count and reasons', async () => {
  const { target } = await createReportedTrack(5);

  await renderModeration(target);

  expect(await screen.findByText('5 reports')).toBeVisible();
  expect(screen.getByText('Sounds wrong (5)')).toBeVisible();
  expect(screen.getByText('Track · Hidden')).toBeVisible();
});

test('a dismissal restores an automatically hidden track', async () => {
  const { target } = await createReportedTrack(5);
  const { session } = await renderModeration(target);

  await submitDecision('Dismiss');

  expect(await screen.findByText('No open reports')).toBeVisible();
  expect((await fetchTrack(session, target)).id).toBe(target.targetId);
});

test('checking an empty queue again says that nothing is new', async () => {
  await renderModeration((await createReportedTrack(0)).target);

  await pressButton('Check again');

  expect(await screen.findByText('Nothing new.')).toBeOnTheScreen();
});

test('hiding a track needs a reason', async () => {
  await renderModeration((await createReportedTrack(1)).target);

  await submitDecision('Hide track');

  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
});

test.each([
  ['Hide track', 'Track hidden'],
  ['Suspend artist', 'Artist suspended'],
])('"%s" is logged with its moderator and reason', async (label, outcome) => {
  await renderModeration((await createReportedTrack(1)).target);
  await submitDecision(label, 'Generated vocals.');
  await screen.findByText('No open reports');

  await openSection('Log');

  expect(await screen.findByText(outcome)).toBeVisible();
  expect(screen.getByText('Generated vocals.')).toBeVisible();
  expect(screen.getByText(/^By Mo · 1 report · Case \d+$/)).toBeVisible();
});

test.each([
  ['Remove post', false],
  ['Ban author', true],
])('"%s" sets isPostingBanned to %s', async (label, isPostingBanned) => {
  const author = await fixtures.createListener();
  await renderModeration(await createReportedPost(author));

  await submitDecision(label, 'Spam.');

  await screen.findByText('No open reports');
  expect(await fetchMe(author)).toMatchObject({ isPostingBanned });
});

test('removing a reported name erases it', async () => {
  const author = await fixtures.createListener();
  const target = { targetType: 'displayName', targetId: author.user.id };
  await fileReports(target);
  await renderModeration(target);

  await submitDecision('Remove name', 'Advertising.');

  await screen.findByText('No open reports');
  expect((await fetchMe(author)).displayName).toBe('');
});

test('a hidden track can be unhidden', async () => {
  const { target } = await createReportedTrack(0);
  await recordDecision({ ...target, action: 'hide' });
  const { session } = await renderModeration(target);
  await openSection('Restricted');

  await submitDecision('Unhide track');

  expect(await screen.findByText('No hidden tracks')).toBeVisible();
  expect((await fetchTrack(session, target)).id).toBe(target.targetId);
});

test('a suspended artist can be reinstated', async () => {
  const { id } = await fixtures.createArtist();
  const target = { targetType: 'artist', targetId: id };
  await recordDecision({ ...target, action: 'suspend' });
  await renderModeration(target);
  await openSection('Restricted');
  await pressButton('Artists');

  await submitDecision('Reinstate artist');

  expect(await screen.findByText('No suspended artists')).toBeVisible();
});

test('a ban can be lifted', async () => {
  const author = await fixtures.createListener();
  const target = { targetType: 'user', targetId: author.user.id };
  await recordDecision({ ...target, action: 'ban' });
  await renderModeration(target);
  await openSection('Restricted');
  await pressButton('Users');

  await submitDecision('Lift ban');

  await screen.findByText('No banned users');
  expect((await fetchMe(author)).isPostingBanned).toBe(false);
});

test('a moderator cannot decide on their own post', async () => {
  const moderator = await createModerator();

  await renderModeration(await createReportedPost(moderator), moderator);

  expect(await screen.findByText(/another moderator has to/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
});

test('a report that another moderator closed first says so', async () => {
  const { target } = await createReportedTrack(1);
  await renderModeration(target);
  await pressButton('Dismiss');
  await recordDecision({ ...target, action: 'dismiss' });

  await pressButton('Dismiss');

  expect(await screen.findByText(/may have just reviewed/)).toBeOnTheScreen();
});

test('a hidden track plays for review and credits no play', async () => {
  const { target } = await createReportedTrack(5);
  const { session } = await renderModeration(target);
  await pressButton('Play Test Track for review');
  const { url, onDurationChange, onProgress } = (
    await screen.findByLabelText('Video')
  ).props;
  act(() => onDurationChange(60));

  act(() => onProgress(45));

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '0:45 of 1:00',
  });
  expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
  expect(listUnsentPlays(session.user.id)).toEqual([]);
  expect(
    await fixtures.callApi(session, 'GET', '/me/recent-tracks'),
  ).toMatchObject({ results: [] });
});

test('a review can seek', async () => {
  const { target } = await createReportedTrack(1);
  await renderModeration(target);
  await pressButton('Play Test Track for review');
  const video = await screen.findByLabelText('Video');
  act(() => video.props.onDurationChange(60));

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(video).toHaveProp('seekPositionSec', 10);
});

test('a name that changed after its report shows as it was reported', async () => {
  const owner = await fixtures.createListener({ displayName: 'Cheap Tickets' });
  const target = { targetType: 'displayName', targetId: owner.user.id };
  await fileReports(target);
  await fixtures.callApi(owner, 'PATCH', '/me', { displayName: 'Sam' });

  await renderModeration(target);

  expect(
    await screen.findByText(/Renamed from “Cheap Tickets”/),
  ).toBeOnTheScreen();
});

test('a review pauses the music', async () => {
  const { target } = await createReportedTrack(1);
  const moderator = await createModerator({ tier: 'paid' });
  const { services } = await renderModeration(target, moderator);
  const tracks = await createTitledTracks(moderator, ['One']);
  await act(() => playTracks({ tracks, sourceName: 'Test' }));
  await waitUntilAudible();

  await pressButton('Play Test Track for review');

  expect((await screen.findByLabelText('Video')).props.isPaused).toBe(false);
  expect(services.audioPlayer.isAudible()).toBe(false);
});

test('a listener who reaches the screen is refused', async () => {
  const session = await fixtures.createListener();

  await renderDetailScreen('Moderation', { session });

  expect(await screen.findByText('Only moderators can do this.')).toBeVisible();
});
