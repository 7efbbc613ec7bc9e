// Runs the real server, on its own database, for Jest and the Chromium tests.
const { execFile, spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { promisify } = require('node:util');
const getPort = require('get-port');

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const LOG_DIRECTORY = path.join(__dirname, '..', 'output', 'logs');
const STARTUP_TIMEOUT_MS = 120 * 1000;

async function waitUntilHealthy({ serverUrl, logPath }) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(`${serverUrl}/api/v1/health`).catch(
      () => null,
    );
    if (response?.ok) {
      return;
    }
    await sleep(200);
  }
  throw new Error(`The server at ${serverUrl} did not start. See ${logPath}.`);
}

/**
 * @param {string} options.name Names the log file.
 * @param {boolean} [options.hasDemoData] DEMO_DATA_DIRECTORY, if set, is copied instead of seeding.
 * @param {boolean} [options.hasWorker] Also starts a Celery worker.
 */
async function startTestServer({ name, hasDemoData, hasWorker }) {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'portside-'));
  const port = await getPort({ host: '127.0.0.1' });
  const serverUrl = `http://127.0.0.1:${port}`;
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DJANGO_SETTINGS_MODULE: 'dev.settings',
      DATA_DIRECTORY: dataDirectory,
      PUBLIC_URL: serverUrl,
      REDIS_KEY_PREFIX: path.basename(dataDirectory),
    },
  };
  const runCommand = command =>
    promisify(execFile)(PYTHON_PATH, ['manage.py', command], options);

  if (hasDemoData && process.env.DEMO_DATA_DIRECTORY) {
    fs.cpSync(process.env.DEMO_DATA_DIRECTORY, dataDirectory, {
      recursive: true,
      dereference: true,
    });
  }
  await runCommand('migrate');
  if (hasDemoData) {
    await runCommand('seed_demo');
  }

  fs.mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logPath = path.join(LOG_DIRECTORY, `${name}.log`);
  const log = fs.openSync(logPath, 'w');
  const commands = [
    `uvicorn config.asgi:application --port ${port} --timeout-keep-alive 120`,
  ];
  if (hasWorker) {
    commands.push('celery --app config worker --pool threads --concurrency 2');
  }
  const processes = commands.map(command =>
    spawn(PYTHON_PATH, ['-m', ...command.split(' ')], {
      ...options,
      stdio: ['ignore', log, log],
    }),
  );
  const exits = processes.map(child => once(child, 'exit'));

  async function stopServer() {
    processes.forEach(child => child.kill('SIGKILL'));
    await Promise.all(exits);
    fs.rmSync(dataDirectory, { recursive: true, force: true });
  }

  await waitUntilHealthy({ serverUrl, logPath }).catch(async error => {
    await stopServer();
    throw error;
  });
  return { serverUrl, stop: stopServer };
}

module.exports = { startTestServer };
