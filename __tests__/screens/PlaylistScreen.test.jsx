import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openOverlay } from '../../src/navigation/overlayStore';
import { createTitledTracks } from '../support/catalog';
import { listTitles, renderLibrary } from '../support/library';
import { interceptRequests } from '../support/network';
import { pressButton, user } from '../support/renderApp';
import { fixtures } from '../support/runtime';

const TITLES = ['No. 1', 'No. 2', 'No. 3'];
const TITLE_PATTERN = /^No\. \d$/;

/** Opens "Commute", which holds the first three of four tracks. */
async function renderPlaylist() {
  const session = await fixtures.createListener();
  const tracks = await createTitledTracks(session, [...TITLES, 'No. 4']);
  const { id } = await fixtures.callApi(session, 'POST', '/library/playlists', {
    name: 'Commute',
  });
  const callPlaylistApi = (method, subpath = '') =>
    fixtures.callApi(session, method, `/library/playlists/${id}${subpath}`);
  for (const track of tracks.slice(0, 3)) {
    await callPlaylistApi('PUT', `/tracks/${track.id}`);
  }
  const services = await renderLibrary('playlists', { session });
  await user.press(await screen.findByText('Commute'));
  await screen.findByText('No. 1');
  return { services, tracks, callPlaylistApi };
}

function waitForTitles(callPlaylistApi, expectedTitles) {
  return waitFor(async () => {
    const { tracks } = await callPlaylistApi('GET');
    expect(tracks.map(track => track.title)).toEqual(expectedTitles);
    expect(listTitles(TITLE_PATTERN)).toEqual(expectedTitles);
  });
}

function runMoveAction(title, actionName) {
  fireEvent(
    screen.getByRole('button', { name: new RegExp(`^Reorder ${title}`) }),
    'accessibilityAction',
    { nativeEvent: { actionName } },
  );
}

async function submitName(name) {
  const field = await screen.findByLabelText('Playlist name');
  await user.clear(field);
  await user.type(field, name, { submitEditing: true });
}

test('a new playlist opens, empty', async () => {
  const session = await fixtures.createListener();
  await renderLibrary('playlists', { session });

  await pressButton('New playlist');
  await submitName('Night drive');

  expect(await screen.findByText('No tracks yet')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Night drive' })).toBeVisible();
});

test('a blank name is refused beside the field', async () => {
  const session = await fixtures.createListener();
  await renderLibrary('playlists', { session });

  await pressButton('New playlist');
  await submitName('  ');

  expect(await screen.findByText('Enter a name.')).toBeVisible();
});

test('a rename reaches the header and the server', async () => {
  const { callPlaylistApi } = await renderPlaylist();

  await pressButton('Playlist options');
  await pressButton('Rename');
  await submitName('Tram');

  expect(await screen.findByRole('heading', { name: 'Tram' })).toBeVisible();
  await waitFor(async () =>
    expect((await callPlaylistApi('GET')).name).toBe('Tram'),
  );
});

test('a deletion returns to the list, without the playlist', async () => {
  await renderPlaylist();

  await pressButton('Playlist options');
  await pressButton('Delete');
  await pressButton('Delete playlist');

  expect(await screen.findByText('No playlists yet')).toBeVisible();
});

test('a track is removed through its menu', async () => {
  const { callPlaylistApi } = await renderPlaylist();

  await pressButton('More for No. 2');
  await pressButton('Remove from this playlist');

  await waitForTitles(callPlaylistApi, ['No. 1', 'No. 3']);
});

test('Undo restores a removed track at its index', async () => {
  const { callPlaylistApi } = await renderPlaylist();
  await pressButton('Edit tracks');
  await pressButton('Remove No. 2');
  await waitForTitles(callPlaylistApi, ['No. 1', 'No. 3']);

  await pressButton('Undo');

  await waitForTitles(callPlaylistApi, TITLES);
});

test("a screen reader's action moves a track", async () => {
  const { callPlaylistApi } = await renderPlaylist();
  await pressButton('Edit tracks');

  runMoveAction('No. 1', 'moveDown');

  await waitForTitles(callPlaylistApi, ['No. 2', 'No. 1', 'No. 3']);
});

test('a move keeps a track that another device added meanwhile', async () => {
  const { services, tracks, callPlaylistApi } = await renderPlaylist();
  await pressButton('Edit tracks');
  interceptRequests(services, /\/moves$/, async sendRequest => {
    await callPlaylistApi('PUT', `/tracks/${tracks[3].id}`);
    return sendRequest();
  });

  runMoveAction('No. 3', 'moveToTop');

  await waitForTitles(callPlaylistApi, ['No. 3', 'No. 1', 'No. 2', 'No. 4']);
});

test('a removal that fails is rolled back and explained', async () => {
  const { services } = await renderPlaylist();
  await pressButton('Edit tracks');
  await act(async () => services.network.setStatus({ isConnected: false }));

  await pressButton('Remove No. 2');

  expect(await screen.findByText(/We can't reach Portside/)).toBeOnTheScreen();
  await waitFor(() => expect(listTitles(TITLE_PATTERN)).toEqual(TITLES));
});

test('a playlist that another device deletes says so', async () => {
  const { callPlaylistApi } = await renderPlaylist();

  await act(() => callPlaylistApi('DELETE'));

  expect(await screen.findByText('No longer available')).toBeVisible();
});

test('Add to playlist appends the track', async () => {
  const { tracks, callPlaylistApi } = await renderPlaylist();
  act(() => openOverlay('AddToPlaylist', { tracks: [tracks[3]] }));

  await pressButton(/^Commute/);

  expect(await screen.findByText('Added to Commute.')).toBeOnTheScreen();
  await waitForTitles(callPlaylistApi, [...TITLES, 'No. 4']);
});

test('Add to playlist says when the track is already there', async () => {
  const { tracks } = await renderPlaylist();
  act(() => openOverlay('AddToPlaylist', { tracks: [tracks[0]] }));

  await pressButton(/^Commute/);

  expect(await screen.findByText('Already in Commute.')).toBeOnTheScreen();
});

test('Add to playlist can create the playlist', async () => {
  const { tracks } = await renderPlaylist();
  act(() => openOverlay('AddToPlaylist', { tracks: [tracks[0]] }));

  await pressButton('New playlist');
  await submitName('Tram');

  expect(await screen.findByText('Added to Tram.')).toBeOnTheScreen();
});
