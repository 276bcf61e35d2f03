import { getStorageStatus } from '../../../src/services/storage/getStorageStatus';
import { getStorageUsage } from '../../../src/services/storage/getStorageUsage';
import { createTestServices } from '../../support/createTestServices';

test.each([
  [199_999_999, true],
  [200_000_000, false],
])('%d free bytes give isLow %s', async (freeByteCount, isLow) => {
  const { context, platform } = await createTestServices();
  jest.spyOn(platform.files, 'getFreeByteCount').mockResolvedValue(freeByteCount);

  expect(await getStorageStatus(context)).toEqual({ freeByteCount, isLow });
});

test('usage counts the evidence and the cache', async () => {
  const { context, platform } = await createTestServices();
  const { files } = platform;
  const usageBefore = await getStorageUsage(context);

  await files.writeBytes(`${files.evidenceDirectory}/a`, new Uint8Array(300));
  await files.writeBytes(`${files.cacheDirectory}/b`, new Uint8Array(20));

  expect((await getStorageUsage(context)).byteLength).toBe(usageBefore.byteLength + 320);
});
