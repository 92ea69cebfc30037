module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{src,tests}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './tests/setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation))',
  ],
};
