import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { createHttpTimestampClient } from '../../../src/evidence/timestamp/httpTimestampClient';
import {
  corruptSignature,
  createOpensslAuthority,
  createOpensslQuery,
  readGenTime,
  replaceBytes,
  runOpenssl,
} from './opensslAuthority';

const MANIFEST_HASH = 'ab'.repeat(32);
const SHORT_TIMEOUT_MS = 50;

const authority = createOpensslAuthority();
let server;

/** Starts a loopback server that passes each request body and its response to `respond`. */
async function startServer(respond) {
  const requests = [];
  server = createServer(async (request, response) => {
    const body = await buffer(request);
    requests.push({ method: request.method, headers: request.headers, body });
    respond(body, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}/`, requests };
}

async function stopServer() {
  server.closeAllConnections();
  await new Promise((resolve) => server.close(resolve));
}

async function requestTimestamp(createReply) {
  const { url, requests } = await startServer((query, response) =>
    response.end(createReply(query)),
  );
  const result = await createHttpTimestampClient(url).requestTimestamp(MANIFEST_HASH);
  return { result, request: requests[0] };
}

afterEach(stopServer);

describe('the request', () => {
  test('is posted as application/timestamp-query', async () => {
    const { request } = await requestTimestamp(authority.reply);

    expect(request.method).toBe('POST');
    expect(request.headers['content-type']).toBe('application/timestamp-query');
  });

  test('holds only the version, the hash, a nonce and certReq', async () => {
    const { request } = await requestTimestamp(authority.reply);

    const { stdout } = runOpenssl(['asn1parse', '-inform', 'DER', '-in', 'query'], {
      query: request.body,
    });
    const fields = [...stdout.matchAll(/prim: (.*)/g)].map(([, field]) =>
      field.trim().replace(/\s+/g, ' '),
    );
    expect(fields).toEqual([
      'INTEGER :01',
      'OBJECT :sha256',
      'NULL',
      `OCTET STRING [HEX DUMP]:${MANIFEST_HASH.toUpperCase()}`,
      expect.stringMatching(/^INTEGER :[0-9A-F]{18}$/),
      'BOOLEAN :255',
    ]);
  });

  test('has a new nonce each time', async () => {
    const { url, requests } = await startServer((query, response) => response.end());
    const client = createHttpTimestampClient(url);

    await client.requestTimestamp(MANIFEST_HASH);
    await client.requestTimestamp(MANIFEST_HASH);

    expect(requests[0].body).not.toEqual(requests[1].body);
  });
});

describe('a valid reply', () => {
  test('is granted with the bytes that the authority sent', async () => {
    let reply;

    const { result } = await requestTimestamp((query) => (reply = authority.reply(query)));

    expect(result.outcome).toBe('granted');
    expect(Buffer.from(result.response)).toEqual(reply);
  });

  test('reports the genTime that OpenSSL reads', async () => {
    const { result } = await requestTimestamp(authority.reply);

    expect(result.genTime).toBe(readGenTime(result.response));
  });
});

describe('a bad reply', () => {
  const hashBytes = Buffer.from(MANIFEST_HASH, 'hex');

  test.each([
    ['is HTML', () => '<!doctype html><title>Sign in to Wi-Fi</title>', /not a readable/],
    ['is empty', () => '', /not a readable/],
    ['is truncated', (query) => authority.reply(query).subarray(0, 500), /not a readable/],
    [
      'has the wrong imprint',
      (query) => authority.reply(replaceBytes(query, hashBytes, [0])),
      /different fingerprint/,
    ],
    [
      'has the wrong nonce',
      () => authority.reply(createOpensslQuery(MANIFEST_HASH)),
      /different request/,
    ],
    [
      'has no nonce',
      () => authority.reply(createOpensslQuery(MANIFEST_HASH, ['-cert', '-no_nonce'])),
      /different request/,
    ],
    ['has a bad signature', (query) => corruptSignature(authority.reply(query)), /not valid/],
    ['is over 1 MB', () => Buffer.alloc(1_000_001), /too large/],
  ])('fails with the cause when it %s', async (_, createReply, expectedMessage) => {
    const { result } = await requestTimestamp(createReply);

    expect(result).toEqual({ outcome: 'failed', message: expect.stringMatching(expectedMessage) });
  });

  test('fails with the authority’s own words when it is a rejection', async () => {
    const sha512Authority = createOpensslAuthority({ keyType: 'p256', acceptedDigest: 'sha512' });

    const { result } = await requestTimestamp(sha512Authority.reply);

    expect(result.message).toMatch(/refused.*Message digest algorithm is not supported/);
  });

  test('fails with the status when it is an HTTP error', async () => {
    const { url } = await startServer((query, response) => response.writeHead(429).end());

    const result = await createHttpTimestampClient(url).requestTimestamp(MANIFEST_HASH);

    expect(result).toEqual({ outcome: 'failed', message: expect.stringContaining('HTTP 429') });
  });

  test('fails at the size limit without waiting for the body to end', async () => {
    const { url } = await startServer((query, response) => response.write(Buffer.alloc(2_000_000)));

    const result = await createHttpTimestampClient(url).requestTimestamp(MANIFEST_HASH);

    expect(result.message).toMatch(/too large/);
  });
});

describe('the authority is unreachable', () => {
  test('when the connection is reset', async () => {
    const { url } = await startServer((query, response) => response.destroy());

    const result = await createHttpTimestampClient(url).requestTimestamp(MANIFEST_HASH);

    expect(result).toEqual({ outcome: 'unreachable' });
  });

  test.each([
    ['no headers arrive', () => {}],
    ['the body stalls', (query, response) => response.write('0')],
  ])('when %s before the timeout', async (_, respond) => {
    const { url } = await startServer(respond);
    const client = createHttpTimestampClient(url, SHORT_TIMEOUT_MS);

    expect(await client.requestTimestamp(MANIFEST_HASH)).toEqual({ outcome: 'unreachable' });
  });
});
