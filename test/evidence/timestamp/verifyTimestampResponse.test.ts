import fc from 'fast-check';

import { TimestampError } from '../../../src/evidence/timestamp/TimestampError';
import { verifyTimestampResponse } from '../../../src/evidence/timestamp/verifyTimestampResponse';
import {
  corruptSignature,
  createOpensslAuthority,
  createOpensslQuery,
  readGenTime,
  replaceBytes,
} from './opensslAuthority';

const manifestHash = 'ab'.repeat(32);
const query = createOpensslQuery(manifestHash);
const authority = createOpensslAuthority({ keyType: 'p256' });
const response = authority.reply(query);

// Hermes has no WebCrypto. Jest gives each test file its own globals.
beforeAll(() => {
  globalThis.crypto = undefined;
});

describe.each([
  { keyType: 'rsa', signerDigest: 'sha256', certificateDigest: 'sha256' },
  { keyType: 'rsa', signerDigest: 'sha384', certificateDigest: 'sha1' },
  { keyType: 'rsa', signerDigest: 'sha512', certificateDigest: 'sha512' },
  { keyType: 'p256', signerDigest: 'sha256', certificateDigest: 'sha256' },
  { keyType: 'p384', signerDigest: 'sha512', certificateDigest: 'sha1' },
  { keyType: 'p521', signerDigest: 'sha384', certificateDigest: 'sha384' },
])('a token signed with $keyType and $signerDigest', (options) => {
  const signedResponse = createOpensslAuthority(options).reply(query);

  test('gives its genTime and its signer', () => {
    expect(verifyTimestampResponse(signedResponse, { manifestHash })).toEqual({
      genTime: readGenTime(signedResponse),
      signerName: 'Example Authority, Example Ltd',
    });
  });

  test('is rejected once its signature is altered', () => {
    expect(() =>
      verifyTimestampResponse(corruptSignature(signedResponse), { manifestHash }),
    ).toThrow(/signature is not valid/);
  });
});

test('rejects a token whose genTime was edited', () => {
  const encodedGenTime = readGenTime(response).replace(/[-T:]|\.000/g, '');
  const backdated = replaceBytes(response, encodedGenTime, '2001');

  expect(() => verifyTimestampResponse(backdated, { manifestHash })).toThrow(/not valid/);
});

test('rejects a token whose imprint was edited to match', () => {
  const otherHash = 'cd'.repeat(32);
  const edited = replaceBytes(
    response,
    Buffer.from(manifestHash, 'hex'),
    Buffer.from(otherHash, 'hex'),
  );

  expect(() => verifyTimestampResponse(edited, { manifestHash: otherHash })).toThrow(/not valid/);
});

test('rejects a token whose certificate was edited', () => {
  const renamed = replaceBytes(response, 'Example Authority', 'Another');

  expect(() => verifyTimestampResponse(renamed, { manifestHash })).toThrow(/signer’s certificate/);
});

test('rejects a token that embeds no certificate', () => {
  const withoutCertificate = authority.reply(createOpensslQuery(manifestHash, []));

  expect(() => verifyTimestampResponse(withoutCertificate, { manifestHash })).toThrow(
    /signer’s certificate/,
  );
});

test('rejects a token signed with SHA-1 as unsupported', () => {
  const sha1Response = createOpensslAuthority({ keyType: 'p256', signerDigest: 'sha1' }).reply(
    query,
  );

  expect(() => verifyTimestampResponse(sha1Response, { manifestHash })).toThrow(/can’t check/);
});

test('throws a TimestampError for any truncation', () => {
  fc.assert(
    fc.property(fc.nat(response.length - 1), (length) => {
      expect(() => verifyTimestampResponse(response.subarray(0, length), { manifestHash })).toThrow(
        TimestampError,
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});
