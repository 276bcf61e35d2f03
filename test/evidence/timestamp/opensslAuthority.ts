import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const KEY_OPTIONS = {
  rsa: ['-newkey', 'rsa:2048'],
  p256: ['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256'],
  p384: ['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-384'],
  p521: ['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-521'],
};

/** Runs openssl in a temporary directory that holds `inputFiles`; returns stdout and `outputNames`. */
export function runOpenssl(args, inputFiles = {}, outputNames = []) {
  const directory = mkdtempSync(join(tmpdir(), 'scuffproof-openssl-'));
  try {
    for (const [name, content] of Object.entries(inputFiles)) {
      writeFileSync(join(directory, name), content);
    }
    const stdout = execFileSync('openssl', args, { cwd: directory, stdio: 'pipe' }).toString();
    const outputFiles = outputNames.map((name) => readFileSync(join(directory, name)));
    return { stdout, outputFiles };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** A timestamp authority that is independent of the app's code: `openssl ts -reply`. */
export function createOpensslAuthority({
  keyType = 'rsa',
  signerDigest = 'sha256',
  certificateDigest = 'sha256',
  acceptedDigest = 'sha256',
} = {}) {
  const [key, certificate] = runOpenssl(
    [
      ...['req', '-x509', '-nodes', ...KEY_OPTIONS[keyType], '-keyout', 'key', '-out', 'cert'],
      ...['-subj', '/O=Example Ltd/CN=Example Authority'],
      ...['-addext', 'extendedKeyUsage=critical,timeStamping'],
    ],
    {},
    ['key', 'cert'],
  ).outputFiles;
  const config = `
    [tsa]
    default_tsa = authority
    [authority]
    serial = serial
    signer_cert = cert
    signer_key = key
    signer_digest = ${signerDigest}
    ess_cert_id_alg = ${certificateDigest}
    digests = ${acceptedDigest}
    default_policy = 2.999.1
  `;

  return {
    reply: (query) =>
      runOpenssl(
        ['ts', '-reply', '-config', 'config', '-queryfile', 'query', '-out', 'reply'],
        { config, key, cert: certificate, serial: '01\n', query },
        ['reply'],
      ).outputFiles[0],
  };
}

/** A request with a random nonce. Without `-cert` in `flags`, the token embeds no certificate. */
export function createOpensslQuery(digest, flags = ['-cert']) {
  const args = ['ts', '-query', '-sha256', '-digest', digest, ...flags, '-out', 'query'];
  return runOpenssl(args, {}, ['query']).outputFiles[0];
}

export function readGenTime(response) {
  const { stdout } = runOpenssl(['ts', '-reply', '-in', 'reply', '-text'], { reply: response });
  return new Date(stdout.match(/Time stamp: (.*)/)[1]).toISOString();
}

/** A copy of `bytes` in which the first occurrence of `search` is overwritten with `replacement`. */
export function replaceBytes(bytes, search, replacement) {
  const copy = Buffer.from(bytes);
  copy.set(Buffer.from(replacement), copy.indexOf(search));
  return copy;
}

/** The signature is the last field of a response from OpenSSL. */
export function corruptSignature(response) {
  const copy = Buffer.from(response);
  copy[copy.length - 1] = (copy.at(-1) + 1) % 256;
  return copy;
}
