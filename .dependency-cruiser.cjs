const TEST_FILE = '\\.test\\.tsx?$';
const ENTRY_POINT = '^(e2e/)?index\\.ts$';
const NATIVE_PACKAGE =
  '^node_modules/(expo|burnt/|@react-native|react-native-(?!svg/|safe-area-context/))';

/** The other directories of src/ that each directory may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  theme: [],
  storage: ['domain', 'services'],
  packet: ['domain', 'services'],
  state: ['domain', 'services', 'storage', 'packet'],
  components: ['domain', 'services', 'theme'],
  navigation: ['domain', 'services', 'theme', 'components', 'state'],
  screens: ['domain', 'services', 'theme', 'components', 'state', 'navigation'],
  native: ['domain', 'services', 'theme'],
};

function createRule(name, from, to) {
  return { name, severity: 'error', from, to };
}

function createLayerRule([directory, allowedDirectories]) {
  return createRule(
    `${directory}-layer`,
    { path: `^src/${directory}/` },
    { path: '^src/', pathNot: `^src/(${[directory, ...allowedDirectories].join('|')})/` },
  );
}

module.exports = {
  forbidden: [
    ...Object.entries(ALLOWED_IMPORTS).map(createLayerRule),
    createRule(
      'no-react-below-screens',
      { path: '^src/(domain|storage|packet)/' },
      { path: '^node_modules/(@types/)?(react|react-native|jotai)/' },
    ),
    createRule(
      'no-atoms-in-components',
      { path: '^src/components/' },
      { path: '^node_modules/jotai/' },
    ),
    createRule(
      'native-packages-only-in-native',
      { path: '^src/', pathNot: '^src/native/' },
      { path: NATIVE_PACKAGE },
    ),
    createRule(
      'native-only-from-entry-points',
      { pathNot: [ENTRY_POINT, '^(src/native|test)/'] },
      { path: '^src/native/' },
    ),
    createRule(
      'no-development-code-in-app',
      { path: '^(src/|index\\.ts$)' },
      { path: '^(dev|test|e2e|bench|scripts)/' },
    ),
    createRule(
      'only-runtime-dependencies-in-app',
      { path: '^(src/|index\\.ts$)' },
      // The npm package `buffer` has the name of a Node module.
      {
        dependencyTypes: ['core', 'npm-dev', 'npm-no-pkg'],
        pathNot: '^(buffer$|node_modules/@types/)',
      },
    ),
    createRule('no-unresolved-imports', { path: '^(src/|index\\.ts$)' }, { couldNotResolve: true }),
    createRule('no-cycles', { path: '^src/' }, { circular: true }),
  ],
  options: {
    exclude: TEST_FILE,
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
      mainFields: ['react-native', 'main'],
    },
  },
};
