import { fireEvent, screen } from '@testing-library/react-native';
import { services } from '../../src/services/registry';
import { createTracks } from '../support/catalog';
import { waitUntilAudible } from '../support/playback';
import {
  waitForCommands,
  waitUntilPreloaded,
} from '../support/playbackScenario';
import { pressButton, user } from '../support/renderApp';
import { listQueueTitles, renderPlayer } from '../support/renderPlayer';

let tracks;

beforeAll(async () => {
  tracks = await createTracks([100, 100, 100, 100]);
});

async function renderQueue(queuedTracks = tracks) {
  await renderPlayer(queuedTracks);
  await pressButton('Queue');
}

test('the queue counts the upcoming tracks', async () => {
  await renderQueue();

  expect(screen.getByText('Up next · 3 tracks · 5 min')).toBeVisible();
});

test('tapping an upcoming track plays it', async () => {
  await renderQueue();

  await user.press(screen.getByText('Track 3'));
  await waitForCommands();
  await waitUntilAudible();

  expect(services.audioPlayer.player.activeItem.title).toBe('Track 3');
});

test("a screen reader's move action changes the track that plays next", async () => {
  await renderQueue();

  fireEvent(
    screen.getByRole('button', { name: 'Reorder Track 4, 3 of 3' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'moveToTop' } },
  );
  await waitUntilPreloaded('Track 4');

  expect(listQueueTitles()).toEqual([
    'Track 1',
    'Track 4',
    'Track 2',
    'Track 3',
  ]);
});

test('the first upcoming track offers no upward move', async () => {
  await renderQueue();

  const handle = screen.getByRole('button', { name: /^Reorder Track 2/ });

  expect(handle.props.accessibilityActions.map(({ label }) => label)).toEqual([
    'Move down',
    'Move to bottom',
  ]);
});

test('a removed track leaves the queue', async () => {
  await renderQueue();

  await pressButton('Remove Track 3 from queue');
  await waitForCommands();

  expect(listQueueTitles()).toEqual(['Track 1', 'Track 2', 'Track 4']);
});

test.each(['Remove Track 3 from queue', 'Clear upcoming tracks'])(
  'undo after "%s" restores the order',
  async buttonName => {
    await renderQueue();
    await pressButton(buttonName);

    await pressButton('Undo');
    await waitForCommands();

    expect(listQueueTitles()).toEqual(tracks.map(track => track.title));
  },
);

test('clearing the upcoming tracks keeps the music playing', async () => {
  await renderQueue();

  await pressButton('Clear upcoming tracks');

  expect(await screen.findByText('Nothing up next')).toBeVisible();
  expect(services.audioPlayer.isAudible()).toBe(true);
});

test('a queue of 1,000 tracks mounts under 40 rows', async () => {
  await renderQueue(Array(1000).fill(tracks[0]));

  const handles = screen.getAllByRole('button', { name: /^Reorder/ });

  expect(handles.length).toBeLessThan(40);
});
