import { buildManifestText, computeManifestHash } from '../../src/evidence/manifestText';

const createLine = (slotKey, capturedAt, sha256) => ({ slotKey, capturedAt, sha256 });

test('lines are sorted by slot key, then time, then hash, with no trailing newline', () => {
  const text = buildManifestText([
    createLine('odometer', 'T1', 'a'),
    createLine('damage', 'T2', 'a'),
    createLine('damage', 'T1', 'c'),
    createLine('damage', 'T1', 'b'),
  ]);

  expect(text).toBe('damage|b|T1\ndamage|c|T1\ndamage|a|T2\nodometer|a|T1');
});

test('a slot key sorts before a longer key that it starts, unlike the whole lines', () => {
  const text = buildManifestText([
    createLine('exterior_front_left', 'T1', 'a'),
    createLine('exterior_front', 'T1', 'a'),
  ]);

  expect(text).toBe('exterior_front|a|T1\nexterior_front_left|a|T1');
});

test('the hash equals that of sha256sum for the same text', () => {
  // printf 'damage|b|T1\nodometer|a|T1' | sha256sum
  const expectedHash = 'fabe860559cb1585c410f36b25635848eed7b96b920e466097b26efc6ea10575';

  const lines = [createLine('odometer', 'T1', 'a'), createLine('damage', 'T1', 'b')];

  expect(computeManifestHash(lines)).toBe(expectedHash);
});
