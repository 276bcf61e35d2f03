import { exportPackage } from '../../support/exportPackage';
import { completeStage, createRental, takePhoto } from '../../support/factories';

/** An unlocked rental with a timestamped pickup, an open return and a package in the cache. */
export async function arrangeExportedRental(services) {
  const rentalId = await createRental(services);
  const pickup = { rentalId, slotKeys: ['odometer'], isTimestampRequested: true };
  const [finishedPhoto] = (await completeStage(services, pickup)).photos;
  const openPhoto = await takePhoto(services, { rentalId, stageKind: 'return', zone: 'bonnet' });
  const { zipPath } = await exportPackage(services.context, rentalId);
  return { rentalId, finishedPhoto, openPhoto, zipPath };
}
