const transform = { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' };

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      // Rules, database and services run on plain Node, with real SQLCipher files.
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{rules,database,services}/**/*.test.ts'],
      transform,
    },
    {
      // Phone adapters and the native projects need React Native's environment.
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      transform,
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native[^/]*|@notifee|@op-engineering)/)',
      ],
    },
    {
      // The whole app renders with the libraries' native builds.
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/screens/setup.js'],
      testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
      transform,
      transformIgnorePatterns: [
        'node_modules/(?!([^/]*react-native[^/]*|@react-navigation|@shopify|@reduxjs|immer|react-redux|standard-navigation|@hookform|@standard-schema)/)',
      ],
    },
  ],
};
