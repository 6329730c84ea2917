import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface ReleaseBundle {
  bundlePath: string;
  /** The bundled files, relative to the project root, with "/" separators. */
  sourcePaths: string[];
}

const OUTPUT_DIRECTORY = 'dist';

/** Runs the React Native CLI and returns its standard output. */
export function runReactNativeCli(commandArguments: string[]): string {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...commandArguments],
    { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
  );
}

/** Bundles index.js with the options that Gradle and Xcode use for Hermes. */
export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sourcePaths = sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
  return { bundlePath, sourcePaths };
}

/** Maps the name of each npm package in `sourcePaths` to its directory. */
export function findPackageDirectories(
  sourcePaths: string[],
): Map<string, string> {
  const directories = new Map<string, string>();
  for (const sourcePath of sourcePaths) {
    const [directory, name] =
      /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath) ?? [];
    if (directory && name) {
      directories.set(name, directory);
    }
  }
  return directories;
}
