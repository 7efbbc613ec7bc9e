import NetInfo from '@react-native-community/netinfo';

export function createNetwork({ serverUrl }) {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/v1/health`,
    useNativeReachability: false,
  });
  return {
    fetch: (request, options) => fetch(request, options),
    createSocket: url => new WebSocket(url),

    /** Calls listener with { isConnected, isWifi } now and on every change. */
    subscribe(listener) {
      return NetInfo.addEventListener(state =>
        listener({
          // Both values are null until the first check ends.
          isConnected:
            state.isConnected !== false && state.isInternetReachable !== false,
          isWifi: state.type === 'wifi' || state.type === 'ethernet',
        }),
      );
    },
  };
}
