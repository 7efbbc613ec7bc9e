import { Share } from 'react-native';
import { navigationRef } from '../../src/navigation/actions';
import { act, screen } from '@testing-library/react-native';
import { openOverlay } from '../../src/navigation/overlayStore';
import { services } from '../../src/services/registry';
import { createTracks } from '../support/catalog';
import { waitForCommands } from '../support/playbackScenario';
import { pressButton } from '../support/renderApp';
import { listQueueTitles, renderPlayingApp } from '../support/renderPlayer';

let tracks;

beforeAll(async () => {
  tracks = await createTracks([100, 100, 100]);
});

/** Opens the menu of Track 3 while Track 1 and Track 2 are queued. */
async function renderTrackMenu(props) {
  await renderPlayingApp(tracks.slice(0, 2));
  act(() => openOverlay('TrackMenu', { track: tracks[2], ...props }));
}

test.each([
  ['Play next', ['Track 1', 'Track 3', 'Track 2']],
  ['Add to queue', ['Track 1', 'Track 2', 'Track 3']],
])('%s queues the track', async (buttonName, expectedTitles) => {
  await renderTrackMenu();

  await pressButton(buttonName);
  await waitForCommands();

  expect(listQueueTitles()).toEqual(expectedTitles);
});

test('a Crew-only track cannot be queued', async () => {
  const earlyCrewUntil = new Date(Date.now() + 60 * 60 * 1000).toISOString();

  await renderTrackMenu({ track: { ...tracks[2], earlyCrewUntil } });

  expect(screen.getByText(/^Early for Crew until/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Play next' })).toBeNull();
});

test("Go to album opens the track's album", async () => {
  await renderTrackMenu();

  await pressButton('Go to album');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Album',
    params: { albumId: tracks[2].album.id },
  });
});

test("Share offers the album's public page", async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderTrackMenu();

  await pressButton('Share');

  expect(shareSpy).toHaveBeenCalledWith({
    message: 'Track 3 by Salt Choir',
    url: `${services.serverUrl}/albums/${tracks[2].album.id}`,
  });
});

test("a list's own option runs and closes the menu", async () => {
  const onPress = jest.fn();
  await renderTrackMenu({ extraOptions: [{ title: 'Remove', onPress }] });

  await pressButton('Remove');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
