const reactNativePreset = require('@react-native/jest-preset');

const ESM_PACKAGE_PATTERN = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  'lucide-react-native',
  'burnt',
].join('|');

function createPhoneProject(platform) {
  return {
    ...reactNativePreset,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPhoneTests.js'],
    testMatch: ['**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
    transform: { '\\.(m?js|tsx?)$': ['babel-jest', { caller: { name: 'metro', platform } }] },
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGE_PATTERN})/)`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/native/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
