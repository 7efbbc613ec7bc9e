const path = require('node:path');
const getPort = require('get-port');
const { startTestServer } = require('../../dev/testServer');

const ROOT_DIRECTORY = path.join(__dirname, '..', '..');

/** Closing a page resets its WebSocket, which Vite's proxy would log as an error. */
function createPreviewLogger(vite) {
  const logger = vite.createLogger('error');
  return {
    ...logger,
    error(message, options) {
      const isClosedPage =
        message.includes('ws proxy') &&
        ['ECONNRESET', 'EPIPE'].includes(options?.error?.code);
      if (!isClosedPage) {
        logger.error(message, options);
      }
    },
  };
}

async function startPreview(serverUrl) {
  process.env.SERVER_URL = serverUrl;
  const vite = await import('vite');
  const config = {
    configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mjs'),
    logLevel: 'error',
    customLogger: createPreviewLogger(vite),
    build: {
      outDir: path.join(ROOT_DIRECTORY, 'output/preview'),
      emptyOutDir: true,
      minify: false,
    },
    preview: { host: '127.0.0.1', port: await getPort({ host: '127.0.0.1' }) },
  };
  await vite.build(config);
  return vite.preview(config);
}

/** Starts the server with demo data, a worker and a build of the preview. */
module.exports = async function setUpServers() {
  const server = await startTestServer({
    name: 'e2e',
    hasDemoData: true,
    hasWorker: true,
  });
  const preview = await startPreview(server.serverUrl).catch(async error => {
    await server.stop();
    throw error;
  });
  process.env.PREVIEW_URL = preview.resolvedUrls.local[0];

  return async () => {
    await preview.close();
    await server.stop();
  };
};
