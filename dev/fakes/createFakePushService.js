const TEST_MESSAGE = {
  kind: 'reply',
  title: 'Test notification',
  body: 'Tap to open My Money.',
  linkPath: 'money',
  readAt: null,
};

/** Delivers the messages of pushService, and test messages that no server stores. */
export function createFakePushService(pushService) {
  const listeners = new Set();
  let nextMessageNumber = 1;

  return {
    register: pushService.register,

    onMessage(listener) {
      listeners.add(listener);
      const unsubscribe = pushService.onMessage(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },

    emitTestMessage(fields) {
      const message = {
        id: `test-${nextMessageNumber++}`,
        createdAt: new Date().toISOString(),
        ...TEST_MESSAGE,
        ...fields,
      };
      listeners.forEach(listener => listener(message));
    },
  };
}
