const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  '@?expo',
  'd3-array',
  'immer',
  'internmap',
  'lucide-react-native',
  'nativewind',
  'react-redux',
  'standard-navigation',
  'victory',
];

function createComponentProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpComponentTests.ts'],
    moduleNameMapper: {
      // Metro bundles this source, whose gesture callbacks Babel can turn into worklets.
      'gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '\\.css$': '<rootDir>/test/support/emptyStylesheet.ts',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    { displayName: 'unit', testEnvironment: 'node', testMatch: ['<rootDir>/test/**/*.test.ts'] },
    createComponentProject('ios'),
    createComponentProject('android'),
  ],
};
