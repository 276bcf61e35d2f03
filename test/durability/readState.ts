import { existsSync } from 'node:fs';

import { getPhotoSet, getPhotoSetName } from '../../src/domain/rentalRecord';
import type { Photo, RentalRecord } from '../../src/domain/types';
import type { ServiceContext } from '../../src/services/context';
import { getExportPaths } from '../../src/services/exports/exportFiles';
import { getEntitlement } from '../../src/services/purchases/getEntitlement';
import { getRentalRecord } from '../../src/services/rentals/getRentalRecord';
import { listRentals } from '../../src/services/rentals/listRentals';

/** By label, so that the order does not depend on the clock. */
export async function readRecords(context: ServiceContext): Promise<RentalRecord[]> {
  const rentals = (await listRentals(context)).map(({ rental }) => rental);
  rentals.sort((first, second) => first.vehicleLabel.localeCompare(second.vehicleLabel));
  return Promise.all(rentals.map(({ id }) => getRentalRecord(context, id)));
}

function summarizePhoto(record: RentalRecord, photo: Photo) {
  const { slotKey, zone, source, sha256, capturedAt, omittedReason, note } = photo;
  const photoSet = getPhotoSetName(getPhotoSet(record, photo.photoSetId));
  return { photoSet, slotKey, zone, source, sha256, capturedAt, omittedReason, note };
}

function summarizeRental(context: ServiceContext, record: RentalRecord) {
  return {
    vehicleLabel: record.rental.vehicleLabel,
    unlockedBy: record.rental.unlockedBy,
    stageStatuses: [record.stages.pickup.status, record.stages.return.status],
    manifestHashes: record.photoSets.map(({ manifestHash }) => manifestHash),
    timestampStatuses: record.timestamps.map(({ status }) => status),
    photos: record.photos.map((photo) => summarizePhoto(record, photo)),
    replacedPhotos: record.replacedPhotos.map((photo) => summarizePhoto(record, photo)),
    markedZones: record.damageMarks.map(({ zone }) => zone),
    eventTypes: record.events.map(({ type }) => type),
    exports: record.exports.map((rentalExport) => ({
      kind: rentalExport.kind,
      isCached: existsSync(getExportPaths(context, rentalExport).pdfPath),
    })),
  };
}

/** What the renter can see, without random ids, so that two runs of one action compare equal. */
export async function readState(context: ServiceContext, records: RentalRecord[]) {
  const { packCredits, lifetime } = await getEntitlement(context);
  return {
    packCredits,
    lifetime,
    rentals: records.map((record) => summarizeRental(context, record)),
  };
}
