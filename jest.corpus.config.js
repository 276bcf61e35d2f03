const { projects, testTimeout } = require('./jest.config');

if (!process.env.CORPUS_DIRECTORY) {
  throw new Error('Set CORPUS_DIRECTORY to a directory that holds photos/, timestamps/ and cars/');
}

/** Runs the tests that read real third-party files, which are not part of this repository. */
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'node'),
  displayName: 'corpus',
  roots: ['<rootDir>/test/corpus'],
  testPathIgnorePatterns: [],
  testTimeout,
};
