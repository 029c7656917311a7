// Checks what can be checked of ios/ and android/ without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import packageJson from '../package.json';
import { PRO_PRODUCT_ID } from '../src/domain/pro/proFeature';
import { listAndroidPermissions } from './native/listAndroidPermissions';
import { listLinkedPackages } from './native/listLinkedPackages';
import { runCommand } from './native/runCommand';

/** On Android burnt calls React Native's ToastAndroid. */
const IOS_ONLY_PACKAGES = ['burnt'];
const SOCKET_CLIENT_PATH =
  'node_modules/react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket/TcpSocketClient.java';

const linkedPackages = { ios: listLinkedPackages('ios'), android: listLinkedPackages('android') };

function listUniqueMatches(path: string, pattern: RegExp): string[] {
  return [...new Set(readFileSync(path, 'utf8').match(pattern))];
}

for (const platform of ['ios', 'android'] as const) {
  test(`${platform} autolinking lists every dependency with native code`, () => {
    const unlinkedPackages = Object.keys(packageJson.dependencies)
      .filter((name) => existsSync(`node_modules/${name}/${platform}`))
      .filter((name) => platform === 'ios' || !IOS_ONLY_PACKAGES.includes(name))
      .filter((name) => !linkedPackages[platform].includes(name));

    assert.deepEqual(unlinkedPackages, []);
  });

  test(`${platform} autolinking lists no development dependency`, () => {
    assert.deepEqual(
      linkedPackages[platform].filter((name) => name in packageJson.devDependencies),
      [],
    );
  });

  test(`${platform} codegen passes`, () => {
    const output = runCommand('node', [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      `--targetPlatform=${platform}`,
      '--outputPath=build/codegen',
    ]);

    assert.match(output, new RegExp(`Generating Native Code for rnscreens - ${platform}`));
  });
}

test('the installed Android socket verifies the host name after each handshake', () => {
  const source = readFileSync(SOCKET_CLIENT_PATH, 'utf8');

  assert.match(source, /getDefaultHostnameVerifier\(\)\.verify\(hostName/);
  assert.doesNotMatch(source, /startHandshake\(\);(?!\s*verifyHostName\()/);
});

test('the merged Android manifest holds exactly the intended permissions', () => {
  assert.deepEqual(listAndroidPermissions(linkedPackages.android), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.WAKE_LOCK',
    'com.android.vending.BILLING',
  ]);
});

test('Info.plist holds exactly the intended permissions', () => {
  assert.deepEqual(listUniqueMatches('ios/PetClaims/Info.plist', /NS\w+UsageDescription/g), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the Xcode project has the version of package.json', () => {
  const projectPath = 'ios/PetClaims.xcodeproj/project.pbxproj';

  assert.deepEqual(listUniqueMatches(projectPath, /(?<=MARKETING_VERSION = )[^;]+/g), [
    packageJson.version,
  ]);
});

test("the StoreKit configuration lists the app's product", () => {
  assert.deepEqual(
    listUniqueMatches('ios/PetClaims/Products.storekit', /(?<="productID" ?: ")[^"]+/g),
    [PRO_PRODUCT_ID],
  );
});
