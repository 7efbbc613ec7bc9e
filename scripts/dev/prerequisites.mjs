import { spawnSync } from 'node:child_process';

import getPort from 'get-port';
import which from 'which';

import { PORTS, PYTHON_PATH, REDIS_URL } from './settings.mjs';

const PING_REDIS =
  'import os, redis; redis.from_url(os.environ["REDIS_URL"], socket_timeout=3).ping()';

function canRunPython(source) {
  const env = { ...process.env, REDIS_URL };
  return spawnSync(PYTHON_PATH, ['-c', source], { env }).status === 0;
}

function checkServerPackagesAndRedis() {
  if (!canRunPython('import celery, django, redis, uvicorn')) {
    return "The server's packages are missing from server/.venv. Run: poetry -C server install";
  }
  if (!canRunPython(PING_REDIS)) {
    const urlWithoutCredentials = REDIS_URL.replace(/\/\/.*@/, '//');
    return `Redis does not answer at ${urlWithoutCredentials}. Start redis-server, or set REDIS_URL.`;
  }
  return null;
}

function checkFfmpeg() {
  return which.sync('ffmpeg', { nothrow: true })
    ? null
    : 'ffmpeg is not on PATH. Install it with your package manager.';
}

async function checkPort([name, port]) {
  return (await getPort({ port })) === port
    ? null
    : `Port ${port} is in use. Stop the process that listens on it, or set ${name}.`;
}

/** Returns one message for each missing prerequisite or busy network port. */
export async function listPrerequisiteErrors() {
  const portErrors = await Promise.all(Object.entries(PORTS).map(checkPort));
  return [checkServerPackagesAndRedis(), checkFfmpeg(), ...portErrors].filter(
    Boolean,
  );
}
