import { fileURLToPath } from 'node:url';

import { toFilePath, toFileUri } from '../../src/native/fileUri';

const PATH = '/cache/Škoda #2 100%?.pdf';

test('encodes a path so that a URL parser recovers it', () => {
  expect(fileURLToPath(toFileUri(PATH))).toBe(PATH);
});

test('decodes a file URI', () => {
  expect(toFilePath('file:///tmp/My%20Photo.jpg')).toBe('/tmp/My Photo.jpg');
});

test('rejects a URI that names no file', () => {
  expect(() => toFilePath('content://media/1')).toThrow('content://media/1');
});
