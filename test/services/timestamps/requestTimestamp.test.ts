import { existsSync, readFileSync } from 'node:fs';

import { AUTHORITY_CERTIFICATE_PEM } from '../../../dev/timestamps/developmentCredentials';
import { deleteRental } from '../../../src/services/rentals/deleteRental';
import { requestTimestamp } from '../../../src/services/timestamps/requestTimestamp';
import { readGenTime, runOpenssl } from '../../evidence/timestamp/opensslAuthority';
import { createTimestampFixture } from './timestampFixture';

const readToken = (services, { tokenPath }) =>
  readFileSync(`${services.platform.files.evidenceDirectory}/${tokenPath}`);

const getRentalDirectory = (services, { rentalId }) =>
  `${services.platform.files.evidenceDirectory}/rentals/${rentalId}`;

describe('a granted request', () => {
  test('stores a token that OpenSSL accepts for the manifest hash', async () => {
    const { services, requestAndWait, getRecord } = await createTimestampFixture();

    await requestAndWait();

    const { timestamps, stages } = await getRecord();
    const { stdout } = runOpenssl(
      ['ts', '-verify', '-digest', stages.pickup.manifestHash, '-in', 'token', '-CAfile', 'root'],
      { token: readToken(services, timestamps[0]), root: AUTHORITY_CERTIFICATE_PEM },
    );
    expect(stdout).toContain('Verification: OK');
  });

  test('records the genTime of the token', async () => {
    const { services, requestAndWait, getTimestamp } = await createTimestampFixture();

    await requestAndWait();

    const timestamp = await getTimestamp();
    expect(timestamp).toMatchObject({
      status: 'granted',
      genTime: readGenTime(readToken(services, timestamp)),
    });
  });

  test('adds a timestamped event that names the set', async () => {
    const { requestAndWait, getRecord } = await createTimestampFixture();

    await requestAndWait();

    expect((await getRecord()).events.at(-1)).toMatchObject({
      type: 'timestamped',
      detail: 'Pickup',
    });
  });

  test('reports the change to subscribers', async () => {
    const { services, target, requestAndWait } = await createTimestampFixture();
    const listener = jest.fn();
    services.context.changes.subscribe(listener);

    await requestAndWait();

    expect(listener).toHaveBeenCalledWith({ rentalId: target.rentalId });
  });

  test('is never sent again', async () => {
    const { requestSpy, requestAndWait } = await createTimestampFixture();
    await requestAndWait();

    await requestAndWait();

    expect(requestSpy).toHaveBeenCalledTimes(1);
  });
});

describe('an unsuccessful request', () => {
  test('is pending and unsent while offline', async () => {
    const { requestSpy, requestAndWait, getTimestamp } = await createTimestampFixture({
      isOnline: false,
    });

    await requestAndWait();

    expect((await getTimestamp()).status).toBe('pending');
    expect(requestSpy).not.toHaveBeenCalled();
  });

  test('is pending when the authority stays silent', async () => {
    const { requestAndWait, getTimestamp } = await createTimestampFixture({ authority: 'silent' });

    await requestAndWait();

    expect(await getTimestamp()).toMatchObject({ status: 'pending', error: null });
  });

  test('is failed with the message when the authority refuses', async () => {
    const { requestAndWait, getTimestamp } = await createTimestampFixture({ authority: 'refuse' });

    await requestAndWait();

    expect(await getTimestamp()).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('refused'),
      tokenPath: null,
    });
  });

  test('loses its error when a retry is granted', async () => {
    const { services, requestAndWait, getTimestamp } = await createTimestampFixture({
      authority: 'refuse',
    });
    await requestAndWait();
    services.conditions.update({ authority: 'grant' });

    await requestAndWait();

    expect(await getTimestamp()).toMatchObject({ status: 'granted', error: null });
  });

  test('is failed with the cause when the token does not fit on the disk', async () => {
    const { services, requestAndWait, getTimestamp } = await createTimestampFixture();
    services.conditions.update({ storage: 'full' });

    await requestAndWait();

    expect(await getTimestamp()).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('out of storage'),
    });
  });
});

test('rejects an unfinished photo set', async () => {
  const { services, target, getRecord } = await createTimestampFixture();
  const returnSet = (await getRecord()).photoSets[1];

  await expect(
    requestTimestamp(services.context, { ...target, photoSetId: returnSet.id }),
  ).rejects.toThrow(/no finished photo set/);
});

test('leaves nothing behind if the rental is deleted while the request is in flight', async () => {
  const { services, target, requestAndWait, runDuringNextRequest } = await createTimestampFixture();
  runDuringNextRequest(() => deleteRental(services.context, target));

  await requestAndWait();

  expect(existsSync(getRentalDirectory(services, target))).toBe(false);
});
