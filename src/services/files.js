import {
  completeHandlerIOS,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  getFSInfo,
  mkdir,
  readdir,
  stopDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

// iOS moves this directory when the app is updated, so callers store only file names.
const DIRECTORY_PATH = `${DocumentDirectoryPath}/downloads`;
const PROGRESS_INTERVAL_MS = 250;
const CONNECTION_TIMEOUT_MS = 15 * 1000;

function getPath(fileName) {
  return `${DIRECTORY_PATH}/${fileName}`;
}

function createDirectory() {
  return mkdir(DIRECTORY_PATH, { NSURLIsExcludedFromBackupKey: true });
}

function runDownloadJob({ url, fileName, signal, onProgress }) {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: getPath(fileName),
      background: true,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      // On iOS, a resumable interruption calls this and leaves promise pending.
      resumable: () => reject(new Error(`Job ${jobId} was interrupted.`)),
    });

    function abortJob() {
      stopDownload(jobId);
      reject(new Error(`Job ${jobId} was aborted.`));
    }

    signal.addEventListener('abort', abortJob);
    promise.then(resolve, reject).finally(() => {
      signal.removeEventListener('abort', abortJob);
      if (Platform.OS === 'ios') {
        completeHandlerIOS(jobId);
      }
    });
  });
}

/** The files of the downloads directory, by name. */
export const files = {
  getUri: fileName => `file://${getPath(fileName)}`,
  hasFile: fileName => exists(getPath(fileName)),
  getFreeBytes: async () => (await getFSInfo()).freeSpace,

  async listFileNames() {
    await createDirectory();
    return readdir(DIRECTORY_PATH);
  },

  /** Resolves to the byte count. It can leave a partial file when it rejects. */
  async downloadFile({ url, fileName, signal, onProgress }) {
    await createDirectory();
    if (signal.aborted) {
      throw new Error(`The download of ${fileName} was aborted.`);
    }
    const { statusCode, bytesWritten } = await runDownloadJob({
      url,
      fileName,
      signal,
      onProgress,
    });
    // The library resolves for an HTTP error too.
    if (statusCode !== 200) {
      throw new Error(`The download of ${fileName} returned ${statusCode}.`);
    }
    return bytesWritten;
  },

  /** Rejects if the file does not exist. */
  removeFile: fileName => unlink(getPath(fileName)),
};
