import { assertOnlyReleaseSources } from '../../scripts/bundleSources';

test('accepts the app’s modules and a package’s own dev directory', () => {
  const sources = ['/index.js', '/src/App.tsx', '/node_modules/library/dev/tools.js'];

  expect(() => assertOnlyReleaseSources(sources)).not.toThrow();
});

test.each(['/dev/sampleRentals.ts', '/test/fakes/billing.ts'])('rejects and names %s', (source) => {
  expect(() => assertOnlyReleaseSources(['/index.js', source])).toThrow(source);
});

test('rejects a source map in another path format', () => {
  expect(() => assertOnlyReleaseSources(['index.js', 'dev/sampleRentals.ts'])).toThrow('/index.js');
});
