import { type DamageMarkDetail, getDamageMarkDetails } from '../domain/damageMarks';
import { DEFAULT_EXPORT_OPTIONS, redactRecord } from '../domain/exportOptions';
import { describeOmission } from '../domain/labels';
import { hasCoordinates, type LocatedPhoto, NO_LOCATION } from '../domain/photoLocation';
import { isPaperworkSlot } from '../domain/slots';
import type { Photo, RentalRecord } from '../domain/types';
import { REPORT_LOCALE } from './reportText';
import type { ReportInput } from './types';

/** The input with everything removed that the renter chose to leave out. */
export interface ReportModel extends ReportInput {
  marks: DamageMarkDetail[];
}

function removeLocations(record: RentalRecord): RentalRecord {
  const photos = record.photos.map((photo) => ({ ...photo, ...NO_LOCATION }));
  return { ...record, photos };
}

export function createReportModel(input: ReportInput): ReportModel {
  const { isLocationIncluded, isPaperworkIncluded } = input;
  const redacted = redactRecord(input.record, { ...DEFAULT_EXPORT_OPTIONS, isPaperworkIncluded });
  const record = isLocationIncluded ? redacted : removeLocations(redacted);
  return {
    ...input,
    record,
    mapJpeg: isLocationIncluded ? input.mapJpeg : null,
    marks: getDamageMarkDetails(record, REPORT_LOCALE),
  };
}

/** Why the report has no picture of `photo`, or null if it has one. */
export function describeAbsence(model: ReportModel, photo: Photo): string | null {
  if (model.unreadablePhotoIds.includes(photo.id)) {
    return 'Unreadable: the original is missing or altered';
  }
  const isExcluded = isPaperworkSlot(photo.slotKey) && !model.isPaperworkIncluded;
  return describeOmission(photo, REPORT_LOCALE) ?? (isExcluded ? 'Paperwork not included' : null);
}

export function hasPicture(model: ReportModel, photo: Photo): boolean {
  return describeAbsence(model, photo) === null;
}

/** The position that stands for `photos`: the first that the device measured, or else an import's. */
export function findLocatedPhoto(photos: Photo[]): LocatedPhoto | undefined {
  const locatedPhotos = photos.filter(hasCoordinates);
  return locatedPhotos.find(({ source }) => source === 'camera') ?? locatedPhotos[0];
}

/** What to print in place of coordinates. */
export function describeMissingLocation(model: ReportModel): string {
  return model.isLocationIncluded ? 'Location not recorded' : 'Location not included';
}

/** Every text in `record` that the app did not write, and that can therefore be in any script. */
export function listFreeTexts({
  rental,
  stages,
  photos,
  timestamps,
  events,
}: RentalRecord): string[] {
  return [
    rental.vehicleLabel,
    rental.plate,
    rental.company,
    rental.pickupPlace,
    rental.agreementNumber,
    rental.renterName,
    stages.pickup.note,
    stages.return.note,
    ...photos.map(({ note }) => note),
    ...timestamps.map(({ authority }) => authority),
    ...events.map(({ detail }) => detail),
  ].filter((text) => text !== null);
}
