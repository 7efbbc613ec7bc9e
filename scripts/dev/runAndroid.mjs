import path from 'node:path';

import { runCommand } from '../command.mjs';
import { PORTS } from './settings.mjs';

const { ANDROID_HOME } = process.env;
const adbPath = ANDROID_HOME
  ? path.join(ANDROID_HOME, 'platform-tools', 'adb')
  : 'adb';
const serverSocket = `tcp:${PORTS.SERVER_PORT}`;

runCommand('react-native', [
  'run-android',
  '--no-packager',
  `--port=${PORTS.METRO_PORT}`,
  ...process.argv.slice(2),
]);
// Second, because run-android starts an emulator when no device is attached. It forwards only
// Metro's port.
runCommand(adbPath, ['reverse', serverSocket, serverSocket]);
