import { startRewardVerifier } from './ads/rewardVerifier';
import { startConnectionMonitor } from './api/connectionMonitor';
import { queryClient, restoreQueryCache } from './api/queryClient';
import { startDownloads } from './downloads/startDownloads';
import { startLibrarySync } from './library/librarySync';
import { startLikeUploader } from './library/likeUploader';
import { startNotifications } from './notifications/startNotifications';
import { startPlayUploader } from './playback/playUploader';
import { startPlayback } from './playback/startPlayback';
import { startAccountSync } from './realtime/accountSync';
import { startCatalogSync } from './realtime/catalogSync';
import { startSocket } from './realtime/socket';
import { installServices } from './services/registry';
import { startTokenRenewal } from './session/authentication';
import { restoreSession, useSessionStore } from './session/sessionStore';
import { resetSessionStores, restoreStores } from './storage/createStore';

/**
 * Work that runs while a user is signed in. Each task returns its stop
 * function, which receives { isSignOut } and runs before the stores reset.
 */
const SESSION_TASKS = [
  startTokenRenewal,
  startPlayback,
  startPlayUploader,
  startRewardVerifier,
  startSocket,
  startAccountSync,
  startCatalogSync,
  startNotifications,
  startLibrarySync,
  startLikeUploader,
  startDownloads,
];

/** Starts everything that runs outside React. Resolves to a stop function. */
export async function startRuntime(services) {
  installServices(services);
  restoreStores();
  const stopConnectionMonitor = startConnectionMonitor();
  const stopQueryPersistence = await restoreQueryCache();

  let stopFunctions = [];
  function stopSessionTasks({ isSignOut }) {
    stopFunctions.forEach(stopTask => stopTask({ isSignOut }));
    stopFunctions = [];
  }

  const unsubscribe = useSessionStore.subscribe((session, previousSession) => {
    if (session.status === previousSession.status) {
      return;
    }
    if (session.status === 'signedIn') {
      stopFunctions = SESSION_TASKS.map(startTask => startTask());
    } else {
      stopSessionTasks({ isSignOut: true });
      queryClient.clear();
      resetSessionStores();
    }
  });
  await restoreSession();

  return function stopRuntime() {
    unsubscribe();
    stopSessionTasks({ isSignOut: false });
    stopQueryPersistence();
    stopConnectionMonitor();
    queryClient.clear();
  };
}
