/** Directories whose tests need React Native. All other tests run on plain Node. */
const APP_TEST_DIRECTORIES = ['acceptance', 'components', 'native', 'screens'].map(
  (name) => `<rootDir>/test/${name}/`,
);

/** Packages that ship only ES modules or untranspiled React Native source. */
const TRANSPILED_PACKAGE_PREFIXES = [
  '@dr.pogodin',
  '@expo',
  '@kayahr',
  '@noble',
  '@peculiar',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'asn1js',
  'exifreader',
  'expo',
  'fontkit',
  'unicode-',
  'restructure',
  'png-js',
  'linebreak',
  'dfa',
  'brotli',
  'immer',
  'micro-',
  'nanoid',
  'p-limit',
  'pdfkit/js/pdfkit.browser',
  'react-native',
  'react-redux',
  'standard-navigation',
  'yocto-queue',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(.*/node_modules/)?(${TRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

/** Jest runs CommonJS, so `import()` is compiled to `require`. */
const babelTransform = [
  'babel-jest',
  {
    caller: { name: 'metro', bundler: 'jest', platform: 'ios' },
    plugins: ['@babel/plugin-transform-dynamic-import'],
  },
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testPathIgnorePatterns: [...APP_TEST_DIRECTORIES, '<rootDir>/test/corpus/'],
      transform: { '\\.m?[jt]sx?$': babelTransform },
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/test'],
      testMatch: APP_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.ts?(x)`),
      transform: { '\\.m?[jt]sx?$': babelTransform },
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpAppTests.ts'],
      transformIgnorePatterns,
    },
  ],
};
