import { createStore } from '../storage/createStore';

/**
 * isConnected and isWifi come from the phone. isServerReachable is false from
 * a timeout or a 5xx until the next reply.
 */
export const useConnectionStore = createStore(
  { isConnected: true, isWifi: false, isServerReachable: true },
  { survivesSignOut: true },
);

export function selectIsOnline(state) {
  return state.isConnected && state.isServerReachable;
}

export function useIsOnline() {
  return useConnectionStore(selectIsOnline);
}

export function setServerReachable(isServerReachable) {
  if (useConnectionStore.getState().isServerReachable !== isServerReachable) {
    useConnectionStore.setState({ isServerReachable });
  }
}
