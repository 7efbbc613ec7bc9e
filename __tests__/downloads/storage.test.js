import { removeDownloads } from '../../src/downloads/commands';
import {
  listDownloads,
  updateDownloads,
  useDownloadStore,
} from '../../src/downloads/stores';
import { STORAGE_KEYS } from '../../src/storage/keys';
import { startAppWithDownloads } from '../support/library';
import { startApp } from '../support/runtime';

function listDownloadKeys({ storage }) {
  return storage
    .getAllKeys()
    .filter(key => key.startsWith(STORAGE_KEYS.downloads));
}

/** Rewrites the stored downloads as version 1 did, in one value. Returns that state. */
function storeAsVersion1(services) {
  const state = useDownloadStore.getState();
  listDownloadKeys(services).forEach(services.storage.removeItem);
  services.storage.setItem(
    STORAGE_KEYS.downloads,
    JSON.stringify({ state, version: 1 }),
  );
  return state;
}

async function startOfflineAppWithDownloads() {
  const app = await startAppWithDownloads(['First', 'Second']);
  app.services.network.setStatus({ isConnected: false });
  return app;
}

test('a change to one download writes no other download', async () => {
  const { services, tracks } = await startOfflineAppWithDownloads();
  const setItem = jest.spyOn(services.storage, 'setItem');

  updateDownloads({ [tracks[0].id]: { availability: 'hidden' } });

  const writtenText = setItem.mock.calls.join();
  expect(writtenText).toContain('"title":"First"');
  expect(writtenText).not.toContain('"title":"Second"');
});

test('a removed download stays removed after a restart', async () => {
  const { services, tracks } = await startOfflineAppWithDownloads();
  await removeDownloads([tracks[0].id]);

  await startApp({ services });

  expect(listDownloads().map(({ track }) => track.title)).toEqual(['Second']);
});

test('downloads stored by version 1 survive the migration and the next restart', async () => {
  const { services } = await startOfflineAppWithDownloads();
  const version1State = storeAsVersion1(services);

  await startApp({ services });
  await startApp({ services });

  expect(useDownloadStore.getState()).toEqual(version1State);
});

test('the migration leaves no download in the value of version 1', async () => {
  const { services } = await startOfflineAppWithDownloads();
  storeAsVersion1(services);

  await startApp({ services });

  expect(JSON.parse(services.storage.getItem(STORAGE_KEYS.downloads))).toEqual({
    state: { nextSequenceNumber: 3 },
    version: 2,
  });
});

test('a launch without a session removes every stored download', async () => {
  const { services } = await startOfflineAppWithDownloads();
  await services.keychain.removeToken();

  await startApp({ services });

  expect(listDownloadKeys(services)).toEqual([]);
});
