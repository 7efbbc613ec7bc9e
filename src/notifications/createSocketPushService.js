import { subscribeToChannel } from '../realtime';

/**
 * @typedef {import('../api/schema').components['schemas']['Notification']} Notification
 *
 * @typedef {object} PushService
 * @property {() => () => void} register Starts delivery for the signed-in
 *   user. Returns a function that ends it.
 * @property {(listener: (message: Notification) => void) => () => void} onMessage
 *   Returns an unsubscribe function.
 */

/**
 * Delivers notifications over the app's WebSocket, so only while the app runs.
 *
 * @returns {PushService}
 */
export function createSocketPushService() {
  const listeners = new Set();
  return {
    register: () =>
      subscribeToChannel('account', {
        onEvent: ({ type, data }) => {
          if (type === 'notification.created') {
            listeners.forEach(listener => listener(data));
          }
        },
      }),

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
