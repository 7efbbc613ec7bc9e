import * as fileSystem from '@dr.pogodin/react-native-fs';
import { files } from '../../src/services/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  completeHandlerIOS: jest.fn(),
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
  stopDownload: jest.fn(),
}));

const JOB_ID = 7;
const PENDING_RESULT = new Promise(() => {});

/** Resolves once the library's job has started. */
async function startDownload(result) {
  const controller = new AbortController();
  let transfer;
  const jobOptions = await new Promise(resolve => {
    fileSystem.downloadFile.mockImplementation(options => {
      resolve(options);
      return { jobId: JOB_ID, promise: Promise.resolve(result) };
    });
    transfer = files.downloadFile({
      url: 'https://portside.example/high.m4a',
      fileName: '1.m4a',
      signal: controller.signal,
    });
  });
  return { controller, jobOptions, transfer };
}

beforeEach(() => jest.clearAllMocks());

test('a download resolves to the bytes written at the path that getUri names', async () => {
  const { jobOptions, transfer } = await startDownload({
    statusCode: 200,
    bytesWritten: 512,
  });

  await expect(transfer).resolves.toBe(512);
  expect(files.getUri('1.m4a')).toBe(`file://${jobOptions.toFile}`);
});

test('the directory is excluded from the iOS backup', async () => {
  await startDownload(PENDING_RESULT);

  expect(fileSystem.mkdir).toHaveBeenCalledWith('/documents/downloads', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('an HTTP error, for which the library resolves, rejects', async () => {
  const { transfer } = await startDownload({ statusCode: 410 });

  await expect(transfer).rejects.toThrow('410');
});

test('an abort stops the job and rejects without its result', async () => {
  const { controller, transfer } = await startDownload(PENDING_RESULT);

  controller.abort();

  await expect(transfer).rejects.toThrow('aborted');
  expect(fileSystem.stopDownload).toHaveBeenCalledWith(JOB_ID);
});

test('a resumable interruption, which the library never settles, rejects', async () => {
  const { jobOptions, transfer } = await startDownload(PENDING_RESULT);

  jobOptions.resumable({ jobId: JOB_ID });

  await expect(transfer).rejects.toThrow('interrupted');
});

test('iOS is told when a background job has been handled', async () => {
  const { transfer } = await startDownload({ statusCode: 200 });

  await transfer;

  expect(fileSystem.completeHandlerIOS).toHaveBeenCalledWith(JOB_ID);
});
