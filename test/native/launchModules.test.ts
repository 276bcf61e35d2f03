import '../../src/native/polyfills';

import '../../src/App';
import '../../src/evidence/mapboxImageProvider';
import '../../src/evidence/timestamp/httpTimestampClient';

const findLoadedModules = (packageName) =>
  Object.keys(require.cache).filter((path) => path.includes(`/node_modules/${packageName}/`));

test('the module cache lists the packages that launch evaluates', () => {
  expect(findLoadedModules('@kayahr/text-encoding')).not.toEqual([]);
});

test.each(['pdfkit', 'fontkit', 'bidi-js', '@peculiar', '@noble/curves'])(
  'launch does not evaluate %s',
  (packageName) => {
    expect(findLoadedModules(packageName)).toEqual([]);
  },
);
