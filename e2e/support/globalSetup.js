const path = require('node:path');
const getPort = require('get-port');
const { startTestServer } = require('../../dev/testServer');

const ROOT_DIRECTORY = path.join(__dirname, '..', '..');

async function startPreview(serverUrl) {
  process.env.SERVER_URL = serverUrl;
  const vite = await import('vite');
  const config = {
    configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mjs'),
    logLevel: 'error',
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
