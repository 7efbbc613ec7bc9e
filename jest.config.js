module.exports = {
  preset: 'react-native',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/__tests__/**/*.test.{js,jsx}'],
  transform: { '^.+\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|@react-navigation|@shopify|@dr.pogodin|react-native|lucide-react-native|standard-navigation))',
  ],
  globalSetup: '<rootDir>/__tests__/support/startServer.js',
  globalTeardown: '<rootDir>/__tests__/support/stopServer.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  // Tests mostly wait for the server, so two cores also gain from workers.
  maxWorkers: 3,
  testTimeout: 60 * 1000,
};
