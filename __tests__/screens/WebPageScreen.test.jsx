import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderWithoutPurchaseLinks } from '../support/account';
import { renderDetailScreen } from '../support/browse';
import { pressButton } from '../support/renderApp';
import { fixtures } from '../support/runtime';

const serverUrl = process.env.TEST_SERVER_URL;
const ACCOUNT_PAGE = { path: '/account', title: 'Your account' };

beforeEach(() => {
  Linking.openURL.mockReset().mockResolvedValue();
});

async function findWebViewProps() {
  return (await screen.findByLabelText('Web page')).props;
}

async function renderAccountPage() {
  const session = await fixtures.createListener();
  const services = await renderDetailScreen('Settings', { session });
  await pressButton('Manage on web');
  return { session, services, webView: await findWebViewProps() };
}

async function fetchRedirectPath(url) {
  const response = await fetch(url, { redirect: 'manual' });
  return response.headers.get('Location');
}

test('"Manage on web" loads a link that signs in and leads to the account page', async () => {
  const { webView } = await renderAccountPage();

  const response = await fetch(webView.url, { redirect: 'manual' });

  expect(response.headers.get('Location')).toBe('/account');
  expect(response.headers.get('Set-Cookie')).not.toBeNull();
});

test('the skeleton shows until the page has loaded', async () => {
  const { webView } = await renderAccountPage();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  act(() => webView.onLoad(`${serverUrl}/account`));

  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test('a link within the website stays in the web view', async () => {
  const { webView } = await renderAccountPage();

  expect(webView.shouldLoadUrl(`${serverUrl}/library`)).toBe(true);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test.each([
  ['another origin', 'https://tickets.example/1'],
  ["a host that only starts like the website's", `${serverUrl}@other.example/`],
  ['an email address', 'mailto:help@example.com'],
])('a link to %s leaves the app', async (description, url) => {
  const { webView } = await renderAccountPage();

  expect(webView.shouldLoadUrl(url)).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('a link with an unknown scheme opens nothing', async () => {
  const { webView } = await renderAccountPage();

  expect(webView.shouldLoadUrl('intent://scan')).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('"Open in browser" uses a fresh link to the current page', async () => {
  const { webView } = await renderAccountPage();
  act(() => webView.onLoad(`${serverUrl}/library?section=liked`));

  await pressButton('Open in browser');

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
  const [url] = Linking.openURL.mock.lastCall;
  expect(await fetchRedirectPath(url)).toBe('/library?section=liked');
});

test('a page that fails is retried with a fresh link', async () => {
  const { webView } = await renderAccountPage();
  await fetchRedirectPath(webView.url);
  act(() => webView.onError());

  await pressButton('Try again');

  const { url } = await findWebViewProps();
  expect(await fetchRedirectPath(url)).toBe('/account');
});

test('going back refetches the tier, also with no socket', async () => {
  const { session, services } = await renderAccountPage();
  services.network.createSocket = () => ({ close() {} });
  await act(async () => {
    services.network.setStatus({ isConnected: false });
    services.network.setStatus({ isConnected: true });
  });
  const { email } = session.user;
  await fixtures.postFixture('session', { email, tier: 'paid' });

  await pressButton('Back');

  expect(
    await screen.findByRole('heading', { name: 'Paid tier' }),
  ).toBeVisible();
});

describe('when the server hides purchase links', () => {
  test('the account page does not open', async () => {
    await renderWithoutPurchaseLinks('WebPage', ACCOUNT_PAGE);

    expect(screen.getByText('Not available in the app')).toBeVisible();
  });

  test.each(['/account', '/', '/crews/1'])(
    'a legal page opens but cannot lead to %s',
    async path => {
      await renderWithoutPurchaseLinks('WebPage', { path: '/terms' });
      const { shouldLoadUrl } = await findWebViewProps();

      const isAllowed = await act(async () =>
        shouldLoadUrl(`${serverUrl}${path}`),
      );

      expect(isAllowed).toBe(false);
    },
  );
});
