const esmPackages = [
  '(jest-)?react-native(-.*)?',
  '@react-native(-.*)?',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/unmountAfterEach.ts'],
  // The explicit configFile also applies it to common/ and dev/, which are outside rootDir.
  transform: {
    '^.+\\.(js|mjs|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${esmPackages.join('|')})/)`],
  testTimeout: 60_000,
};
