import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

function listLibraryManifestPaths(packageName: string): string[] {
  const directory = join('node_modules', packageName, 'android/src/main');
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((fileName) => fileName.startsWith('AndroidManifest'))
    .map((fileName) => join(directory, fileName));
}

function readPermissionTags(manifestPath: string): string[] {
  const manifest = readFileSync(manifestPath, 'utf8').replace(/<!--.*?-->/gs, '');
  return manifest.match(/<uses-permission[^>]*>/g) ?? [];
}

function getPermissionName(tag: string): string {
  return tag.replace(/.*android:name="([^"]+)".*/s, '$1');
}

/**
 * Merges the permissions of the app and of `linkedPackages` as Gradle does, sorted by name.
 * Manifests inside Maven artifacts are not in node_modules, so they are not covered.
 */
export function listAndroidPermissions(linkedPackages: string[]): string[] {
  const libraryManifestPaths = linkedPackages.flatMap(listLibraryManifestPaths);
  const tags = [APP_MANIFEST_PATH, ...libraryManifestPaths].flatMap(readPermissionTags);
  const permissions = new Set(tags.map(getPermissionName));
  for (const tag of readPermissionTags(APP_MANIFEST_PATH)) {
    if (tag.includes('tools:node="remove"')) permissions.delete(getPermissionName(tag));
  }
  return [...permissions].sort();
}
