import { useConnectionStore } from '../api/connectionStore';
import { listDownloads } from '../downloads/stores';

/** With no connection, the app opens on the only music that can play. */
export function getInitialTabParams() {
  const { isConnected } = useConnectionStore.getState();
  return !isConnected && listDownloads().length > 0
    ? { screen: 'Library', params: { section: 'downloads' } }
    : undefined;
}
