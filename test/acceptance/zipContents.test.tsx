import { computeSha256 } from '../support/computeSha256';
import { createTestServices } from '../support/createTestServices';
import { openExport, waitForShare } from '../support/exportDriver';
import { buyAndUnlock, readPackage } from '../support/exportPackage';
import { completeStage, createRental } from '../support/factories';

test('check 10: the ZIP holds every original, each with the hash in manifest.json', async () => {
  const services = await createTestServices();
  const rentalId = await createRental(services);
  const pickupStage = await completeStage(services, { rentalId });
  const returnStage = await completeStage(services, { rentalId, stageKind: 'return' });
  await buyAndUnlock(services.context, rentalId);
  const app = await openExport(services);

  await app.pressButton('Export and share');

  const { files } = await waitForShare(app);
  const { entries, manifest } = await readPackage(files[1].path);
  const recomputedHashes = manifest.photos.map(({ file }) => computeSha256(entries[file]));
  expect(recomputedHashes).toHaveLength(44);
  expect(recomputedHashes).toEqual(manifest.photos.map(({ sha256 }) => sha256));
  expect(recomputedHashes).toEqual(
    [...pickupStage.photos, ...returnStage.photos].map(({ sha256 }) => sha256),
  );
});
