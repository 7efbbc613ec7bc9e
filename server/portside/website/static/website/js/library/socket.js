const SESSION_ENDED_CODE = 4401;
const PING_INTERVAL_MS = 30 * 1000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15 * 1000;

/** Subscribes to channels with the session cookie, and reconnects with backoff. */
export function connectSocket(
  { channels, onFrame },
  retryDelayMs = MIN_RETRY_DELAY_MS,
) {
  const socket = new WebSocket(`${location.origin.replace(/^http/, 'ws')}/ws`);
  const sendFrame = frame => socket.send(JSON.stringify(frame));
  let pingTimer;

  socket.addEventListener('message', ({ data }) => {
    const frame = JSON.parse(data);
    if (frame.type === 'ready') {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      pingTimer = setInterval(sendFrame, PING_INTERVAL_MS, { type: 'ping' });
      channels.forEach(channel => sendFrame({ type: 'subscribe', channel }));
    }
    onFrame(frame);
  });

  socket.addEventListener('close', ({ code }) => {
    clearInterval(pingTimer);
    if (code === SESSION_ENDED_CODE) {
      location.reload();
      return;
    }
    const nextDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    // Jitter spreads the reconnections after a server restart.
    const delayMs = retryDelayMs * (0.5 + Math.random() / 2);
    setTimeout(connectSocket, delayMs, { channels, onFrame }, nextDelayMs);
  });
}
