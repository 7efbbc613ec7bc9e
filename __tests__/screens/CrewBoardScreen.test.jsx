import { screen } from '@testing-library/react-native';
import { getInstantAfterHours } from '../../dev/createSceneFixtures';
import { renderWithoutPurchaseLinks } from '../support/account';
import { pressButton } from '../support/renderApp';
import { fixtures } from '../support/runtime';
import { renderLink, scene, sendMessage } from '../support/scene';

const LOCKED_TITLE = 'For Crew members only';

async function createMemberCrew() {
  const session = await fixtures.createListener({ tier: 'paid' });
  const { artist, board } = await scene.createCrew({ member: session });
  const artistSession = await scene.signInAsArtist(artist);
  return { session, artist, artistSession, board };
}

test('acceptance 11: the top listener opens the Crew Board after the weekly job', async () => {
  const session = await fixtures.createListener({ tier: 'paid' });
  const { artist, board } = await scene.createCrew();
  const artistSession = await scene.signInAsArtist(artist);
  await scene.postMessage(artistSession, board, 'Welcome aboard.');
  await fixtures.uploadPlay(session, artist.tracks[0]);
  await fixtures.postFixture('top-listeners', { artistId: artist.id });
  await fixtures.callApi(session, 'POST', '/me/badges/seen', {});

  await renderLink(`crews/${artist.id}`, { session });

  expect(await screen.findByText('Welcome aboard.')).toBeVisible();
});

test('a non-member sees the locked state with the price', async () => {
  const { artist } = await scene.createCrew();
  const session = await fixtures.createListener();

  await renderLink(`crews/${artist.id}`, { session });

  expect(await screen.findByText(LOCKED_TITLE)).toBeVisible();
  expect(await screen.findByText(/\$4 a month/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Manage on web' })).toBeVisible();
});

test('without purchase links, the Crew card has no price and no web link', async () => {
  const { artist } = await scene.createCrew();

  await renderWithoutPurchaseLinks('CrewBoard', { artistId: artist.id });

  expect(await screen.findByText('The Crew')).toBeVisible();
  expect(screen.queryByText(/a month|Manage on web/)).toBeNull();
});

test('joining on the web unlocks an open board', async () => {
  const { artist } = await scene.createCrew();
  const session = await fixtures.createListener();
  await renderLink(`crews/${artist.id}`, { session });
  await screen.findByText(LOCKED_TITLE);

  await fixtures.postFixture('crews', {
    artistId: artist.id,
    memberEmail: session.user.email,
  });

  expect(await screen.findByLabelText('Start a thread')).toBeVisible();
});

test('an open board locks when the membership ends', async () => {
  const { session, artist, artistSession, board } = await createMemberCrew();
  await scene.postMessage(artistSession, board, 'Members only');
  await renderLink(`crews/${artist.id}`, { session });
  await screen.findByText('Members only');

  await fixtures.postFixture('crew-lapses', { artistId: artist.id });

  expect(await screen.findByText(LOCKED_TITLE)).toBeVisible();
  expect(screen.queryByText('Members only')).toBeNull();
});

test('an open thread locks when the membership ends', async () => {
  const { session, artist, artistSession, board } = await createMemberCrew();
  const thread = await scene.postMessage(artistSession, board, 'Members only');
  await renderLink(`crews/${artist.id}/threads/${thread.id}`, { session });
  await screen.findByText('Members only');

  await fixtures.postFixture('crew-lapses', { artistId: artist.id });

  expect(await screen.findByText(LOCKED_TITLE)).toBeVisible();
});

test('an early track plays from the board with its controls', async () => {
  const { session, artist } = await createMemberCrew();
  await fixtures.postFixture('track-access', {
    trackId: artist.tracks[0].id,
    earlyCrewUntil: getInstantAfterHours(72),
  });

  await renderLink(`crews/${artist.id}`, { session });

  await pressButton(/Out to everyone/);

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
});

test('a reply by someone else updates the count on the board live', async () => {
  const { session, artist, artistSession, board } = await createMemberCrew();
  const thread = await scene.postMessage(artistSession, board, 'Which tuning?');
  await renderLink(`crews/${artist.id}`, { session });
  await screen.findByText('Which tuning?');

  const discussion = { ...board, threadId: thread.id };
  await scene.postMessage(artistSession, discussion, 'Open D.');

  expect(
    await screen.findByRole('button', { name: 'Which tuning?, 1 reply' }),
  ).toBeVisible();
  expect(screen.queryByText('Open D.')).toBeNull();
});

test('a member starts a thread and replies in it', async () => {
  const { session, artist } = await createMemberCrew();
  await renderLink(`crews/${artist.id}`, { session });
  await sendMessage('Start a thread', 'Which tuning?');
  await screen.findByRole('button', { name: "More for Robin's message" });
  await pressButton('Which tuning?, 0 replies');

  await sendMessage('Write a reply', 'Found it.');

  expect(await screen.findByRole('heading', { name: '1 reply' })).toBeVisible();
  expect(screen.getByText('Found it.')).toBeVisible();
});

test("the board's banner opens the artist's profile", async () => {
  const { session, artist } = await createMemberCrew();
  await renderLink(`crews/${artist.id}`, { session });

  await pressButton(/^You're in the Crew: /);

  expect(await screen.findByText('Certified human-made')).toBeVisible();
});

test('an artist sees the board as their own', async () => {
  const { artist, artistSession } = await createMemberCrew();

  await renderLink(`crews/${artist.id}`, { session: artistSession });

  expect(await screen.findByText('Your Crew')).toBeVisible();
});
