// Keeps the server's Download rows for this device equal to the store.
import { api } from '../api/client';
import { meQuery } from '../api/me';
import { queryClient } from '../api/queryClient';
import { getServerTime } from '../api/serverClock';
import { removeAllDownloads, removeDownloads } from './commands';
import { getDeletionTime } from './rules';
import { getDownload, listDownloads, updateDownloads } from './stores';
import { markDownloadFailed } from './transferQueue';

const DOWNLOAD_ROUTE = '/library/downloads/{trackId}';

function isRetentionOver() {
  const deletionTime = getDeletionTime();
  return deletionTime !== null && deletionTime <= getServerTime();
}

/** The stored expiry can predate a renewal, so only a new reply permits deletion. */
async function removeExpiredDownloads(signal) {
  if (listDownloads().length === 0 || !isRetentionOver()) {
    return;
  }
  const me = await meQuery.queryFn();
  if (!signal.aborted) {
    queryClient.setQueryData(meQuery.queryKey, me);
    if (isRetentionOver()) {
      await removeAllDownloads();
    }
  }
}

/** A reported download without a row was removed in the web library. */
function applyServerRows(rows) {
  const rowTrackIds = new Set(rows.map(row => row.trackId));
  const removedTrackIds = listDownloads()
    .filter(({ reportedState }) => reportedState !== null)
    .map(({ track }) => track.id)
    .filter(trackId => !rowTrackIds.has(trackId));
  if (removedTrackIds.length > 0) {
    removeDownloads(removedTrackIds);
  }
  const availabilityChanges = rows
    .filter(row => row.availability !== getDownload(row.trackId)?.availability)
    .map(({ trackId, availability }) => [trackId, { availability }]);
  updateDownloads(Object.fromEntries(availabilityChanges));
}

function getUnreportedState({ state, reportedState }) {
  const serverState = state === 'missing' ? 'failed' : state;
  // The server may have refused to create the row of a failed download.
  const needsRow = reportedState !== null || serverState !== 'failed';
  return needsRow && serverState !== reportedState ? serverState : null;
}

async function reportDownload(trackId, signal) {
  const download = getDownload(trackId);
  const state = download && getUnreportedState(download);
  if (!state || signal.aborted) {
    return;
  }
  try {
    await api.put(DOWNLOAD_ROUTE, {
      path: { trackId },
      body: { state, quality: download.quality, bytes: download.bytes },
    });
    if (!signal.aborted) {
      updateDownloads({ [trackId]: { reportedState: state } });
    }
  } catch (error) {
    if (error.isTransient || signal.aborted) {
      throw error;
    }
    markDownloadFailed(trackId, error);
  }
}

/** Rejects when a request fails. Runs must not overlap, or a new row looks removed. */
export async function syncDownloads(signal) {
  await removeExpiredDownloads(signal);
  const { results: rows } = await api.get('/library/downloads');
  if (signal.aborted) {
    return;
  }
  applyServerRows(rows);
  for (const { trackId } of rows) {
    if (!getDownload(trackId) && !signal.aborted) {
      await api.delete(DOWNLOAD_ROUTE, { path: { trackId } });
    }
  }
  for (const { track } of listDownloads()) {
    await reportDownload(track.id, signal);
  }
}
