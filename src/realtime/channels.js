import { sendFrame, subscribeToFrames } from './socket';

/**
 * @typedef {object} ChannelHandlers
 * @property {(frame: object) => void} [onEvent] Receives { type, channel, data }.
 * @property {() => void} [onSubscribed] Also runs after every reconnection.
 *   Events are not replayed, so refetch here.
 * @property {(code: string) => void} [onRefused] Also runs when access ends.
 */

const subscriptions = new Set();
const refusedChannels = new Set();

function listSubscriptions(channel) {
  return [...subscriptions].filter(item => item.channel === channel);
}

function requestSubscription(channel) {
  refusedChannels.delete(channel);
  sendFrame({ type: 'subscribe', channel });
}

function notifyHandlers(handlers, frame) {
  if (frame.type === 'subscribed') {
    handlers.onSubscribed?.();
  } else if (frame.type === 'subscription.refused') {
    refusedChannels.add(frame.channel);
    handlers.onRefused?.(frame.data.code);
  } else {
    handlers.onEvent?.(frame);
  }
}

function routeFrame(frame) {
  if (frame.type === 'ready') {
    const channels = [...subscriptions].map(({ channel }) => channel);
    new Set(channels).forEach(requestSubscription);
  } else if (frame.type === 'account.changed') {
    // The change can be a new Crew membership.
    [...refusedChannels].forEach(requestSubscription);
  }
  listSubscriptions(frame.channel).forEach(({ handlers }) =>
    notifyHandlers(handlers, frame),
  );
}

/**
 * Stays subscribed across reconnections. Returns an unsubscribe function.
 *
 * @param {string} channel For example "library" or "showChat:12".
 * @param {ChannelHandlers} handlers
 */
export function subscribeToChannel(channel, handlers) {
  const subscription = { channel, handlers };
  subscriptions.add(subscription);
  // Frame listeners are a set, so routeFrame is registered once.
  subscribeToFrames(routeFrame);
  requestSubscription(channel);

  return () => {
    subscriptions.delete(subscription);
    if (listSubscriptions(channel).length === 0) {
      refusedChannels.delete(channel);
      sendFrame({ type: 'unsubscribe', channel });
    }
  };
}
