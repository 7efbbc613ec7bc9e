import { ApiError } from '../api/ApiError';
import { meQuery } from '../api/me';
import { queryClient } from '../api/queryClient';
import { getBackoffDelay } from '../utils/backoff';
import { createSerialTask } from '../utils/createSerialTask';
import { showSnackbar } from '../utils/snackbar';
import { saveMissingArtwork } from './artworkFiles';
import { getWaitReason, subscribeToWaitReason } from './rules';
import { removeFiles } from './storedFiles';
import {
  getDownload,
  listDownloads,
  setTransferProgress,
  updateDownloads,
  useDownloadStore,
} from './stores';
import { transferTrack } from './transferTrack';

const MAX_CONCURRENT_TRANSFERS = 3;
const MAX_ATTEMPT_COUNT = 3;

function waitForBackoff(failureCount, signal) {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, getBackoffDelay(failureCount));
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

function isPermanentError(error) {
  return error instanceof ApiError && !error.isTransient;
}

async function transferWithRetries(options) {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await transferTrack(options);
    } catch (error) {
      const canRetry =
        attemptCount < MAX_ATTEMPT_COUNT && !isPermanentError(error);
      if (canRetry && !options.signal.aborted) {
        await waitForBackoff(attemptCount - 1, options.signal);
      }
      if (!canRetry || options.signal.aborted) {
        throw error;
      }
    }
  }
}

export function markDownloadFailed(trackId, error) {
  const failureMessage = isPermanentError(error)
    ? error.message
    : 'Download failed';
  updateDownloads({ [trackId]: { state: 'failed', failureMessage } });
  if (error.code === 'disk_full') {
    showSnackbar(failureMessage);
  } else if (error.code === 'paid_tier_required') {
    queryClient.invalidateQueries({ queryKey: meQuery.queryKey });
  }
}

async function runTransfer({ track, quality }, signal) {
  const onProgress = progress =>
    !signal.aborted && setTransferProgress(track.id, progress);
  onProgress(0);
  try {
    const file = await transferWithRetries({
      track,
      quality,
      signal,
      onProgress,
    });
    if (signal.aborted) {
      await removeFiles([file.fileName]);
    } else {
      updateDownloads({ [track.id]: { ...file, state: 'done' } });
    }
  } catch (error) {
    if (!signal.aborted) {
      markDownloadFailed(track.id, error);
    }
  }
}

/**
 * Transfers the queued downloads and their artwork until signal aborts. Losing
 * the connection or Wi-Fi suspends a transfer and does not count as a failure.
 */
export function runTransferQueue(signal) {
  const controllersByTrackId = new Map();
  const canTransfer = () => !signal.aborted && getWaitReason() === null;
  const requestArtwork = createSerialTask(() =>
    saveMissingArtwork({ signal, canTransfer }),
  );

  function releaseTransfers() {
    for (const [trackId, controller] of controllersByTrackId) {
      if (!canTransfer() || getDownload(trackId)?.state !== 'queued') {
        controllersByTrackId.delete(trackId);
        controller.abort();
        setTransferProgress(trackId, null);
      }
    }
  }

  function updateTransfers() {
    releaseTransfers();
    if (!canTransfer()) {
      return;
    }
    const nextDownloads = listDownloads()
      .filter(({ state }) => state === 'queued')
      .filter(({ track }) => !controllersByTrackId.has(track.id))
      .slice(0, MAX_CONCURRENT_TRANSFERS - controllersByTrackId.size);
    for (const download of nextDownloads) {
      const controller = new AbortController();
      controllersByTrackId.set(download.track.id, controller);
      runTransfer(download, controller.signal);
    }
    requestArtwork();
  }

  const unsubscribeFromRules = subscribeToWaitReason(updateTransfers);
  const unsubscribeFromStore = useDownloadStore.subscribe(
    (state, previousState) =>
      state.downloads !== previousState.downloads && updateTransfers(),
  );
  signal.addEventListener('abort', () => {
    unsubscribeFromRules();
    unsubscribeFromStore();
    releaseTransfers();
  });
  updateTransfers();
}
