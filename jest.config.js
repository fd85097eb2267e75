// Study days follow the local time zone, and the expected values in the tests are for Taipei.
process.env.TZ = 'Asia/Taipei';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'content/builder', 'test'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|immer|lucide-react-native|n2words|react-redux|redux-persist|sql-template-tag|yaml))',
  ],
};
