const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@tamagui',
  'burnt',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  testTimeout: 60_000,
  testPathIgnorePatterns: ['/node_modules/', '/dist/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './testing/fake-device.js'],
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro bundles its source. Its CommonJS build breaks the worklets in it.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^@icons/(.*)$':
      '<rootDir>/../node_modules/@tamagui/lucide-icons/dist/cjs/icons/$1.native.js',
  },
};
