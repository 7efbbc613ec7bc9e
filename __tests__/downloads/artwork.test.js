import { waitFor } from '@testing-library/react-native';
import { getArtworkUrl } from '../../src/api/artwork';
import { downloadTracks, removeDownloads } from '../../src/downloads/commands';
import { useDownloadStore } from '../../src/downloads/stores';
import { startPaidApp, waitForDownloads } from '../support/library';
import { interceptRequests, recordRequests } from '../support/network';
import { startApp } from '../support/runtime';

// The fixture's albums have no cover.
const ARTWORK = {
  small: '/cover/small.jpg',
  medium: '/cover/medium.jpg',
  large: '/cover/large.jpg',
};

const COVER_PATHS = /^\/cover\//;

async function downloadAlbumWithCover() {
  const { services, tracks } = await startPaidApp(['One', 'Two']);
  interceptRequests(services, COVER_PATHS, () => new Response('image'));
  const listCoverRequests = recordRequests(COVER_PATHS);
  downloadTracks(tracks.map(track => ({ ...track, artwork: ARTWORK })));
  await waitForDownloads(tracks, { state: 'done' });
  await waitFor(() => expect(getArtworkUrl(ARTWORK, 'large')).toMatch(/^file/));
  return { services, tracks, listCoverRequests };
}

test("an album's tracks share one copy of each size", async () => {
  const { listCoverRequests } = await downloadAlbumWithCover();

  expect(listCoverRequests()).toHaveLength(3);
});

test("the cover is found after an update moves the app's directory", async () => {
  const { services } = await downloadAlbumWithCover();
  services.files.disk.directoryPath = '/container-2/downloads';

  await startApp({ services });

  expect(getArtworkUrl(ARTWORK, 'small')).toMatch('file:///container-2/');
});

test('the cover stays while one of its tracks does', async () => {
  const { tracks } = await downloadAlbumWithCover();

  await removeDownloads([tracks[0].id]);

  expect(getArtworkUrl(ARTWORK, 'small')).toMatch(/^file/);
});

test('the cover is removed with its last track', async () => {
  const { services, tracks } = await downloadAlbumWithCover();

  await removeDownloads(tracks.map(track => track.id));

  expect(useDownloadStore.getState().artworkFileNames).toEqual({});
  expect(await services.files.listFileNames()).toEqual([]);
});
