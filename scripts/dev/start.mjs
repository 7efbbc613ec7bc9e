import { setTimeout as delay } from 'node:timers/promises';

import concurrently from 'concurrently';

import { exitWithError, ROOT_DIRECTORY, runCommand } from '../command.mjs';
import { listPrerequisiteErrors } from './prerequisites.mjs';
import {
  METRO_URL,
  PORTS,
  PREVIEW_URL,
  PYTHON_PATH,
  REDIS_URL,
  SERVER_DIRECTORY,
  SERVER_HOST,
  SERVER_URL,
} from './settings.mjs';

const POLL_INTERVAL_MS = 500;
const KILL_TIMEOUT_MS = 10_000;

const env = {
  PORTSIDE_SERVER_URL: SERVER_URL,
  PUBLIC_URL: SERVER_URL,
  ...process.env,
  ...PORTS,
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PYTHONUNBUFFERED: '1',
  REDIS_URL,
  SERVER_HOST,
  SERVER_URL,
};

const COMMANDS = [
  {
    name: 'server',
    cwd: SERVER_DIRECTORY,
    command:
      '.venv/bin/uvicorn config.asgi:application --host "$SERVER_HOST" --port "$SERVER_PORT" ' +
      '--reload --reload-dir config --reload-dir dev --reload-dir portside ' +
      '--timeout-graceful-shutdown 2 --no-access-log',
  },
  {
    name: 'celery',
    cwd: SERVER_DIRECTORY,
    command:
      '.venv/bin/celery --app config --quiet worker --beat --concurrency 2',
  },
  {
    name: 'metro',
    command:
      'react-native start --host "$SERVER_HOST" --port "$METRO_PORT" --no-interactive',
  },
  { name: 'preview', command: 'vite --config dev/preview/vite.config.mjs' },
];

function runManagementCommand(...args) {
  runCommand(PYTHON_PATH, ['manage.py', ...args], {
    cwd: SERVER_DIRECTORY,
    env,
  });
}

async function waitUntilServing(url) {
  const isServing = () =>
    fetch(url).then(
      response => response.ok,
      () => false,
    );
  while (!(await isServing())) {
    await delay(POLL_INTERVAL_MS);
  }
}

async function printAddressesWhenReady() {
  const urls = [
    `${SERVER_URL}/api/v1/health`,
    `${METRO_URL}/status`,
    PREVIEW_URL,
  ];
  await Promise.all(urls.map(waitUntilServing));
  console.log(`
Portside is ready. Ctrl-C stops everything.

  App preview      ${PREVIEW_URL}
  Website and API  ${SERVER_URL}
  Metro            ${METRO_URL} (for npm run android and npm run ios)
`);
}

const errors = await listPrerequisiteErrors();
if (errors.length > 0) {
  exitWithError(errors.join('\n'));
}

console.log(
  'Preparing the database. The first run also creates the demo data.',
);
runManagementCommand('migrate', '--verbosity', '0');
runManagementCommand('seed_demo');

const { result } = concurrently(
  COMMANDS.map(command => ({ ...command, env })),
  {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    killTimeout: KILL_TIMEOUT_MS,
    padPrefix: true,
    prefixColors: 'auto',
  },
);
// An explicit exit, because the readiness poll may still be running.
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
await printAddressesWhenReady();
