import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { services } from '../services/registry';
import { api } from './client';
import { useConnectionStore } from './connectionStore';
import { queryClient } from './queryClient';

const HEALTH_CHECK_INTERVAL_MS = 5000;

async function checkServerIfUnreachable() {
  const { isConnected, isServerReachable } = useConnectionStore.getState();
  if (!isConnected || isServerReachable) {
    return;
  }
  const [healthCheck] = await Promise.allSettled([api.get('/health')]);
  if (healthCheck.status === 'fulfilled') {
    queryClient.refetchQueries({
      type: 'active',
      predicate: query => query.state.error?.isTransient === true,
    });
  }
}

/** Feeds the phone's network and foreground state to the store and the queries. */
export function startConnectionMonitor() {
  const unsubscribe = services.network.subscribe(({ isConnected, isWifi }) => {
    useConnectionStore.setState({ isConnected, isWifi });
    onlineManager.setOnline(isConnected);
    checkServerIfUnreachable();
  });
  const appStateSubscription = AppState.addEventListener('change', appState =>
    focusManager.setFocused(appState === 'active'),
  );
  const timer = setInterval(checkServerIfUnreachable, HEALTH_CHECK_INTERVAL_MS);

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    clearInterval(timer);
  };
}
