import { AUTHORITY_CERTIFICATE_PEM } from '../../../dev/timestamps/developmentCredentials';
import { createFakeTimestampClient } from '../../../dev/timestamps/fakeTimestampClient';
import { readGenTime, runOpenssl } from '../../evidence/timestamp/opensslAuthority';

const MANIFEST_HASH = 'ab'.repeat(32);

function requestTimestamp(behavior, now = '2026-03-14T09:30:00.000Z') {
  const clock = { now: () => new Date(now), sleep: async () => {} };
  const client = createFakeTimestampClient({ clock, getBehavior: () => behavior });
  return client.requestTimestamp(MANIFEST_HASH);
}

test.each(['1999-01-01T00:00:00.000Z', '2026-03-14T09:30:00.000Z', '2099-12-31T23:59:59.000Z'])(
  'grants a token that OpenSSL accepts at %s',
  async (now) => {
    const { response } = await requestTimestamp('grant', now);

    const { stdout } = runOpenssl(
      [
        ...['ts', '-verify', '-digest', MANIFEST_HASH, '-in', 'token', '-CAfile', 'root'],
        ...['-attime', String(Date.parse(now) / 1000)],
      ],
      { token: response, root: AUTHORITY_CERTIFICATE_PEM },
    );
    expect(stdout).toContain('Verification: OK');
  },
);

test('signs the time of the given clock', async () => {
  const { response } = await requestTimestamp('grant', '2026-03-14T09:30:00.000Z');

  expect(readGenTime(response)).toBe('2026-03-14T09:30:00.000Z');
});

test('fails when set to refuse', async () => {
  expect(await requestTimestamp('refuse')).toEqual({
    outcome: 'failed',
    message: expect.stringContaining('refused'),
  });
});

test('is unreachable when set to stay silent', async () => {
  expect(await requestTimestamp('silent')).toEqual({ outcome: 'unreachable' });
});
