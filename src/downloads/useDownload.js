import { useMemo, useSyncExternalStore } from 'react';
import { useEntitlements } from '../hooks/useEntitlements';
import { downloadTracks, removeDownloads } from './commands';
import { getWaitReason, hasTrackAccess, subscribeToWaitReason } from './rules';
import { listDownloads, useDownloadStore, useTransferStore } from './stores';

function getCombinedStatus(states) {
  if (states.includes('queued')) {
    return 'downloading';
  }
  if (states.includes('failed')) {
    return 'failed';
  }
  const isDone = states.length > 0 && states.every(state => state === 'done');
  return isDone ? 'done' : 'none';
}

/**
 * The download state of a track, an album or a playlist. status is 'none',
 * 'downloading', 'done' or 'failed', and progress runs from 0 to 1.
 */
export function useDownload(tracks) {
  useEntitlements();
  const downloads = useDownloadStore(state => state.downloads);
  const trackIds = tracks
    .filter(track => track.id in downloads || hasTrackAccess(track))
    .map(track => track.id);
  const states = trackIds.map(id => downloads[id]?.state);
  const doneCount = states.filter(state => state === 'done').length;
  const runningProgress = useTransferStore(({ progressByTrackId }) =>
    trackIds.reduce((sum, id) => sum + (progressByTrackId[id] ?? 0), 0),
  );

  return {
    status: getCombinedStatus(states),
    progress: Math.min((doneCount + runningProgress) / (states.length || 1), 1),
    download: () => downloadTracks(tracks),
    cancel: () =>
      removeDownloads(trackIds.filter(id => downloads[id]?.state === 'queued')),
    remove: () => removeDownloads(trackIds),
  };
}

/** Returns every download, in any state, in the order requested. */
export function useDownloads() {
  const downloads = useDownloadStore(state => state.downloads);
  return useMemo(() => listDownloads(downloads), [downloads]);
}

/** Returns the tracks whose file is complete, locked ones included. */
export function useDownloadedTracks() {
  const downloads = useDownloads();
  return useMemo(
    () =>
      downloads
        .filter(({ state }) => state === 'done')
        .map(({ track }) => track),
    [downloads],
  );
}

export function useDownloadedBytes() {
  return useDownloads().reduce((sum, { bytes }) => sum + bytes, 0);
}

export function useWaitReason() {
  return useSyncExternalStore(subscribeToWaitReason, getWaitReason);
}
