import { services } from '../services/registry';
import { isDownloadPlayable } from './rules';
import { markFilesMissing } from './storedFiles';
import { getDownload } from './stores';

export function hasPlayableDownload(track) {
  return isDownloadPlayable(getDownload(track.id));
}

/** Resolves to the audio source of track's playable download, or to null. */
export async function findDownloadSource(track) {
  if (!hasPlayableDownload(track)) {
    return null;
  }
  const { fileName } = getDownload(track.id);
  if (!(await services.files.hasFile(fileName))) {
    markFilesMissing([track.id]);
    return null;
  }
  return {
    url: services.files.getUri(fileName),
    expiresAt: services.entitlements.getTierExpiresAt(),
  };
}
