import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { captureCommand, exitWithError, ROOT_DIRECTORY } from '../command.mjs';

const MAX_BYTECODE_MEGABYTES = 6.5;
const SERVER_URL = 'https://check-native.invalid';
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Writes a bundle as Gradle and Xcode do, and returns its sources relative to the root. */
function createBundle({ platform, entryFile, isDev, bundlePath }) {
  const sourceMapPath = `${bundlePath}.map`;
  captureCommand(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entryFile}`,
      `--dev=${isDev}`,
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${bundlePath}.assets`,
    ],
    { env: { ...process.env, PORTSIDE_SERVER_URL: SERVER_URL } },
  );
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => path.relative(ROOT_DIRECTORY, source));
}

/** Compiles `bundlePath` with a release build's flags, and returns the size in megabytes. */
function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-w', '-O', '-emit-binary', '-output-source-map'];
  captureCommand(HERMESC_PATH, [...flags, '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size / 1e6;
}

function isDevSource(source) {
  return source.startsWith('dev/');
}

export function checkReleaseBundle({ platform, outputDirectory }) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sources = createBundle({
    platform,
    entryFile: 'index.js',
    isDev: false,
    bundlePath,
  });

  const devSources = sources.filter(isDevSource);
  if (devSources.length > 0) {
    exitWithError(
      `The ${platform} release bundle contains ${devSources.join(', ')}.`,
    );
  }
  if (!readFileSync(bundlePath, 'utf8').includes(SERVER_URL)) {
    exitWithError(
      `PORTSIDE_SERVER_URL was not inlined into the ${platform} release bundle.`,
    );
  }

  const megabytes = compileBytecode(bundlePath);
  console.log(
    `Release bundle (${platform}): ${sources.length} modules, none from dev/, ` +
      `${megabytes.toFixed(2)} MB of Hermes bytecode`,
  );
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    exitWithError(
      `The ${platform} bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB.`,
    );
  }
}

export function checkDevBundle({ platform, outputDirectory }) {
  const bundlePath = path.join(outputDirectory, `${platform}.dev.bundle`);
  const sources = createBundle({
    platform,
    entryFile: 'dev/index.js',
    isDev: true,
    bundlePath,
  });

  // Also proves that isDevSource matches the paths that source maps really contain.
  const devSourceCount = sources.filter(isDevSource).length;
  if (devSourceCount === 0) {
    exitWithError('The source map of dev/index.js lists no source under dev/.');
  }
  console.log(
    `Debug bundle (${platform}): ${sources.length} modules, ${devSourceCount} from dev/`,
  );
}
