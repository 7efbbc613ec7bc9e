import { services } from '../services/registry';
import { listDownloads, updateDownloads, useDownloadStore } from './stores';

/**
 * The name is unique, because an aborted native job can still write to its
 * file. It holds no title, so the player always finds the extension.
 */
export function createFileName(prefix, extension) {
  return `${prefix}-${Math.random().toString(36).slice(2)}.${extension}`;
}

/** A file that cannot be removed now is removed by reconcileFiles at the next launch. */
export function removeFiles(fileNames) {
  return Promise.allSettled(
    fileNames.map(fileName => services.files.removeFile(fileName)),
  );
}

export async function removeAllFiles() {
  await removeFiles(await services.files.listFileNames());
}

export function markFilesMissing(trackIds) {
  const changes = { state: 'missing', fileName: null, bytes: 0 };
  updateDownloads(Object.fromEntries(trackIds.map(id => [id, changes])));
}

/** Marks the downloads whose file is gone, and removes the files of no download. */
export async function reconcileFiles() {
  const storedNames = new Set(await services.files.listFileNames());
  const doneDownloads = listDownloads().filter(({ state }) => state === 'done');
  const artworkEntries = Object.entries(
    useDownloadStore.getState().artworkFileNames,
  );

  markFilesMissing(
    doneDownloads
      .filter(({ fileName }) => !storedNames.has(fileName))
      .map(({ track }) => track.id),
  );
  const storedArtworkEntries = artworkEntries.filter(([, fileName]) =>
    storedNames.has(fileName),
  );
  if (storedArtworkEntries.length < artworkEntries.length) {
    useDownloadStore.setState({
      artworkFileNames: Object.fromEntries(storedArtworkEntries),
    });
  }

  const usedNames = new Set([
    ...doneDownloads.map(({ fileName }) => fileName),
    ...artworkEntries.map(([, fileName]) => fileName),
  ]);
  await removeFiles([...storedNames].filter(name => !usedNames.has(name)));
}
