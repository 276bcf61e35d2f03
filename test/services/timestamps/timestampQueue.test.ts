import { deleteRental } from '../../../src/services/rentals/deleteRental';
import { requestTimestamp } from '../../../src/services/timestamps/requestTimestamp';
import { startTimestampRetries } from '../../../src/services/timestamps/startTimestampRetries';
import { waitForTimestamps } from '../../../src/services/timestamps/waitForTimestamps';
import { createFinishedPickup, createTimestampFixture } from './timestampFixture';

describe('spacing', () => {
  async function createTwoSets() {
    const fixture = await createTimestampFixture();
    return { ...fixture, secondTarget: await createFinishedPickup(fixture.services) };
  }

  test('sends the first request at once', async () => {
    const { services, requestAndWait } = await createTimestampFixture();

    await requestAndWait();

    expect(services.clock.sleepDurationsMs).toEqual([]);
  });

  test('sends two requests 15 s apart', async () => {
    const { services, target, secondTarget, requestSpy } = await createTwoSets();
    const sentAtMs = [];
    requestSpy.mockImplementation(async () => {
      sentAtMs.push(services.clock.now().getTime());
      return { outcome: 'unreachable' };
    });

    await requestTimestamp(services.context, target);
    await requestTimestamp(services.context, secondTarget);
    await waitForTimestamps(services.context);

    expect(sentAtMs[1] - sentAtMs[0]).toBe(15_000);
  });

  test('waits only for what remains of the 15 s', async () => {
    const { services, secondTarget, requestAndWait } = await createTwoSets();
    await requestAndWait();
    services.clock.advance(11_000);

    await requestAndWait(secondTarget);

    expect(services.clock.sleepDurationsMs).toEqual([4_000]);
  });

  test('waits no more than 15 s after the clock is set back', async () => {
    const { services, secondTarget, requestAndWait } = await createTwoSets();
    await requestAndWait();
    services.clock.setTime('2020-01-01T00:00:00.000Z');

    await requestAndWait(secondTarget);

    expect(services.clock.sleepDurationsMs).toEqual([15_000]);
  });

  test('sends nothing for a rental that is deleted while it waits', async () => {
    const { services, secondTarget, requestSpy, requestAndWait } = await createTwoSets();
    await requestAndWait();
    jest
      .spyOn(services.clock, 'sleep')
      .mockImplementation(() => deleteRental(services.context, secondTarget));

    await requestAndWait(secondTarget);

    expect(requestSpy).toHaveBeenCalledTimes(1);
  });

  test('does not delay closing the services', async () => {
    const { services, secondTarget, requestAndWait } = await createTwoSets();
    await requestAndWait();
    jest.spyOn(services.clock, 'sleep').mockReturnValue(new Promise(() => {}));
    await requestTimestamp(services.context, secondTarget);

    await expect(services.close()).resolves.toBeUndefined();
  }, 10_000);
});

describe('simultaneous triggers', () => {
  test.each(['grant', 'refuse', 'silent'])(
    'send one request to an authority set to %s',
    async (authority) => {
      const { services, target, requestSpy } = await createTimestampFixture({ authority });

      const firstPress = requestTimestamp(services.context, target);
      const secondPress = requestTimestamp(services.context, target);
      startTimestampRetries(services.context);
      await Promise.all([firstPress, secondPress]);
      await waitForTimestamps(services.context);

      expect(requestSpy).toHaveBeenCalledTimes(1);
    },
  );
});

describe('automatic retries', () => {
  test('grant a pending timestamp at launch', async () => {
    const { services, requestAndWait, getTimestamp } = await createTimestampFixture({
      isOnline: false,
    });
    await requestAndWait();
    services.conditions.update({ isOnline: true });

    startTimestampRetries(await services.relaunch());
    await waitForTimestamps(services.context);

    expect((await getTimestamp()).status).toBe('granted');
  });

  test('grant a pending timestamp when the connection returns', async () => {
    const { services, requestAndWait, getTimestamp } = await createTimestampFixture({
      isOnline: false,
    });
    startTimestampRetries(services.context);
    await requestAndWait();

    services.conditions.update({ isOnline: true });
    await waitForTimestamps(services.context);

    expect((await getTimestamp()).status).toBe('granted');
  });

  test('follow a request that was lost when the connection dropped and returned', async () => {
    const { services, requestSpy, requestAndWait, getTimestamp } = await createTimestampFixture();
    startTimestampRetries(services.context);
    await waitForTimestamps(services.context);
    requestSpy.mockImplementationOnce(async () => {
      services.conditions.update({ isOnline: false });
      services.conditions.update({ isOnline: true });
      await getTimestamp();
      return { outcome: 'unreachable' };
    });

    await requestAndWait();
    await waitForTimestamps(services.context);

    expect((await getTimestamp()).status).toBe('granted');
  });

  test('send nothing for a skipped timestamp', async () => {
    const { services, requestSpy } = await createTimestampFixture();

    startTimestampRetries(services.context);
    await waitForTimestamps(services.context);

    expect(requestSpy).not.toHaveBeenCalled();
  });

  test('send nothing for a failed timestamp', async () => {
    const { services, requestSpy, requestAndWait } = await createTimestampFixture({
      authority: 'refuse',
    });
    await requestAndWait();

    startTimestampRetries(services.context);
    await waitForTimestamps(services.context);

    expect(requestSpy).toHaveBeenCalledTimes(1);
  });

  test('stop when unsubscribed', async () => {
    const { services, requestSpy, requestAndWait } = await createTimestampFixture({
      isOnline: false,
    });
    const unsubscribe = startTimestampRetries(services.context);
    await requestAndWait();

    unsubscribe();
    services.conditions.update({ isOnline: true });
    await waitForTimestamps(services.context);

    expect(requestSpy).not.toHaveBeenCalled();
  });
});
