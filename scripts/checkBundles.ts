// Builds both release bundles into build/bundles with Metro and hermesc, and checks their content.
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { buildReleaseBundle, type ReleaseBundle } from './native/buildReleaseBundle';
import { findStaticImportPath } from './native/findStaticImportPath';

const MAX_BYTECODE_SIZE_BYTES = 6_000_000;
const DEVELOPMENT_FILE_PATTERN =
  /^(dev|test|e2e|bench|scripts)\/|\.test\.tsx?$|node_modules\/(react-native-web|react-dom)\//;

for (const platform of ['ios', 'android'] as const) {
  describe(`the ${platform} bundle`, () => {
    let bundle: ReleaseBundle;

    before(() => {
      bundle = buildReleaseBundle(platform);
    });

    test('holds the app and its native services', () => {
      assert(bundle.sourcePaths.includes('src/App.tsx'));
      assert(bundle.sourcePaths.includes('src/native/createNativeServices.ts'));
    });

    test('holds no development or browser code', () => {
      assert.deepEqual(
        bundle.sourcePaths.filter((path) => DEVELOPMENT_FILE_PATTERN.test(path)),
        [],
      );
    });

    test('compiles to at most 6 MB of bytecode', (context) => {
      context.diagnostic(`${bundle.bytecodeSizeBytes} bytes`);
      assert(bundle.bytecodeSizeBytes <= MAX_BYTECODE_SIZE_BYTES);
    });
  });
}

test('the launch evaluates no PDF or ZIP code', () => {
  assert.equal(findStaticImportPath(/^node_modules\/(@cantoo\/pdf-lib|fflate)\//), undefined);
});
