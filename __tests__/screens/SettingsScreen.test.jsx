import { act, screen, waitFor } from '@testing-library/react-native';
import { getTierStatus } from '../../src/components/settings/getTierStatus';
import { downloadTracks } from '../../src/downloads/commands';
import { useSettingsStore } from '../../src/storage/settingsStore';
import { palettes } from '../../src/theme/palettes';
import {
  fetchMe,
  renderWithoutPurchaseLinks,
  replyAsTheo,
} from '../support/account';
import { renderDetailScreen } from '../support/browse';
import { createTitledTracks } from '../support/catalog';
import { pressButton, user } from '../support/renderApp';
import { fixtures, startApp } from '../support/runtime';
import { scene } from '../support/scene';

async function renderSettings(listenerFields) {
  const session = await fixtures.createListener(listenerFields);
  const services = await renderDetailScreen('Settings', { session });
  return { session, services };
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

function waitUntilSaved(session, expectedFields) {
  return waitFor(async () =>
    expect(await fetchMe(session)).toMatchObject(expectedFields),
  );
}

test.each([
  ['paid', /^Unlimited listening and downloads\. (Renews|Ends) on/],
  ['free', /^Short videos unlock listening time/],
  ['lapsed', /^Your paid tier ended on/],
])('the %s tier is described', async (tier, description) => {
  await renderSettings({ tier });

  expect(screen.getByText(description)).toBeVisible();
});

test.each([
  [true, 'Renews on Friday, January 31, 2031.'],
  [false, 'Ends on Friday, January 31, 2031.'],
])(
  'with willRenew %s, the paid tier shows the billing date in the time zone of the port',
  (willRenew, expectedText) => {
    const { description } = getTierStatus({
      tier: 'paid',
      tierExpiresAt: '2031-02-04T00:00:00Z',
      port: { timeZone: 'America/Los_Angeles' },
      subscription: { paidThrough: '2031-02-01T00:00:00Z', willRenew },
    });

    expect(description).toContain(expectedText);
  },
);

test('an account cached without its subscription shows no date', () => {
  const me = { tier: 'paid', tierExpiresAt: '2031-02-04T00:00:00Z' };

  expect(getTierStatus(me).description).toBe(
    'Unlimited listening and downloads.',
  );
});

test.each([
  ['Dark', 'dark'],
  ['Rose', 'light'],
  ['System', 'unspecified'],
])(
  'the %s theme gives native views the %s colour scheme',
  async (name, expectedColorScheme) => {
    const { services } = await renderSettings();
    await user.press(screen.getByRole('radio', { name: 'Light' }));

    await user.press(screen.getByRole('radio', { name }));

    expect(services.appearance.getColorScheme()).toBe(expectedColorScheme);
  },
);

test('"Manage on web" is absent when the server hides purchase links', async () => {
  await renderWithoutPurchaseLinks('Settings');

  expect(screen.getByRole('heading', { name: 'Free tier' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Manage on web' })).toBeNull();
});

test('a new display name shows in its row', async () => {
  await renderSettings();
  await pressButton('Display name, Robin');

  await user.paste(screen.getByLabelText('Display name'), '  Mara ');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Display name, Mara' }),
  ).toBeVisible();
});

test.each([
  ['Streaming quality', { streamQuality: 'low', downloadQuality: 'high' }],
  ['Download quality', { streamQuality: 'normal', downloadQuality: 'low' }],
])('%s changes only its own setting', async (title, expectedSettings) => {
  await renderSettings();
  await pressButton(new RegExp(`^${title}`));

  await user.press(screen.getByRole('radio', { name: /Data saver/ }));

  expect(useSettingsStore.getState()).toMatchObject(expectedSettings);
});

test('the Wi-Fi switch survives a restart', async () => {
  const { services } = await renderSettings();
  await user.press(getSwitch('Download on Wi-Fi only'));
  screen.unmount();

  await startApp({ services });

  expect(useSettingsStore.getState().isDownloadWifiOnly).toBe(false);
});

test('the rose theme recolours the screen', async () => {
  await renderSettings();

  await user.press(screen.getByRole('radio', { name: 'Rose' }));

  expect(screen.getByText('Rose')).toHaveStyle({
    color: palettes.rose.primary,
  });
});

test('clearing the storage deletes the downloaded files', async () => {
  const { session, services } = await renderSettings({ tier: 'paid' });
  const tracks = await createTitledTracks(session, ['One']);
  act(() => downloadTracks(tracks));
  await pressButton(/^Storage, .* of downloads/);

  await pressButton('Remove all');

  expect(await screen.findByText('No downloads')).toBeVisible();
  expect(await services.files.listFileNames()).toEqual([]);
});

test('a listener who switches replies off gets no reply notification', async () => {
  const { session } = await renderSettings();
  const post = await scene.createPost(session);
  await user.press(getSwitch(/^Replies/));
  await waitUntilSaved(session, { mutedNotificationKinds: ['reply'] });

  await replyAsTheo(post);

  expect((await fetchMe(session)).unreadNotificationCount).toBe(0);
});

test('switches show at once and are saved in order on a slow connection', async () => {
  const { session, services } = await renderSettings();
  const { fetch: sendRequest } = services.network;
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  services.network.fetch = request => release.then(() => sendRequest(request));

  await user.press(getSwitch(/^Replies/));
  await user.press(getSwitch(/^Badges/));
  await user.press(getSwitch(/^Replies/));

  expect(getSwitch(/^Badges/)).not.toBeChecked();
  releaseRequests();
  await waitUntilSaved(session, { mutedNotificationKinds: ['badge'] });
});

test('a listener can leave the leaderboards', async () => {
  const { session } = await renderSettings();

  await user.press(getSwitch(/^Appear on leaderboards/));

  await waitUntilSaved(session, { isOnLeaderboards: false });
  expect(getSwitch(/^Appear on leaderboards/)).not.toBeChecked();
});

test('a switch that cannot be saved returns and says why', async () => {
  const { services } = await renderSettings();
  act(() => services.network.setStatus({ isConnected: false }));

  await user.press(getSwitch(/^Appear on leaderboards/));

  expect(await screen.findByText(/We can't reach Portside/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(getSwitch(/^Appear on leaderboards/)).toBeChecked(),
  );
});

test.each(['GeoNames', 'Hanken Grotesk', 'Lucide'])(
  'the credits name %s',
  async name => {
    await renderSettings();

    await pressButton('Credits');

    expect(screen.getByText(name)).toBeOnTheScreen();
  },
);

test('signing out after the confirmation returns to sign-in', async () => {
  await renderSettings();
  await pressButton(/^Sign out, /);

  await pressButton('Sign out');

  expect(await screen.findByText('Sign in or join')).toBeVisible();
});
