import { act, screen, waitFor } from '@testing-library/react-native';
import { SEATTLE_PORT_ID } from '../../dev/createFixtureClient';
import { useDownloadStore } from '../../src/downloads/stores';
import { selectCurrentTrack, useQueueStore } from '../../src/playback/stores';
import { findPortId } from '../support/browse';
import { waitUntilAudible } from '../support/playback';
import { renderApp, user } from '../support/renderApp';
import { fixtures } from '../support/runtime';

async function openSearchTab() {
  await user.press(await screen.findByRole('tab', { name: 'Search' }));
}

async function renderSearch() {
  const session = await fixtures.createListener({ tier: 'paid' });
  const services = await renderApp({ session });
  await openSearchTab();
  return services;
}

function enterSearch(searchText) {
  return user.paste(screen.getByLabelText('Search music'), searchText);
}

async function submitSearch(searchText) {
  await user.type(screen.getByLabelText('Search music'), searchText, {
    submitEditing: true,
  });
  await user.press(screen.getByRole('button', { name: 'Clear search' }));
  await screen.findByText('Recent searches');
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

test('an artist found by an unaccented spelling opens their profile', async () => {
  await fixtures.createArtist({ name: 'Søvngjenger' });
  await renderSearch();

  await enterSearch('  SOVNGJ ');
  await user.press(await findButton('Søvngjenger, Artist'));

  expect(await screen.findByText('Certified human-made')).toBeVisible();
});

test('a found track plays', async () => {
  await fixtures.createArtist({
    tracks: [{ title: 'Quayside Waltz', durationSec: 60 }],
  });
  await renderSearch();

  await enterSearch('quayside');
  await user.press(await screen.findByText('Quayside Waltz'));

  await waitUntilAudible();
  expect(selectCurrentTrack(useQueueStore.getState()).title).toBe(
    'Quayside Waltz',
  );
});

test('the port filter keeps only local artists', async () => {
  await fixtures.createArtist({ name: 'Bollard Near' });
  await fixtures.createArtist({ name: 'Bollard Far', portId: SEATTLE_PORT_ID });
  await renderSearch();

  await user.press(screen.getByText('Portland only'));
  await enterSearch('bollard');

  expect(await findButton('Bollard Near, Artist')).toBeVisible();
  expect(screen.queryAllByText('Bollard Far')).toEqual([]);
});

test('the port filter also removes suggestions from other ports', async () => {
  await fixtures.createArtist();
  const portId = await findPortId('Klamath Falls');
  await renderApp({ session: await fixtures.createListener({ portId }) });
  await openSearchTab();
  await screen.findAllByText('Nearby');

  await user.press(screen.getByText(/ only$/));

  expect(screen.queryAllByText('Nearby')).toEqual([]);
});

test('the kind filters wait for a search text', async () => {
  await renderSearch();

  expect(screen.queryByRole('button', { name: 'Albums' })).toBeNull();
});

test('an empty filtered search offers to search everything', async () => {
  await fixtures.createArtist({ name: 'Capstan', portId: SEATTLE_PORT_ID });
  await renderSearch();
  await user.press(screen.getByText('Portland only'));
  await enterSearch('capstan');

  await user.press(await findButton('Search everything'));

  expect(await findButton('Capstan, Artist')).toBeVisible();
});

test('"See all" lists the tracks beyond the first four', async () => {
  await fixtures.createArtist({
    name: 'Windlass Band',
    tracks: Array.from({ length: 6 }, (_, index) => ({
      title: `Windlass ${index + 1}`,
      durationSec: 60,
    })),
  });
  await renderSearch();
  await enterSearch('windlass');

  await user.press(await findButton('See all: Tracks'));

  expect(screen.getAllByText(/^Windlass \d$/)).toHaveLength(6);
});

test('a search without matches says so', async () => {
  await renderSearch();

  await enterSearch('zzzqqq');

  expect(await screen.findByText('Nothing for “zzzqqq”')).toBeVisible();
});

test('offline, search finds only downloaded tracks', async () => {
  const { tracks } = await fixtures.createArtist({
    tracks: [
      { title: 'Reckoning', durationSec: 60 },
      { title: 'Reckless at Sea', durationSec: 60 },
    ],
  });
  const { network } = await renderSearch();
  await enterSearch('reck');
  await user.press(await findButton('More for Reckoning'));
  await user.press(await findButton('Download'));
  await waitFor(() =>
    expect(useDownloadStore.getState().downloads[tracks[0].id]?.state).toBe(
      'done',
    ),
  );

  act(() => network.setStatus({ isConnected: false }));

  expect(await screen.findByText('On this phone')).toBeVisible();
  expect(screen.getByText('Reckoning')).toBeVisible();
  expect(screen.queryByText('Reckless at Sea')).toBeNull();
});

test('a recent search survives a restart and runs again', async () => {
  await fixtures.createArtist({ name: 'Halyard' });
  const services = await renderSearch();
  await submitSearch('halyard');
  screen.unmount();
  await renderApp({ services });
  await openSearchTab();

  await user.press(await findButton('Search for halyard'));

  expect(await findButton('Halyard, Artist')).toBeVisible();
});

test('a search repeated in another letter case is listed once', async () => {
  await renderSearch();

  await submitSearch('jib');
  await submitSearch('JIB');

  expect(screen.getAllByRole('button', { name: /^Search for/ })).toEqual([
    screen.getByRole('button', { name: 'Search for JIB' }),
  ]);
});

test('a recent search can be removed', async () => {
  await renderSearch();
  await submitSearch('jib');

  await user.press(await findButton('Remove jib'));

  expect(screen.queryByText('Recent searches')).toBeNull();
});

test('clearing the recent searches can be undone', async () => {
  await renderSearch();
  await submitSearch('jib');
  await user.press(await findButton('Clear: Recent searches'));

  await user.press(await screen.findByText('Undo'));

  expect(await findButton('Search for jib')).toBeVisible();
});
