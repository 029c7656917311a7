import { runCommand } from './runCommand';

function runAutolinking(command: string, platform: string): string {
  return runCommand('npx', ['expo-modules-autolinking', command, '--json', '--platform', platform]);
}

/** Returns the names of the packages that CocoaPods or Gradle links into the app. */
export function listLinkedPackages(platform: 'ios' | 'android'): string[] {
  const reactNativeConfig: { dependencies: Record<string, unknown> } = JSON.parse(
    runAutolinking('react-native-config', platform),
  );
  const expoConfig: { modules: { packageName: string }[] } = JSON.parse(
    runAutolinking('resolve', platform === 'ios' ? 'apple' : platform),
  );
  return [
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(({ packageName }) => packageName),
  ];
}
