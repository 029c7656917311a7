const IOS_BUILD_COMMAND = [
  'ENTRY_FILE="$PWD/e2e/index.ts" xcodebuild',
  '-workspace ios/PetClaims.xcworkspace -scheme PetClaims -configuration Release',
  '-sdk iphonesimulator -derivedDataPath ios/build',
].join(' ');

const ANDROID_BUILD_COMMAND = [
  'cd android && ENTRY_FILE=e2e/index.ts ./gradlew',
  ':app:assembleE2e :app:assembleAndroidTest -DtestBuildType=e2e',
].join(' ');

/** @type {Detox.DetoxConfig} */
module.exports = {
  testRunner: {
    args: { $0: 'jest', config: 'e2e/jest.config.js' },
    jest: { setupTimeout: 300_000 },
  },
  // The scenarios use Jest's `expect`, which Detox's global of that name would replace.
  behavior: { init: { exposeGlobals: false } },
  artifacts: { rootDir: 'build/detox', plugins: { screenshot: 'failing' } },
  apps: {
    ios: {
      type: 'ios.app',
      build: IOS_BUILD_COMMAND,
      binaryPath: 'ios/build/Build/Products/Release-iphonesimulator/PetClaims.app',
    },
    android: {
      type: 'android.apk',
      build: ANDROID_BUILD_COMMAND,
      binaryPath: 'android/app/build/outputs/apk/e2e/app-e2e.apk',
      testBinaryPath: 'android/app/build/outputs/apk/androidTest/e2e/app-e2e-androidTest.apk',
    },
  },
  devices: {
    simulator: { type: 'ios.simulator', device: { type: 'iPhone 17' } },
    emulator: { type: 'android.emulator', device: { avdName: 'Pixel_9' } },
  },
  configurations: {
    ios: { app: 'ios', device: 'simulator' },
    android: { app: 'android', device: 'emulator' },
  },
};
