// Neither UTC nor Cyprus time, so any dependency on the phone's time zone fails a test.
process.env.TZ = 'America/Los_Angeles';

const LOGIC_TEST_PATTERN = '<rootDir>/__tests__/(lib|data|storage|store|scripts|i18n|theme)/';

const sharedOptions = {
  roots: ['<rootDir>/__tests__'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@gorhom|@maplibre|@mapbox|d3-|internmap|flatbush|flatqueue|geojson-vt|pbf|kdbush|geokdbush|tinyqueue|quick-lru|rbush|quickselect|robust-predicates|react-error-boundary))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Tests of code that imports no React Native module. They run once. */
const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testMatch: [`${LOGIC_TEST_PATTERN}**/*.test.ts`],
  transform: {
    '\\.(m?js|tsx?)$': 'babel-jest',
    '\\.(webp|png|wav|pbf|pmtiles)$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
    testPathIgnorePatterns: [LOGIC_TEST_PATTERN],
    resolver: '<rootDir>/jest.resolver.js',
    fakeTimers: { enableGlobally: true },
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.(pbf|pmtiles)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpNativeLibraries.ts'],
  };
}

module.exports = {
  // The first test of a run includes the Babel transform of the whole app.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};
