/** Runs every step of the native builds that needs neither the Android SDK nor Xcode. */
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../command.mjs';
import { checkDevBundle, checkReleaseBundle } from './bundles.mjs';
import { checkAutolinking, checkCodegen } from './nativeModules.mjs';

const outputDirectory = path.join(ROOT_DIRECTORY, 'output/native');
rmSync(outputDirectory, { recursive: true, force: true });
mkdirSync(outputDirectory, { recursive: true });

checkAutolinking();
checkCodegen({ outputDirectory });
checkReleaseBundle({ platform: 'android', outputDirectory });
checkReleaseBundle({ platform: 'ios', outputDirectory });
// One platform suffices: the release bundles have already resolved every platform-specific file.
checkDevBundle({ platform: 'android', outputDirectory });
