const ESM_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@hebcal',
  '@notifee',
  '@reduxjs',
  'immer',
  'quick-lru',
  'react-error-boundary',
  'react-redux',
  'temporal-[^/]*',
];
const NODE_TEST_DIRECTORIES = '{logic,data,scripts,styles}';
const APP_TEST_DIRECTORIES = '{app,pages,components,hooks,services}';

const commonConfig = {
  moduleNameMapper: {
    '^@hebcal/core$': '<rootDir>/node_modules/@hebcal/core/dist/esm/index.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

function createPlatformProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    testMatch: [`<rootDir>/__tests__/${APP_TEST_DIRECTORIES}/**/*.test.js`],
    transform: {
      '\\.(jsx|mjs)$': 'babel-jest',
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60000,
  projects: [
    {
      ...commonConfig,
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/environments/node.js',
      testMatch: [`<rootDir>/__tests__/${NODE_TEST_DIRECTORIES}/**/*.test.js`],
    },
    ...['ios', 'android'].map(platform => ({
      ...createPlatformProject(platform),
      testEnvironment: '<rootDir>/test/environments/reactNative.js',
    })),
  ],
};
