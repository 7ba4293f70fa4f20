// Expected values are written for Europe/Berlin. `npm run test:zones` sets TEST_TZ.
process.env.TZ = process.env.TEST_TZ ?? 'Europe/Berlin';

// Suites in these directories render components or call native modules, so they run per platform.
const PLATFORM_DIRECTORIES = [
  'src/components',
  'src/hooks',
  'src/navigation',
  'src/screens',
  'src/services',
  'test/acceptance',
];

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'd3-',
  'internmap',
];

const sharedConfig = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/test/setupTests.js', '<rootDir>/test/setupPlatform.js'],
    testMatch: PLATFORM_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    testPathIgnorePatterns: [`\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.js$`],
  };
}

module.exports = {
  // With a cold cache, the first render of a worker also transpiles React Native.
  testTimeout: 240_000,
  // Each app suite leaves a copy of React Native on the heap; one worker would exceed Node's limit.
  workerIdleMemoryLimit: '600MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      transform: { '\\.m?js$': 'babel-jest' },
      setupFilesAfterEnv: ['<rootDir>/test/setupTests.js'],
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: [
        '/node_modules/',
        ...PLATFORM_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
      ],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
