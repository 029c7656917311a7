import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { platform as getHostPlatform } from 'node:os';

import { runCommand } from './runCommand';

export type ReleaseBundle = { sourcePaths: string[]; bytecodeSizeBytes: number };

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  getHostPlatform() === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

/** Runs the two commands that Xcode and Gradle run for a release build. */
export function buildReleaseBundle(platform: 'ios' | 'android'): ReleaseBundle {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runCommand('npx', [
    'expo',
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.ts',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return {
    sourcePaths: sourceMap.sources.map((path) =>
      path.replace(process.cwd(), '').replace(/^\//, ''),
    ),
    bytecodeSizeBytes: statSync(bytecodePath).size,
  };
}
