import { MAX_IMPORT_BYTES, MAX_PHOTOS_PER_RENTAL, MEGABYTE } from '../limits';

export const RENTAL_ERROR_TEXT = {
  rentalNotFound: 'This rental is no longer on this phone.',
  databaseUnreadable: 'Scuffproof couldn’t open its records. Your photos have not been touched.',
  databaseTooNew:
    'Your records were saved by a newer version of Scuffproof. Update the app to open them.',
  invalidInput: 'Some of these details can’t be saved. Check them and try again.',
  noteTooLong: 'A note can have at most 2,000 characters. Shorten it and try again.',
  returnBlocked: 'Finish the pickup photos before you start the return.',
  photoSetEmpty: 'Take or import at least one photo before you finish.',
  photoNotFound: 'This photo is no longer on this phone.',
  photoLimitReached: `A rental can hold ${MAX_PHOTOS_PER_RENTAL} photos. Delete one to add another.`,
  damageMarkNotFound: 'This damage mark has been removed. Mark the damage again.',
  damageMarkNotFromPickup: 'Only damage marked at pickup can be listed on the check-out sheet.',
  photoFileMissing: 'The photo couldn’t be read. Take or choose it again.',
  photoFileEmpty: 'This file is empty, so it was not saved.',
  photoFileTruncated: 'This photo is incomplete or damaged, so it was not saved.',
  photoFileUnsupported: 'This file is not a JPEG, HEIC, PNG or WebP photo, so it was not saved.',
  photoFileTooLarge: `This file is larger than ${MAX_IMPORT_BYTES / MEGABYTE} MB, so it was not saved.`,
};
