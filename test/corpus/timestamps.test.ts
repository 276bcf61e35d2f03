import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ContentInfo } from '@peculiar/asn1-cms';
import { AsnConvert } from '@peculiar/asn1-schema';

import {
  parseTimestampResponse,
  parseTimestampToken,
} from '../../src/evidence/timestamp/timestampResponse';
import { verifyTokenSignature } from '../../src/evidence/timestamp/tokenSignature';
import { runOpenssl } from '../evidence/timestamp/opensslAuthority';

const DIGEST_OIDS = {
  sha256: '2.16.840.1.101.3.4.2.1',
  sha384: '2.16.840.1.101.3.4.2.2',
  sha512: '2.16.840.1.101.3.4.2.3',
};

if (!process.env.CORPUS_DIRECTORY) {
  throw new Error('CORPUS_DIRECTORY must name the directory that holds timestamps/expected.json');
}

const readCorpusFile = (file) =>
  readFileSync(join(process.env.CORPUS_DIRECTORY, 'timestamps', file));

/** A `.tst` file is a bare token, without the status that wraps it in a response. */
const isBareToken = (file) => file.endsWith('.tst');

function parseToken(file) {
  return isBareToken(file)
    ? parseTimestampToken(AsnConvert.parse(readCorpusFile(file), ContentInfo))
    : parseTimestampResponse(readCorpusFile(file));
}

function hasEmbeddedCertificate({ file }) {
  const inputFlags = isBareToken(file) ? ['-token_in'] : [];
  const [token] = runOpenssl(
    ['ts', '-reply', '-in', 'input', ...inputFlags, '-token_out', '-out', 'token'],
    { input: readCorpusFile(file) },
    ['token'],
  ).outputFiles;
  const { stdout } = runOpenssl(['pkcs7', '-inform', 'DER', '-in', 'token', '-print_certs'], {
    token,
  });
  return stdout.includes('BEGIN CERTIFICATE');
}

/** OpenSSL prints a negative nonce as "0x-5B…". */
function parseExpectedNonce(text) {
  return text && (text.includes('-') ? -BigInt(text.replace('-', '')) : BigInt(text));
}

function decodeInteger(contentHex) {
  return contentHex && BigInt.asIntN(contentHex.length * 4, BigInt(`0x${contentHex}`));
}

const { responses } = JSON.parse(readCorpusFile('expected.json').toString());
const granted = responses.filter(({ status }) => status === 'granted');
const rejected = responses.filter(({ status }) => status !== 'granted');
const withCertificate = granted.filter(hasEmbeddedCertificate);
const withoutCertificate = granted.filter((entry) => !withCertificate.includes(entry));

test.each(granted)('reads the imprint, genTime and nonce of $file', (expected) => {
  const token = parseToken(expected.file);

  expect(token).toMatchObject({
    imprintAlgorithmOid: DIGEST_OIDS[expected.hashAlgorithm],
    imprint: expected.imprint,
    genTime: new Date(expected.genTime).toISOString(),
  });
  expect(String(decodeInteger(token.nonce))).toBe(String(parseExpectedNonce(expected.nonce)));
});

test.each(rejected)('reports the refusal in $file', ({ file, statusDescription }) => {
  expect(() => parseToken(file)).toThrow(`refused the request (${statusDescription})`);
});

test.each(withCertificate)('verifies the signature of $file', ({ file }) => {
  expect(() => verifyTokenSignature(parseToken(file))).not.toThrow();
});

test.each(withCertificate)('rejects $file once its signature is altered', ({ file }) => {
  const token = parseToken(file);
  const signature = new Uint8Array(token.signerInfo.signature.buffer);
  signature[signature.length - 1] += 1;

  expect(() => verifyTokenSignature(token)).toThrow(/signature is not valid/);
});

test.each(withoutCertificate)('reports that $file embeds no certificate', ({ file }) => {
  expect(() => verifyTokenSignature(parseToken(file))).toThrow(/signer’s certificate/);
});
