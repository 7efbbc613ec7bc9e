import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { captureCommand, exitWithError, ROOT_DIRECTORY } from '../command.mjs';

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Returns the manifest of each direct dependency that ships native code. */
function listNativePackages() {
  const hasPodspec = directory =>
    readdirSync(directory).some(file => file.endsWith('.podspec'));
  return Object.keys(readManifest(ROOT_DIRECTORY).dependencies)
    .filter(name => name !== 'react-native')
    .map(name => path.join(ROOT_DIRECTORY, 'node_modules', name))
    .filter(hasPodspec)
    .map(readManifest);
}

export function checkAutolinking() {
  const { project, dependencies } = JSON.parse(
    captureCommand('react-native', ['config']),
  );
  const names = listNativePackages().map(({ name }) => name);

  for (const platform of ['android', 'ios']) {
    if (!project[platform]) {
      exitWithError(`react-native config finds no ${platform} project.`);
    }
    const unlinkedNames = names.filter(
      name => !dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      exitWithError(
        `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}.`,
      );
    }
  }
  console.log(`Autolinking: ${names.length} native packages on both platforms`);
}

export function checkCodegen({ outputDirectory }) {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  captureCommand('react-native', [
    'codegen',
    '--platform=all',
    `--outputPath=${codegenDirectory}`,
  ]);

  // The command exits with status 0 on some failures, so its output is the evidence.
  const specNames = listNativePackages()
    .map(({ codegenConfig }) => codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(({ name }) => name);
  const missingFiles = specNames
    .flatMap(name => [
      `android/app/build/generated/source/codegen/jni/${name}.h`,
      `build/generated/ios/ReactCodegen/${name}/${name}.h`,
    ])
    .filter(file => !existsSync(path.join(codegenDirectory, file)));
  if (missingFiles.length > 0) {
    exitWithError(`Codegen did not write ${missingFiles.join(', ')}.`);
  }
  console.log(`Codegen: ${specNames.length} specifications on both platforms`);
}
