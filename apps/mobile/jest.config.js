const { availableParallelism } = require('node:os');

// These packages ship ES modules, JSX or Flow types, which Babel must compile for Node.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo-checkbox',
  'lucide-react-native',
  '@iconify-icons',
  '@noble',
  '@panva',
  '@scure',
  'hpke',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  // Reading a global is slow in Jest's sandbox, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'String', 'Symbol'],
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
};
