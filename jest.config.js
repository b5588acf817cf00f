const ES_MODULE_PACKAGES =
  '@?react-native|@?expo|@react-navigation|@shopify|victory-native|victory-[a-z-]+/es|uuid|immer|@reduxjs|react-redux|stemmer|supercluster|kdbush|@zip.js';

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/scripts', '<rootDir>/dev'],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}))`],
};

const DEVICE_TESTS = ['<rootDir>/test/(acceptance|screens|services)/**/*.test.js'];

module.exports = {
  testTimeout: 120000,
  // The default leaves one core idle, which on two cores is half the machine.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/(src|scripts|dev|test/integration)/**/*.test.js'],
    },
    {
      ...sharedConfig,
      displayName: 'official-files',
      testMatch: ['<rootDir>/test/official-files/**/*.test.js'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: DEVICE_TESTS,
      setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    })),
  ],
};
