import path from 'node:path';

import { exitWithError, ROOT_DIRECTORY } from '../command.mjs';

function readPort(name, defaultPort) {
  const port = Number(process.env[name] || defaultPort);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    exitWithError(
      `${name} must be an integer from 1024 to 65535; got "${process.env[name]}".`,
    );
  }
  return port;
}

export const PORTS = {
  SERVER_PORT: readPort('SERVER_PORT', 8000),
  METRO_PORT: readPort('METRO_PORT', 8081),
  PREVIEW_PORT: readPort('PREVIEW_PORT', 5173),
};

// Loopback by default: the development settings let anyone sign in as anyone.
export const SERVER_HOST = process.env.SERVER_HOST || '127.0.0.1';

const reachableHost = ['127.0.0.1', '0.0.0.0'].includes(SERVER_HOST)
  ? 'localhost'
  : SERVER_HOST;

export const SERVER_URL = `http://${reachableHost}:${PORTS.SERVER_PORT}`;
export const METRO_URL = `http://${reachableHost}:${PORTS.METRO_PORT}`;
export const PREVIEW_URL = `http://localhost:${PORTS.PREVIEW_PORT}/preview/`;
export const REDIS_URL = process.env.REDIS_URL || 'redis://localhost:6379/0';

export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
