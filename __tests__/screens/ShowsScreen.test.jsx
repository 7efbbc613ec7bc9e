import { screen } from '@testing-library/react-native';
import { findPortId, renderDetailScreen } from '../support/browse';
import { pressButton, user } from '../support/renderApp';
import { fixtures } from '../support/runtime';
import { renderTab, scene } from '../support/scene';

async function createArtistShow({ name, portId, playedBy }) {
  const artist = await fixtures.createArtist({ name });
  if (playedBy) {
    await fixtures.uploadPlay(playedBy, artist.tracks[0]);
  }
  return scene.createShow({ artist, portId });
}

async function createPortListener(city) {
  const portId = await findPortId(city);
  const session = await fixtures.createListener({ portId, tier: 'paid' });
  return { portId, session };
}

const findShowRow = name => screen.findByRole('button', { name });

test("the port's other shows follow those of played artists", async () => {
  const { portId, session } = await createPortListener('Gdansk');
  await createArtistShow({ name: 'Unplayed', portId });
  await createArtistShow({ name: 'Played', portId, playedBy: session });

  await renderTab('Shows', { session });

  await screen.findByRole('heading', { name: /^More in Gda/ });
  const rows = screen.getAllByRole('button', { name: /at Lantern Hall/ });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveAccessibleName(/^Played at/);
});

test("a listener who has played nobody sees the port's shows", async () => {
  const { portId, session } = await createPortListener('Tartu');
  await createArtistShow({ name: 'Unplayed', portId });

  await renderTab('Shows', { session });

  expect(await findShowRow(/^Unplayed at/)).toBeVisible();
  expect(screen.getByText('Coming up in Tartu')).toBeVisible();
});

test("On tour lists a played artist's show in another city", async () => {
  const { session } = await createPortListener('Kaunas');
  const portId = await findPortId('Graz');
  await createArtistShow({ name: 'Played', portId, playedBy: session });
  await renderTab('Shows', { session });
  await screen.findByText('No shows in Kaunas yet');

  await user.press(screen.getByRole('tab', { name: 'On tour' }));

  expect(await findShowRow(/^Played at Lantern Hall, Graz/)).toBeVisible();
});

test('the show with the most votes is the hottest', async () => {
  const { portId, session } = await createPortListener('Brno');
  await createArtistShow({ name: 'Cold', portId });
  const show = await createArtistShow({ name: 'Hot', portId });
  await fixtures.callApi(session, 'PUT', `/shows/${show.id}/hot-vote`);

  await renderTab('Shows', { session });

  expect(await findShowRow(/^Hottest this month: Hot at/)).toBeVisible();
});

test('an RSVP on Show Detail appears in the list after going back', async () => {
  const { portId, session } = await createPortListener('Ghent');
  await createArtistShow({ name: 'Salt Choir', portId });
  await renderTab('Shows', { session });
  await user.press(await findShowRow(/^Salt Choir at/));
  await user.press(await screen.findByRole('checkbox', { name: 'Going' }));

  await pressButton('Back');

  expect(await screen.findByText('Going · Chat is open')).toBeVisible();
});

test('Touring shows lists an artist from another port', async () => {
  const { portId, session } = await createPortListener('Szeged');
  await createArtistShow({ name: 'Visitor', portId });

  await renderDetailScreen('TouringShows', { session });

  expect(await screen.findByText('Next 7 days')).toBeVisible();
  expect(await findShowRow(/^Visitor at/)).toBeVisible();
});
