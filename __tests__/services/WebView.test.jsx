import { act, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { WebView } from '../../src/services/WebView';

const PAGE_URL = 'https://portside.example/account';

const mockGoBack = jest.fn();
const mockDecideLoad = jest.fn();

// The library's JavaScript runs. Only its native view and module are replaced.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: isAllowed => mockDecideLoad(isAllowed),
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'RNCWebView',
  Commands: { goBack: () => mockGoBack() },
}));

function renderWebView() {
  const handlers = {
    shouldLoadUrl: jest.fn(() => false),
    onLoad: jest.fn(),
    onError: jest.fn(),
    onDownload: jest.fn(),
  };
  render(<WebView url={PAGE_URL} handlesBackButton {...handlers} />, {
    // The library sends commands only through a non-null ref.
    createNodeMock: () => ({}),
  });
  return handlers;
}

function getNativeProps() {
  return screen.UNSAFE_getByType('RNCWebView').props;
}

function emitNativeEvent(name, nativeEvent) {
  const event = { nativeEvent, persist() {}, isDefaultPrevented: () => false };
  act(() => getNativeProps()[name](event));
}

test('the page loads incognito', () => {
  renderWebView();

  expect(getNativeProps()).toMatchObject({
    incognito: true,
    newSource: { uri: PAGE_URL },
  });
});

test.each(['https://tickets.example/1', 'intent://scan'])(
  'shouldLoadUrl decides about %s',
  url => {
    const { shouldLoadUrl } = renderWebView();

    emitNativeEvent('onShouldStartLoadWithRequest', { url });

    expect(shouldLoadUrl).toHaveBeenCalledWith(url);
    expect(mockDecideLoad).toHaveBeenLastCalledWith(false);
  },
);

test('a finished load reports its URL', () => {
  const { onLoad } = renderWebView();

  emitNativeEvent('onLoadingFinish', { url: PAGE_URL, canGoBack: false });

  expect(onLoad).toHaveBeenCalledWith(PAGE_URL);
});

test.each([
  ['onLoadingError', { code: -1009 }],
  ['onHttpError', { statusCode: 502 }],
  ['onContentProcessDidTerminate', {}],
])('%s is an error', (eventName, nativeEvent) => {
  const { onError } = renderWebView();

  emitNativeEvent(eventName, nativeEvent);

  expect(onError).toHaveBeenCalled();
});

test("a 404 shows the website's own page", () => {
  const { onError } = renderWebView();

  emitNativeEvent('onHttpError', { statusCode: 404 });

  expect(onError).not.toHaveBeenCalled();
});

test('a file download reports its URL', () => {
  const { onDownload } = renderWebView();

  emitNativeEvent('onFileDownload', { downloadUrl: `${PAGE_URL}/export` });

  expect(onDownload).toHaveBeenCalledWith(`${PAGE_URL}/export`);
});

test('the back button steps through the history', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderWebView();
  emitNativeEvent('onLoadingFinish', { url: PAGE_URL, canGoBack: true });
  const [, pressBackButton] = addListener.mock.lastCall;

  expect(pressBackButton()).toBe(true);
  expect(mockGoBack).toHaveBeenCalled();
});
