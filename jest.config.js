module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: './test/jest/TimeZoneEnvironment.js',
  testMatch: ['**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  testTimeout: 60000,
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  resolver: './test/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['./test/jest/setup.js'],
  transform: {
    '\\.jsx$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@shopify/flash-list|uuid|memoize-one|react-error-boundary))',
  ],
};
