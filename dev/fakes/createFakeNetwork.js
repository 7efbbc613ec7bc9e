/** Passes traffic to the real server through fetch and WebSocket, until it is switched off. */
export function createFakeNetwork({ fetch, WebSocket, isConnected = true }) {
  let status = { isConnected, isWifi: true };
  const listeners = new Set();
  const sockets = new Set();

  return {
    fetch(request, options) {
      return status.isConnected
        ? fetch(request, options)
        : Promise.reject(new TypeError('Network request failed'));
    },

    createSocket(url) {
      const socket = new WebSocket(url);
      sockets.add(socket);
      socket.addEventListener('close', () => sockets.delete(socket));
      if (!status.isConnected) {
        socket.close();
      }
      return socket;
    },

    subscribe(listener) {
      listeners.add(listener);
      listener(status);
      return () => listeners.delete(listener);
    },

    getStatus: () => status,

    /** @param {{ isConnected?: boolean, isWifi?: boolean }} changes */
    setStatus(changes) {
      status = { ...status, ...changes };
      if (!status.isConnected) {
        sockets.forEach(socket => socket.close());
      }
      listeners.forEach(listener => listener(status));
    },
  };
}
