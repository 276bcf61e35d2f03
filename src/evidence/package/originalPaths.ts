import { PHOTO_EXTENSIONS } from '../../domain/photoExtensions';
import { findDamageMark, getSetPhotos, isAddendum } from '../../domain/rentalRecord';
import { SLOT_KEYS } from '../../domain/slots';
import type { Photo, PhotoSet, RentalRecord } from '../../domain/types';
import { ORIGINALS_DIRECTORY } from './packageLayout';

const MIN_NUMBER_WIDTH = 2;

function getSubjectName(record: RentalRecord, photo: Photo): string {
  const mark = findDamageMark(record, photo.damageMarkId);
  return mark ? `damage_${mark.number}-${mark.zone}` : photo.slotKey;
}

function getSetPaths(record: RentalRecord, photoSet: PhotoSet): [string, string][] {
  const photos = getSetPhotos(record, photoSet.id).sort(
    (first, second) => SLOT_KEYS.indexOf(first.slotKey) - SLOT_KEYS.indexOf(second.slotKey),
  );
  const directory = `${ORIGINALS_DIRECTORY}/${photoSet.stageKind}`;
  const prefix = isAddendum(photoSet) ? `addendum-${photoSet.addendumNumber}-` : '';
  const numberWidth = Math.max(MIN_NUMBER_WIDTH, String(photos.length).length);

  return photos.map((photo, index) => {
    const number = String(index + 1).padStart(numberWidth, '0');
    const name = `${prefix}${number}-${getSubjectName(record, photo)}`;
    return [photo.id, `${directory}/${name}.${PHOTO_EXTENSIONS[photo.mimeType]}`];
  });
}

/**
 * Each photo's path in the ZIP, by photo id, numbered in lap order within its set. Omitted photos
 * keep their number, so a photo's name does not depend on the export's options.
 */
export function getOriginalPaths(record: RentalRecord): Map<string, string> {
  return new Map(record.photoSets.flatMap((photoSet) => getSetPaths(record, photoSet)));
}
