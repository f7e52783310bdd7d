const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@noble',
  '@scure',
  '@shopify',
  '@sayem314',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

// A zone with daylight saving, so that date tests give the same result on every machine.
process.env.TZ = 'Australia/Sydney';

const SHARED_CONFIG = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transform: { '\\.(mjs|jsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

// Runs the phone entry and its adapters as one platform, over mocked native modules.
function createPlatformProject(platform) {
  return {
    ...SHARED_CONFIG,
    displayName: platform,
    roots: ['<rootDir>/src/native'],
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    setupFilesAfterEnv: [
      ...SHARED_CONFIG.setupFilesAfterEnv,
      '<rootDir>/src/native/testing/setup.js',
    ],
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...SHARED_CONFIG,
      displayName: 'app',
      roots: ['<rootDir>/src', '<rootDir>/web', '<rootDir>/dev'],
      testPathIgnorePatterns: ['<rootDir>/src/native/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
