import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getInstantAfterHours } from '../../dev/createSceneFixtures';
import { findPortId } from '../support/browse';
import { setConnected } from '../support/network';
import { pressButton, user } from '../support/renderApp';
import { createTestServices, fixtures } from '../support/runtime';
import { renderLink, scene } from '../support/scene';

beforeEach(() => {
  Linking.openURL.mockClear();
});

async function renderShow(show, options) {
  const session = await fixtures.createListener();
  const services = await renderLink(`shows/${show.id}`, {
    session,
    ...options,
  });
  await screen.findByRole('button', { name: 'Directions' });
  const fetchStoredShow = () =>
    fixtures.callApi(session, 'GET', `/shows/${show.id}`);
  const waitForStoredShow = fields =>
    waitFor(async () => expect(await fetchStoredShow()).toMatchObject(fields));
  return { services, waitForStoredShow };
}

const getToggle = name => screen.getByRole('checkbox', { name });

test('a show in Berlin stored as 18:00 UTC on 10 July is shown at 8:00 PM', async () => {
  const show = await scene.createShow({
    portId: await findPortId('Berlin'),
    startsAt: '2027-07-10T18:00:00Z',
  });

  await renderShow(show);

  expect(screen.getByText('Sat, Jul 10 · 8:00 PM')).toBeVisible();
  expect(screen.getByText('8:00 PM, Berlin time')).toBeVisible();
});

test('choosing Interested replaces Going', async () => {
  const { waitForStoredShow } = await renderShow(await scene.createShow());
  await user.press(getToggle('Going'));

  await user.press(getToggle('Interested'));

  await waitForStoredShow({ rsvpKind: 'interested', goingCount: 0 });
  expect(screen.getByText('0 going · 1 interested')).toBeVisible();
});

test('pressing the chosen RSVP removes it', async () => {
  const { waitForStoredShow } = await renderShow(await scene.createShow());
  await user.press(getToggle('Going'));
  await waitForStoredShow({ rsvpKind: 'going' });

  await user.press(getToggle('Going'));

  await waitForStoredShow({ rsvpKind: null });
  expect(getToggle('Going')).not.toBeChecked();
});

test('two taps on the hot vote before a render count once', async () => {
  const { waitForStoredShow } = await renderShow(await scene.createShow());
  const toggle = getToggle(/Hot vote/);

  act(() => {
    fireEvent.press(toggle);
    fireEvent.press(toggle);
  });

  await waitForStoredShow({ hotVotes: 1 });
  expect(getToggle(/Hot vote.*, 1 vote$/)).toBeChecked();
});

test('three quick taps on the hot vote end with one vote', async () => {
  const { waitForStoredShow } = await renderShow(await scene.createShow());

  for (let tapCount = 0; tapCount < 3; tapCount++) {
    await user.press(getToggle(/Hot vote/));
  }

  await waitForStoredShow({ hotVotes: 1, hasHotVote: true });
  expect(getToggle(/Hot vote.*, 1 vote$/)).toBeChecked();
});

test('a hot vote that fails is undone with a message', async () => {
  await renderShow(await scene.createShow());
  setConnected(false);

  await user.press(getToggle(/Hot vote/));

  expect(await screen.findByText(/can't reach Portside/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('checkbox', { name: /, 0 votes$/ }),
  ).not.toBeChecked();
});

test('a cancelled show offers no RSVP and no tickets', async () => {
  const show = await scene.createShow({ ticketUrl: 'https://example.com/t' });
  await scene.changeShow(show, { isCancelled: true });

  await renderShow(show);

  expect(screen.getByText('This show was cancelled')).toBeVisible();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.queryByText('Get tickets')).toBeNull();
});

test('a rescheduled show states its previous time', async () => {
  const show = await scene.createShow({ startsAt: '2027-07-11T03:00:00Z' });
  await scene.changeShow(show, { startsAt: getInstantAfterHours(72) });

  await renderShow(show);

  expect(screen.getByText('It was Sat, Jul 10 at 8:00 PM.')).toBeVisible();
});

test('Get tickets opens the ticket link', async () => {
  const ticketUrl = 'https://tickets.example.com/1';
  await renderShow(await scene.createShow({ ticketUrl }));

  await user.press(screen.getByRole('link', { name: 'Get tickets' }));

  expect(Linking.openURL).toHaveBeenCalledWith(ticketUrl);
});

test('Add to calendar opens an iCalendar file', async () => {
  await renderShow(await scene.createShow());

  await pressButton('Add to calendar');

  const response = await act(() => fetch(Linking.openURL.mock.lastCall[0]));
  expect(response.headers.get('Content-Type')).toMatch('text/calendar');
});

test.each([
  [{ lat: 45.51, lng: -122.66 }, '45.51,-122.66'],
  [{ venueName: 'Tea & Amps' }, 'Tea%20%26%20Amps%2C%20Portland'],
])('directions to the venue %j lead to %s', async (fields, destination) => {
  await renderShow(await scene.createShow(fields));

  await pressButton('Directions');

  expect(Linking.openURL).toHaveBeenCalledWith(
    `https://maps.apple.com/?daddr=${destination}`,
  );
});

test('an available map receives the coordinates of the venue', async () => {
  const coordinates = { lat: 45.51, lng: -122.66 };
  const PinMap = jest.fn(() => null);
  const services = createTestServices({ map: { isAvailable: true, PinMap } });

  await renderShow(await scene.createShow(coordinates), { services });

  expect(PinMap.mock.lastCall[0]).toMatchObject(coordinates);
});

test('a link to an unknown show says that it is unavailable', async () => {
  const session = await fixtures.createListener();

  await renderLink('shows/999999', { session });

  expect(await screen.findByText('No longer available')).toBeVisible();
});

test("another listener's comment arrives live", async () => {
  const show = await scene.createShow();
  const session = await fixtures.createListener();
  await renderLink(`shows/${show.id}?tab=comments`, { session });
  await screen.findByText('No comments yet');

  await scene.postMessage(
    await fixtures.createListener(),
    show.comments,
    'All ages?',
  );

  expect(await screen.findByText('All ages?')).toBeVisible();
});
