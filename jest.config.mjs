const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/phone/mocks.tsx'],
  transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|uuid))'],
});

export default { projects: [project('ios'), project('android')], testTimeout: 120_000 };
