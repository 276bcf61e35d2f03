import { type ExportOptions, getOmittedReason, getReportPhotos } from './exportOptions';
import { formatCount, formatInstant } from './format';
import { describePhotoSet } from './labels';
import { hasCoordinates } from './photoLocation';
import { findTimestamp, getSetPhotos, hasOriginal, isDeleted } from './rentalRecord';
import type { OmittedReason, Photo, PhotoSet, RentalRecord } from './types';

export interface SummaryLine {
  tone: 'success' | 'warning' | 'neutral';
  text: string;
}

function summarizePhotos(record: RentalRecord, photos: Photo[]): SummaryLine[] {
  const importedCount = photos.filter(({ source }) => source === 'imported').length;
  const deletedCount = record.photos.filter(isDeleted).length;
  const markCount = record.damageMarks.length;
  const importedText = importedCount > 0 ? `, ${importedCount} labelled Imported` : '';

  const lines: SummaryLine[] = [
    { tone: 'success', text: `${formatCount(photos.length, 'photo')}${importedText}` },
  ];
  if (markCount > 0) {
    lines.push({ tone: 'success', text: formatCount(markCount, 'damage mark') });
  }
  if (deletedCount > 0) {
    const text = `${formatCount(deletedCount, 'photo')} listed as deleted by you`;
    lines.push({ tone: 'warning', text });
  }
  return lines;
}

function summarizePhotoSet(record: RentalRecord, photoSet: PhotoSet): SummaryLine {
  const name = describePhotoSet(photoSet);
  if (photoSet.finishedAt === null) {
    return getSetPhotos(record, photoSet.id).length > 0
      ? { tone: 'warning', text: `${name} is not finished yet` }
      : { tone: 'neutral', text: `${name} has no photos yet` };
  }
  const timestamp = findTimestamp(record, photoSet.id);
  if (timestamp?.genTime) {
    const time = formatInstant(timestamp.genTime, photoSet.utcOffsetMinutes, 'dateTime');
    return { tone: 'success', text: `${name} timestamped ${time}` };
  }
  return timestamp?.status === 'pending'
    ? { tone: 'warning', text: `${name} finished, timestamp still pending` }
    : { tone: 'neutral', text: `${name} finished, no timestamp` };
}

function summarizeLocation(photos: Photo[], options: ExportOptions): SummaryLine {
  const locatedCount = photos.filter(hasCoordinates).length;
  if (locatedCount === 0) {
    return { tone: 'neutral', text: 'Location not recorded' };
  }
  return options.isLocationIncluded
    ? { tone: 'success', text: `Location for ${formatCount(locatedCount, 'photo')}` }
    : { tone: 'neutral', text: 'Location not included' };
}

/** What the report will hold, for the renter to read before exporting. */
export function getExportSummary(record: RentalRecord, options: ExportOptions): SummaryLine[] {
  const photos = getReportPhotos(record, options);
  return [
    ...summarizePhotos(record, photos),
    ...record.photoSets.map((photoSet) => summarizePhotoSet(record, photoSet)),
    summarizeLocation(photos, options),
  ];
}

/** What restoring the package would not bring back. Empty if the package is a complete backup. */
export function listBackupOmissions(record: RentalRecord, options: ExportOptions): string[] {
  const storedPhotos = record.photos.filter(hasOriginal);
  const countOmitted = (reason: OmittedReason) =>
    storedPhotos.filter((photo) => getOmittedReason(photo, options) === reason).length;
  const paperworkCount = countOmitted('excluded');
  const locatedImportCount = countOmitted('containsLocation');
  const placeholderCount = record.photos.filter(
    (photo) => !hasOriginal(photo) && !isDeleted(photo),
  ).length;

  return [
    paperworkCount > 0 && formatCount(paperworkCount, 'paperwork photo'),
    locatedImportCount > 0 && formatCount(locatedImportCount, 'imported original'),
    placeholderCount > 0 && `${formatCount(placeholderCount, 'photo')} missing since the restore`,
    !options.isLocationIncluded && storedPhotos.some(hasCoordinates) && 'every location',
  ].filter((gap) => gap !== false);
}
