import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { services } from '../services/registry';
import { api } from './client';
import { selectIsOnline, useConnectionStore } from './connectionStore';
import { queryClient } from './queryClient';

const HEALTH_CHECK_INTERVAL_MS = 5000;

/** Probes an unreachable server, and retries the failed queries once it answers. */
async function recoverFromOutage() {
  const { isConnected, isServerReachable } = useConnectionStore.getState();
  if (isConnected && !isServerReachable) {
    await Promise.allSettled([api.get('/health')]);
  }
  if (selectIsOnline(useConnectionStore.getState())) {
    queryClient.refetchQueries(
      {
        type: 'active',
        predicate: query => query.state.error?.isTransient === true,
      },
      { cancelRefetch: false },
    );
  }
}

/** Feeds the phone's network and foreground state to the store and the queries. */
export function startConnectionMonitor() {
  const unsubscribe = services.network.subscribe(({ isConnected, isWifi }) => {
    useConnectionStore.setState({ isConnected, isWifi });
    onlineManager.setOnline(isConnected);
    recoverFromOutage();
  });
  const appStateSubscription = AppState.addEventListener('change', appState =>
    focusManager.setFocused(appState === 'active'),
  );
  const timer = setInterval(recoverFromOutage, HEALTH_CHECK_INTERVAL_MS);

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    clearInterval(timer);
  };
}
