const preset = require('@react-native/jest-preset');

const common = {
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  // These packages ship only ES modules or Flow, which Jest has to compile.
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@notifee|expo|react-redux|immer|@reduxjs|d3-|@?firebase|standard-navigation))',
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/functions/'],
};

module.exports = {
  watchman: false,
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'unit',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.ts?(x)', '!**/*.(emulator|phone).test.*'],
    },
    {
      ...common,
      displayName: 'emulator',
      testMatch: ['**/*.emulator.test.ts'],
    },
    ...['ios', 'android'].map(platform => ({
      ...common,
      displayName: platform,
      preset: '@react-native/jest-preset',
      haste: { ...preset.haste, defaultPlatform: platform },
      globals: { PLATFORM_UNDER_TEST: platform },
      testMatch: ['**/*.phone.test.tsx'],
    })),
  ],
};
