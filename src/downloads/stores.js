import { createStore } from '../storage/createStore';
import { STORAGE_KEYS } from '../storage/keys';

/**
 * @typedef {object} Download
 * @property {import('../api/schema').components['schemas']['Track']} track
 * @property {number} sequenceNumber The order in which tracks were requested.
 * @property {'queued' | 'done' | 'failed' | 'missing'} state It stays queued
 *   during the transfer, so one that the system interrupts restarts at launch.
 * @property {string} quality
 * @property {string | null} fileName Relative to the downloads directory.
 * @property {number} bytes
 * @property {string | null} failureMessage
 * @property {'available' | 'crewOnly' | 'hidden' | 'removed'} availability
 * @property {string | null} reportedState The state that the server holds.
 */

/** downloads is keyed by track ID, and artworkFileNames by the image's URL path. */
export const useDownloadStore = createStore(
  { downloads: {}, artworkFileNames: {}, nextSequenceNumber: 1 },
  {
    storageKey: STORAGE_KEYS.downloads,
    mapNames: ['downloads', 'artworkFileNames'],
    version: 2,
    // Version 1 stored the same state as one value. The write after a migration splits it.
    migrate: state => state,
  },
);

/** The progress of each running transfer, from 0 to 1, by track ID. */
export const useTransferStore = createStore({ progressByTrackId: {} });

/** @returns {Download | undefined} */
export function getDownload(trackId) {
  return useDownloadStore.getState().downloads[trackId];
}

/** @returns {Download[]} In the order requested. */
export function listDownloads(
  downloads = useDownloadStore.getState().downloads,
) {
  return Object.values(downloads).sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

/** Applies changes by track ID. It ignores a download that was removed meanwhile. */
export function updateDownloads(changesByTrackId) {
  const { downloads } = useDownloadStore.getState();
  const updatedEntries = Object.entries(changesByTrackId)
    .filter(([trackId]) => trackId in downloads)
    .map(([trackId, changes]) => [
      trackId,
      { ...downloads[trackId], ...changes },
    ]);
  if (updatedEntries.length > 0) {
    useDownloadStore.setState({
      downloads: { ...downloads, ...Object.fromEntries(updatedEntries) },
    });
  }
}

/** progress is null once the transfer has ended. */
export function setTransferProgress(trackId, progress) {
  const progressByTrackId = {
    ...useTransferStore.getState().progressByTrackId,
    [trackId]: progress,
  };
  if (progress === null) {
    delete progressByTrackId[trackId];
  }
  useTransferStore.setState({ progressByTrackId });
}
