// The WebSocket transport: authentication, heartbeat and reconnection.
import { AppState } from 'react-native';
import { getServerUrl } from '../api/client';
import { useConnectionStore } from '../api/connectionStore';
import { services } from '../services/registry';
import { endSession, useSessionStore } from '../session/sessionStore';
import { getBackoffDelay } from '../utils/backoff';

export const PING_INTERVAL_MS = 25 * 1000;
export const REPLY_TIMEOUT_MS = 10 * 1000;
const SESSION_ENDED_CLOSE_CODE = 4401;

const frameListeners = new Set();

let socket = null;
let isReady = false;
let isAwaitingReply = false;
let failureCount = 0;
// The one pending step: a ping, a reply timeout or a reconnection.
let timer = null;

function scheduleStep(runStep, delayMs) {
  clearTimeout(timer);
  timer = setTimeout(runStep, delayMs);
}

/** Calls listener with every frame from the server. Returns an unsubscribe function. */
export function subscribeToFrames(listener) {
  frameListeners.add(listener);
  return () => frameListeners.delete(listener);
}

/** Returns false, and sends nothing, unless the socket is open and authenticated. */
export function sendFrame(frame) {
  if (isReady) {
    socket.send(JSON.stringify(frame));
  }
  return isReady;
}

function startReplyTimeout() {
  isAwaitingReply = true;
  scheduleStep(reconnectWithBackoff, REPLY_TIMEOUT_MS);
}

function sendPing() {
  sendFrame({ type: 'ping' });
  startReplyTimeout();
}

function handleFrame(frame) {
  if (frame.type === 'ready') {
    isReady = true;
    failureCount = 0;
  }
  if (frame.type === 'ready' || frame.type === 'pong') {
    isAwaitingReply = false;
    scheduleStep(sendPing, PING_INTERVAL_MS);
  }
  frameListeners.forEach(listener => listener(frame));
}

function closeSocket() {
  clearTimeout(timer);
  if (socket) {
    // A half-open connection emits no close event, so none is awaited.
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }
  socket = null;
  isReady = false;
}

function reconnectWithBackoff() {
  closeSocket();
  scheduleStep(openSocket, getBackoffDelay(failureCount++));
}

function openSocket() {
  closeSocket();
  if (!useConnectionStore.getState().isConnected) {
    return;
  }
  const { token } = useSessionStore.getState();
  socket = services.network.createSocket(
    getServerUrl('/ws').replace(/^http/, 'ws'),
  );
  socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
  socket.onmessage = ({ data }) => handleFrame(JSON.parse(data));
  // A close event follows every error event.
  socket.onerror = () => {};
  socket.onclose = ({ code }) => {
    const isCurrentToken = token === useSessionStore.getState().token;
    if (code === SESSION_ENDED_CLOSE_CODE && isCurrentToken) {
      endSession();
    } else {
      reconnectWithBackoff();
    }
  };
  startReplyTimeout();
}

/** Skips the backoff delay, or tests a socket that may have died unnoticed. */
function checkSocket() {
  if (!socket) {
    openSocket();
  } else if (!isAwaitingReply) {
    sendPing();
  }
}

/** Keeps one socket connected. Returns a stop function. */
export function startSocket() {
  failureCount = 0;
  openSocket();
  const unsubscribe = useConnectionStore.subscribe(({ isConnected }) =>
    isConnected ? checkSocket() : closeSocket(),
  );
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      checkSocket();
    }
  });

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    closeSocket();
  };
}
