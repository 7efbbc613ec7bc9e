import { ApiError } from '../api/ApiError';
import { api } from '../api/client';
import { services } from '../services/registry';
import { createFileName, removeFiles } from './storedFiles';

// The app's own storage, with the unsent plays, must stay writable.
const RESERVED_BYTES = 20 * 1000 * 1000;

async function assertFreeSpace(byteCount) {
  if ((await services.files.getFreeBytes()) < byteCount + RESERVED_BYTES) {
    throw new ApiError({
      status: 0,
      code: 'disk_full',
      message: 'Your phone is full. Free up some space.',
    });
  }
}

/**
 * Makes one attempt, with a new URL. Resolves to { fileName, bytes } of the
 * complete file. When it rejects, it leaves no file.
 */
export async function transferTrack({ track, quality, signal, onProgress }) {
  const { url, bytes } = await api.get('/tracks/{trackId}/download', {
    path: { trackId: track.id },
    query: { quality },
  });
  await assertFreeSpace(bytes);

  const fileName = createFileName(track.id, 'm4a');
  try {
    const byteCount = await services.files.downloadFile({
      url,
      fileName,
      signal,
      onProgress: writtenBytes => onProgress(writtenBytes / bytes),
    });
    if (byteCount !== bytes) {
      throw new Error(`${fileName} has ${byteCount} of ${bytes} bytes.`);
    }
    return { fileName, bytes };
  } catch (error) {
    await removeFiles([fileName]);
    // Each platform words a full disk differently, so the free space decides.
    await assertFreeSpace(bytes);
    throw error;
  }
}
