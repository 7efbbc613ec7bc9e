import { screen, waitFor } from '@testing-library/react-native';
import { selectCurrentTrack, useQueueStore } from '../../src/playback/stores';
import { renderDetailScreen } from '../support/browse';
import { waitUntilAudible } from '../support/playback';
import { pressButton, user } from '../support/renderApp';
import { fixtures } from '../support/runtime';

async function renderAlbum() {
  const artist = await fixtures.createArtist({
    name: 'Fern Valley',
    tracks: [
      { title: 'Opener', durationSec: 60 },
      { title: 'Closer', durationSec: 120 },
    ],
  });
  await renderDetailScreen('Album', {
    session: await fixtures.createListener({ tier: 'paid' }),
    params: { albumId: artist.tracks[0].albumId },
  });
}

test('the header totals the tracks and their duration', async () => {
  await renderAlbum();

  expect(await screen.findByText('Album · 2 tracks · 3 min')).toBeVisible();
});

test('a pressed track starts with the whole album queued', async () => {
  await renderAlbum();

  await user.press(await screen.findByText('Closer'));

  await waitUntilAudible();
  const queue = useQueueStore.getState();
  expect(selectCurrentTrack(queue).title).toBe('Closer');
  expect(queue.entries.map(({ track }) => track.title)).toEqual([
    'Opener',
    'Closer',
  ]);
});

test("the artist's name opens their profile", async () => {
  await renderAlbum();

  await user.press(
    await screen.findByRole('button', { name: 'Artist: Fern Valley' }),
  );

  expect(await screen.findByRole('heading', { name: 'About' })).toBeVisible();
});

test('only the current track has the "Now playing" mark', async () => {
  await renderAlbum();

  await user.press(await screen.findByText('Closer'));

  expect(await screen.findAllByLabelText('Now playing')).toHaveLength(1);
});

test('the menu adds the whole album to the queue', async () => {
  await renderAlbum();
  await pressButton('Album options');

  await pressButton('Add to queue');

  await waitFor(() => expect(useQueueStore.getState().entries).toHaveLength(2));
});

test('the menu adds the whole album to a new playlist', async () => {
  await renderAlbum();
  await pressButton('Album options');
  await pressButton('Add to playlist');
  await pressButton('New playlist');

  await user.paste(screen.getByLabelText('Playlist name'), 'Walks');
  await pressButton('Create playlist');

  await user.press(await screen.findByText('View'));
  expect(await screen.findByText('Playlist · 2 tracks · 3 min')).toBeVisible();
});
