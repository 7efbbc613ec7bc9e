import { focusManager } from '@tanstack/react-query';
import { selectIsOnline, useConnectionStore } from '../api/connectionStore';
import { subscribeToChannel } from '../realtime';
import { createSerialTask } from '../utils/createSerialTask';
import { reconcileFiles, removeAllFiles } from './storedFiles';
import { getDownload, useDownloadStore } from './stores';
import { syncDownloads } from './syncDownloads';
import { runTransferQueue } from './transferQueue';

function hasStateChange({ downloads }, { downloads: previousDownloads }) {
  const isChanged = trackId =>
    downloads[trackId]?.state !== previousDownloads[trackId]?.state;
  return (
    Object.keys(downloads).some(isChanged) ||
    Object.keys(previousDownloads).some(isChanged)
  );
}

/** Runs the transfers and the sync while a user is signed in. Sign-out deletes every file. */
export function startDownloads() {
  const controller = new AbortController();
  const { signal } = controller;

  const requestSync = createSerialTask(async () => {
    if (!signal.aborted && selectIsOnline(useConnectionStore.getState())) {
      // A failed sync is repeated when the server is reachable again.
      await Promise.allSettled([syncDownloads(signal)]);
    }
  });
  const unsubscribeFunctions = [
    useDownloadStore.subscribe(
      (state, previousState) =>
        hasStateChange(state, previousState) && requestSync(),
    ),
    useConnectionStore.subscribe(requestSync),
    subscribeToChannel('library', {
      onSubscribed: requestSync,
      onEvent: ({ data }) => data.resource === 'downloads' && requestSync(),
    }),
    subscribeToChannel('catalog', {
      onEvent: ({ data }) => data.trackIds.some(getDownload) && requestSync(),
    }),
    subscribeToChannel('account', {
      onEvent: ({ type }) => type === 'account.changed' && requestSync(),
    }),
    focusManager.subscribe(isFocused => isFocused && requestSync()),
  ];

  // The reconciliation would take a running transfer's file for an unused one.
  Promise.allSettled([reconcileFiles()]).then(() => {
    if (!signal.aborted) {
      runTransferQueue(signal);
      requestSync();
    }
  });

  return ({ isSignOut }) => {
    controller.abort();
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    if (isSignOut) {
      removeAllFiles();
    }
  };
}
