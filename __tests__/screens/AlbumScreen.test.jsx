import { screen } from '@testing-library/react-native';
import { selectCurrentTrack, useQueueStore } from '../../src/playback/stores';
import { renderDetailScreen } from '../support/browse';
import { waitUntilAudible } from '../support/playback';
import { user } from '../support/renderApp';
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
