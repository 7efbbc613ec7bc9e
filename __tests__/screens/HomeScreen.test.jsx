import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { selectCurrentTrack, useQueueStore } from '../../src/playback/stores';
import { STORAGE_KEYS } from '../../src/storage/keys';
import { findPortId, listHeadingTexts } from '../support/browse';
import { createPendingReply } from '../support/network';
import { waitUntilAudible } from '../support/playback';
import { renderApp, user } from '../support/renderApp';
import { createTestServices, fixtures } from '../support/runtime';

async function createScene(city, artistFields) {
  const portId = await findPortId(city);
  const artist = await fixtures.createArtist({ portId, ...artistFields });
  const session = await fixtures.createListener({ portId, tier: 'paid' });
  return { portId, artist, session };
}

async function createTouringArtist({ name, portId, dayCount }) {
  const artist = await fixtures.createArtist({ name });
  await fixtures.postFixture('shows', {
    artistId: artist.id,
    portId,
    startsAt: addDays(new Date(), dayCount).toISOString(),
  });
}

test("acceptance 7: after a new user sets a port, Home lists that port's artists first", async () => {
  const portId = await findPortId('Tromsø');
  await fixtures.createArtist({ name: 'Polar Choir', portId });
  await createTouringArtist({ name: 'Far Visitor', portId, dayCount: 5 });
  await renderApp({
    session: await fixtures.createListener({ portId: undefined }),
  });

  await user.paste(screen.getByLabelText('City'), 'tromso');
  await user.press(await screen.findByText('Tromsø'));

  await screen.findByText('From Tromsø');
  const artistNames = screen.getAllByText(/^(Polar Choir|Far Visitor)$/);
  expect(artistNames.at(0)).toHaveTextContent('Polar Choir');
  expect(artistNames.at(-1)).toHaveTextContent('Far Visitor');
});

test('local artists precede touring artists, recent plays and the report', async () => {
  const { portId, artist, session } = await createScene('Aarhus');
  await createTouringArtist({ name: 'Visitor', portId, dayCount: 5 });
  await fixtures.uploadPlay(session, artist.tracks[0]);

  await renderApp({ session });

  await screen.findByText('Recently played');
  expect(listHeadingTexts()).toEqual([
    expect.stringMatching(/^From /),
    'Coming through town',
    'Recently played',
    'Port report',
  ]);
});

test('a show more than 30 days away does not put its artist on Home', async () => {
  const { portId, session } = await createScene('Galway');
  await createTouringArtist({ name: 'Soon', portId, dayCount: 29 });
  await createTouringArtist({ name: 'Later', portId, dayCount: 31 });

  await renderApp({ session });

  expect(await screen.findByText('Soon')).toBeVisible();
  expect(screen.queryByText('Later')).toBeNull();
});

test('the featured album plays from its first track', async () => {
  const { session } = await createScene('Bilbao', {
    name: 'Ría',
    tracks: [
      { title: 'Opener', durationSec: 60 },
      { title: 'Closer', durationSec: 60 },
    ],
  });
  await renderApp({ session });

  await user.press(
    await screen.findByRole('button', { name: 'Play Ría', busy: false }),
  );

  await waitUntilAudible();
  expect(selectCurrentTrack(useQueueStore.getState()).title).toBe('Opener');
});

test('a port without artists offers the nearest port that has some', async () => {
  await createScene('Hobart', { name: 'Derwent Drift' });
  const portId = await findPortId('Launceston');
  await renderApp({ session: await fixtures.createListener({ portId }) });

  await user.press(
    await screen.findByRole('button', { name: 'Switch port: Hobart' }),
  );
  await user.press(screen.getByRole('button', { name: 'Switch port' }));

  expect(await screen.findByText('From Hobart')).toBeVisible();
});

test('the cached Home is drawn at launch while no request has been answered', async () => {
  const { session } = await createScene('Gdynia', { name: 'Baltic Echo' });
  const services = await renderApp({ session });
  await waitFor(() =>
    expect(services.storage.getItem(STORAGE_KEYS.queryCache)).toContain(
      'Baltic Echo',
    ),
  );
  screen.unmount();
  jest.spyOn(services.network, 'fetch').mockImplementation(createPendingReply);

  await renderApp({ services });

  expect(screen.getByText('From Gdynia')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Baltic Echo' })).toBeVisible();
});

test('a failed load offers a retry that fills Home', async () => {
  const { session } = await createScene('Trieste');
  const services = createTestServices();
  const fetchSpy = jest
    .spyOn(services.network, 'fetch')
    .mockImplementation(async request =>
      request.url.endsWith('/home')
        ? new Response(null, { status: 429 })
        : fetch(request),
    );
  await renderApp({ session, services });
  await screen.findByText("Couldn't load Home");
  fetchSpy.mockRestore();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('From Trieste')).toBeVisible();
});

test('offline, Home leads to the downloads', async () => {
  const { session } = await createScene('Brest France');
  const { network } = await renderApp({ session });
  await screen.findByText('From Brest');

  act(() => network.setStatus({ isConnected: false }));
  await user.press(screen.getByRole('button', { name: /Your downloads/ }));

  expect(
    await screen.findByRole('tab', { name: 'Downloads', selected: true }),
  ).toBeVisible();
});

test('"See all" lists every artist of the port', async () => {
  const { portId, session } = await createScene('Rijeka', { name: 'Kvarner' });
  await fixtures.createArtist({ name: 'Unreleased', portId, tracks: [] });
  await renderApp({ session });

  await user.press(
    await screen.findByRole('button', { name: 'See all: From Rijeka' }),
  );

  expect(await screen.findByText(/^Every local artist/)).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Kvarner' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Unreleased' })).toBeVisible();
});

test('"See all" lists the recently played tracks', async () => {
  const { artist, session } = await createScene('Cádiz');
  await fixtures.uploadPlay(session, artist.tracks[0]);
  await renderApp({ session });

  await user.press(
    await screen.findByRole('button', { name: 'See all: Recently played' }),
  );

  expect(
    await screen.findByRole('button', { name: 'More for Test Track' }),
  ).toBeVisible();
});
