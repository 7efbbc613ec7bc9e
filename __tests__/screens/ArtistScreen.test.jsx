import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { Share } from 'react-native';
import { PORTLAND_PORT_ID } from '../../dev/createFixtureClient';
import { invalidateResources } from '../../src/api/queryClient';
import { useQueueStore } from '../../src/playback/stores';
import { renderDetailScreen } from '../support/browse';
import { createPendingReply, interceptRequests } from '../support/network';
import { waitUntilAudible } from '../support/playback';
import { user } from '../support/renderApp';
import { fixtures } from '../support/runtime';

function createTracks(trackCount) {
  return Array.from({ length: trackCount }, (_, index) => ({
    title: `Song ${index + 1}`,
    durationSec: 60,
  }));
}

async function renderArtist(artist, session) {
  return renderDetailScreen('Artist', {
    session: session ?? (await fixtures.createListener({ tier: 'paid' })),
    params: { artistId: artist.id },
  });
}

test('the profile shows the certification and the home port', async () => {
  await renderArtist(await fixtures.createArtist());

  expect(await screen.findByText('Certified human-made')).toBeVisible();
  expect(screen.getByText('Portland, Oregon')).toBeVisible();
});

test('Play also queues the tracks beyond the first page', async () => {
  await renderArtist(await fixtures.createArtist({ tracks: createTracks(35) }));

  await user.press(await screen.findByRole('button', { name: 'Play' }));

  await waitUntilAudible();
  await waitFor(() =>
    expect(useQueueStore.getState().entries).toHaveLength(35),
  );
});

test('"See all" lists every track', async () => {
  await renderArtist(await fixtures.createArtist({ tracks: createTracks(6) }));

  await user.press(
    await screen.findByRole('button', { name: 'See all: Tracks' }),
  );

  expect(await screen.findByText('Song 6')).toBeVisible();
});

test('an artist without tracks has no play button', async () => {
  await renderArtist(await fixtures.createArtist({ tracks: [] }));

  expect(await screen.findByText('No tracks yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

test('the heavier of two listeners is in the top 50%', async () => {
  const artist = await fixtures.createArtist({
    tracks: [
      { title: 'Short', durationSec: 60 },
      { title: 'Long', durationSec: 120 },
    ],
  });
  const session = await fixtures.createListener({ tier: 'paid' });
  const otherSession = await fixtures.createListener({ tier: 'paid' });
  await fixtures.uploadPlay(otherSession, artist.tracks[0]);
  await fixtures.uploadPlay(session, artist.tracks[1]);

  await renderArtist(artist, session);

  expect(await screen.findByText("You're in the top 50%")).toBeVisible();
});

test('the profile lists upcoming shows', async () => {
  const artist = await fixtures.createArtist();
  await fixtures.postFixture('shows', {
    artistId: artist.id,
    portId: PORTLAND_PORT_ID,
    venueName: 'The Net Loft',
    startsAt: addDays(new Date(), 40).toISOString(),
  });

  await renderArtist(artist);

  expect(await screen.findByText(/The Net Loft/)).toBeVisible();
});

test('an artist with a Crew offers "Manage on web"', async () => {
  const artist = await fixtures.createArtist();
  await fixtures.postFixture('crews', { artistId: artist.id });

  await renderArtist(artist);

  expect(
    await screen.findByRole('button', { name: /Manage on web/ }),
  ).toBeVisible();
});

test("Share offers the artist's public page", async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
  const artist = await fixtures.createArtist({ name: 'Salt Choir' });
  const { serverUrl } = await renderArtist(artist);

  await user.press(await screen.findByRole('button', { name: 'Share' }));

  expect(shareSpy).toHaveBeenCalledWith({
    message: 'Salt Choir',
    url: `${serverUrl}/artists/${artist.id}`,
  });
});

test('an unknown artist is shown as unavailable', async () => {
  await renderArtist({ id: '99999999' });

  expect(await screen.findByText('No longer available')).toBeVisible();
});

test('an unavailable artist offers the way to Home', async () => {
  await renderArtist({ id: '99999999' });

  await user.press(await screen.findByRole('button', { name: 'Go to Home' }));

  expect(await screen.findByText(/^Good /)).toBeVisible();
});

test('a background refetch does not swallow a press on "Go to Home"', async () => {
  const services = await renderArtist({ id: '99999999' });
  const button = await screen.findByRole('button', { name: 'Go to Home' });
  interceptRequests(services, '/artists/99999999', createPendingReply);

  const press = user.press(button);
  invalidateResources(['artists']);
  await press;

  expect(await screen.findByText(/^Good /)).toBeVisible();
});

test('the flag opens the reasons to report a profile', async () => {
  await renderArtist(await fixtures.createArtist());

  await user.press(
    await screen.findByRole('button', { name: 'Report profile' }),
  );

  expect(
    await screen.findByText('Pretends to be another artist'),
  ).toBeOnTheScreen();
});
