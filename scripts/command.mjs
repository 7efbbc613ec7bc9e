import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export function exitWithError(message) {
  console.error(`\n${message}\n`);
  process.exit(1);
}

/** Runs `program` to completion in the repository root, and exits if it fails. */
export function runCommand(program, args, options = {}) {
  const { error, status, signal, stdout } = spawnSync(program, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'inherit',
    ...options,
  });
  if (status !== 0) {
    process.stdout.write(stdout ?? '');
    const cause = error?.message ?? signal ?? `exit status ${status}`;
    exitWithError(`Command failed (${cause}): ${[program, ...args].join(' ')}`);
  }
  return stdout;
}

/** Like runCommand, but returns the standard output and prints it only on failure. */
export function captureCommand(program, args, options = {}) {
  return runCommand(program, args, {
    ...options,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
