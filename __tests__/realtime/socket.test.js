import { AppState } from 'react-native';
import { useConnectionStore } from '../../src/api/connectionStore';
import {
  PING_INTERVAL_MS,
  REPLY_TIMEOUT_MS,
  sendFrame,
  startSocket,
} from '../../src/realtime/socket';
import { installServices } from '../../src/services/registry';
import { useSessionStore } from '../../src/session/sessionStore';
import { createTestServices } from '../support/runtime';

let sockets;
let stopSocket;

/** A socket whose server side the test drives. */
function createScriptedSocket(url) {
  const socket = {
    url,
    sentFrames: [],
    send: text => socket.sentFrames.push(JSON.parse(text)),
    close: jest.fn(),
    receive: frame => socket.onmessage({ data: JSON.stringify(frame) }),
    accept() {
      socket.onopen();
      socket.receive({ type: 'ready' });
    },
  };
  sockets.push(socket);
  return socket;
}

function enterForeground() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener('active');
}

beforeEach(() => {
  jest.useFakeTimers();
  // The largest jitter makes each backoff delay its nominal value.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  installServices(
    createTestServices({
      serverUrl: 'https://portside.example',
      network: { createSocket: createScriptedSocket },
    }),
  );
  useConnectionStore.setState({ isConnected: true });
  useSessionStore.setState({ status: 'signedIn', token: 'secret' });
  stopSocket = startSocket();
});

afterEach(() => {
  stopSocket();
  Math.random.mockRestore();
  jest.useRealTimers();
});

test('the token travels in the first frame and not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://portside.example/ws');
  expect(sockets[0].sentFrames).toEqual([{ type: 'auth', token: 'secret' }]);
});

test('sendFrame returns false until the server is ready', () => {
  sockets[0].onopen();

  expect(sendFrame({ type: 'ping' })).toBe(false);
});

test('an answered ping keeps the socket', () => {
  sockets[0].accept();
  jest.advanceTimersByTime(PING_INTERVAL_MS);

  sockets[0].receive({ type: 'pong' });
  jest.advanceTimersByTime(REPLY_TIMEOUT_MS);

  expect(sockets[0].sentFrames.at(-1)).toEqual({ type: 'ping' });
  expect(sockets[0].close).not.toHaveBeenCalled();
});

test('an unanswered ping replaces the socket', () => {
  sockets[0].accept();

  jest.advanceTimersByTime(PING_INTERVAL_MS + REPLY_TIMEOUT_MS + 1000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a connection that never becomes ready is replaced', () => {
  jest.advanceTimersByTime(REPLY_TIMEOUT_MS + 1000);

  expect(sockets).toHaveLength(2);
});

function measureReconnectionDelay() {
  const closedAt = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

test('the reconnection delay doubles after each failure', () => {
  const delays = [1, 2, 3].map(measureReconnectionDelay);

  expect(delays).toEqual([1000, 2000, 4000]);
});

test('a ready socket resets the reconnection delay', () => {
  measureReconnectionDelay();
  measureReconnectionDelay();

  sockets.at(-1).accept();

  expect(measureReconnectionDelay()).toBe(1000);
});

test('entering the foreground skips the reconnection delay', () => {
  sockets[0].onclose({ code: 1006 });

  enterForeground();

  expect(sockets).toHaveLength(2);
});

test('entering the foreground pings an open socket', () => {
  sockets[0].accept();

  enterForeground();

  expect(sockets[0].sentFrames.at(-1)).toEqual({ type: 'ping' });
});

test('no connection is attempted offline', () => {
  useConnectionStore.setState({ isConnected: false });

  jest.advanceTimersByTime(10 * 60 * 1000);

  expect(sockets).toHaveLength(1);
});

test('a returning network reconnects with no delay', () => {
  useConnectionStore.setState({ isConnected: false });

  useConnectionStore.setState({ isConnected: true });

  expect(sockets).toHaveLength(2);
});

test('close code 4401 for a token that was renewed since keeps the session', () => {
  useSessionStore.setState({ token: 'renewed' });

  sockets[0].onclose({ code: 4401 });

  expect(useSessionStore.getState().status).toBe('signedIn');
});
