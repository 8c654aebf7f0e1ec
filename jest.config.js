const ignored = ['/node_modules/', '<rootDir>/build/'];

// These packages ship only ES modules or Flow, which Jest has to compile.
const transformIgnorePatterns = [
  'node_modules/(?!(react-native|@react-native|@react-navigation|@notifee|expo|react-redux|immer|@reduxjs))',
];

module.exports = {
  watchman: false,
  projects: [
    {
      displayName: 'unit',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: [...ignored, '\\.(emulator|phone)\\.test\\.'],
      transformIgnorePatterns,
    },
  ],
};
