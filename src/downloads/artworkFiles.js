import { getServerUrl } from '../api/client';
import { services } from '../services/registry';
import { createFileName, removeFiles } from './storedFiles';
import { listDownloads, useDownloadStore } from './stores';

function collectArtworkPaths() {
  return new Set(
    listDownloads().flatMap(({ track }) => Object.values(track.artwork ?? {})),
  );
}

/** Removes the images that no remaining download shows. An album's tracks share theirs. */
export function removeUnusedArtwork() {
  const usedPaths = collectArtworkPaths();
  const entries = Object.entries(useDownloadStore.getState().artworkFileNames);
  useDownloadStore.setState({
    artworkFileNames: Object.fromEntries(
      entries.filter(([urlPath]) => usedPaths.has(urlPath)),
    ),
  });
  return removeFiles(
    entries
      .filter(([urlPath]) => !usedPaths.has(urlPath))
      .map(([, fileName]) => fileName),
  );
}

async function saveImage(urlPath, signal) {
  const fileName = createFileName('artwork', 'jpg');
  const url = getServerUrl(urlPath);
  const [transfer] = await Promise.allSettled([
    services.files.downloadFile({ url, fileName, signal }),
  ]);
  const isUsed = !signal.aborted && collectArtworkPaths().has(urlPath);
  if (transfer.status === 'fulfilled' && isUsed) {
    useDownloadStore.setState(({ artworkFileNames }) => ({
      artworkFileNames: { ...artworkFileNames, [urlPath]: fileName },
    }));
  } else {
    await removeFiles([fileName]);
  }
}

/** Saves each size of the downloads' covers. A failed image waits for the next call. */
export async function saveMissingArtwork({ signal, canTransfer }) {
  const { artworkFileNames } = useDownloadStore.getState();
  for (const urlPath of collectArtworkPaths()) {
    if (!artworkFileNames[urlPath] && canTransfer()) {
      await saveImage(urlPath, signal);
    }
  }
}
