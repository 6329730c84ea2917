// Checks what can be checked of a release without the Android SDK or Xcode.
// Usage: npm run check:release
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import licenses from '../src/assets/licenses.generated.json';
import {
  buildReleaseBundle,
  findPackageDirectories,
  type Platform,
  PLATFORMS,
  runReactNativeCli,
} from './support/releaseBundle';

const MAX_BYTECODE_MEGABYTES = 5;
const APP_SOURCE_PATTERN =
  /^(src\/|node_modules\/|index\.js$|app\.json$|__prelude__$)/;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
  const nativeLibraries = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(path.join('node_modules', name)).some(fileName =>
        fileName.endsWith('.podspec'),
      ),
  );
  for (const name of nativeLibraries) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
  console.log(`${nativeLibraries.length} native libraries are autolinked`);
}

function checkSources(sourcePaths: string[]): void {
  const unexpectedPaths = sourcePaths.filter(
    sourcePath => !APP_SOURCE_PATTERN.test(sourcePath),
  );
  assert(
    unexpectedPaths.length === 0,
    `The bundle holds files from outside src/: ${unexpectedPaths.join(', ')}`,
  );
}

function checkLicenses(sourcePaths: string[]): void {
  for (const name of findPackageDirectories(sourcePaths).keys()) {
    assert(
      licenses.notices.some(notice => notice.name === name),
      `${name} is bundled without a licence notice; run npm run generate:licenses`,
    );
  }
}

/** Compiles the bundle at `bundlePath` and returns the bytecode's size in MB. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    // As in a native build, -output-source-map moves debug data out of the bytecode.
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  return statSync(bytecodePath).size / 1_000_000;
}

function checkBundle(platform: Platform): void {
  const { bundlePath, sourcePaths } = buildReleaseBundle(platform);
  checkSources(sourcePaths);
  checkLicenses(sourcePaths);
  const megabytes = compileBytecode(bundlePath);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${megabytes.toFixed(2)} MB of bytecode`,
  );
  assert(
    megabytes < MAX_BYTECODE_MEGABYTES,
    `The ${platform} bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`,
  );
}

checkAutolinking();
PLATFORMS.forEach(checkBundle);
