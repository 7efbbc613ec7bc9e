import { act, screen, waitFor } from '@testing-library/react-native';
import { downloadTracks } from '../../src/downloads/commands';
import { getDownload } from '../../src/downloads/stores';
import { openTab } from '../../src/navigation/actions';
import { STORAGE_KEYS } from '../../src/storage/keys';
import { createTitledTracks } from './catalog';
import { renderApp } from './renderApp';
import { createTestServices, fixtures, startApp } from './runtime';

export function waitForDownloads(tracks, expectedFields) {
  return waitFor(
    () =>
      tracks.forEach(track =>
        expect(getDownload(track.id)).toMatchObject(expectedFields),
      ),
    { interval: 10 },
  );
}

/** The query cache, which holds the tier, is written at most once a second. */
export function waitUntilUserIsStored({ storage }) {
  return waitFor(() =>
    expect(storage.getItem(STORAGE_KEYS.queryCache)).toContain('tierExpiresAt'),
  );
}

/** Starts the app, with no UI, for a paid listener. Nothing is downloaded yet. */
export async function startPaidApp(titles, services = createTestServices()) {
  const session = await fixtures.createListener({ tier: 'paid' });
  const tracks = await createTitledTracks(session, titles);
  await startApp({ session, services });
  return { session, services, tracks };
}

/** Also downloads the tracks, and waits until the server knows. */
export async function startAppWithDownloads(titles) {
  const app = await startPaidApp(titles);
  downloadTracks(app.tracks);
  await waitForDownloads(app.tracks, { state: 'done', reportedState: 'done' });
  return app;
}

/** Renders the app on a section of the Library tab. Resolves to its services. */
export async function renderLibrary(section, options) {
  const services = await renderApp(options);
  await screen.findByRole('tab', { name: 'Library' });
  await act(async () => openTab('Library', { section }));
  return services;
}

/** Returns the titles on screen that match pattern, in row order. */
export function listTitles(pattern) {
  const getRowIndex = element =>
    element.props.index ?? getRowIndex(element.parent);
  // FlashList recycles cells, so their order in the tree is not the row order.
  return screen
    .getAllByText(pattern)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map(element => element.props.children);
}
