import { formatInstant, joinAsList } from './format';
import { findDamageMark, getPhotoSet, getSetPhotos, isAddendum } from './rentalRecord';
import { getSlot } from './slots';
import type {
  DamageMark,
  ExportKind,
  HandoverMethod,
  Instant,
  OmittedReason,
  Photo,
  PhotoSet,
  RentalRecord,
  StageKind,
  TimelineEventType,
  TimeSource,
} from './types';
import { ZONES } from './zones';

export const DISCLAIMER =
  'Scuffproof records what the camera saw. It does not judge whether damage is new and is not a ' +
  'legal certification. A timestamp is not a court or qualified certification and does not prove ' +
  'that location data was accurate.';

export const STAGE_LABELS: Record<StageKind, string> = { pickup: 'Pickup', return: 'Return' };

export const HANDOVER_LABELS: Record<HandoverMethod, string> = {
  staff: 'Handed to staff',
  keyDrop: 'Key drop',
};

export const EXPORT_KIND_LABELS: Record<ExportKind, string> = {
  pdfPreview: 'PDF preview',
  fullPackage: 'Full package',
  claimReport: 'Claim answer',
};

export const TIME_SOURCE_LABELS: Record<TimeSource, string> = {
  deviceClock: 'Time from the phone’s clock',
  exif: 'Time from the photo’s own data',
  exifAssumedOffset: 'Time from the photo’s own data; time zone assumed',
  importTime: 'Time of import; the photo has no date',
};

export const TIMELINE_EVENT_LABELS: Record<TimelineEventType, string> = {
  pickupStarted: 'Pickup started',
  pickupFinished: 'Pickup finished',
  returnStarted: 'Return started',
  returnFinished: 'Return finished',
  timestamped: 'Timestamped',
  exported: 'Exported',
  imported: 'Photo imported',
  unlocked: 'Unlocked',
  addendumAdded: 'More photos added',
  photoDeleted: 'Deleted by the renter',
  restored: 'Restored from a package',
};

const OMISSION_LABELS: Record<OmittedReason, string> = {
  deleted: 'Deleted by the renter',
  containsLocation: 'Left out of the package: it held a location',
  unreadable: 'Left out of the package: it was unreadable',
  excluded: 'Left out of the package: paperwork',
};

export function describeAddedDate(at: Instant, utcOffsetMinutes: number, locale?: string): string {
  return `Added ${formatInstant(at, utcOffsetMinutes, 'date', locale)}`;
}

/** "Added" with each date on which the addendum gained a photo. It can stay open for days. */
export function describeAddendumDates(
  record: RentalRecord,
  addendum: PhotoSet,
  locale?: string,
): string {
  const dates = getSetPhotos(record, addendum.id).map(({ savedAt }) =>
    formatInstant(savedAt, addendum.utcOffsetMinutes, 'date', locale),
  );
  return `Added ${joinAsList([...new Set(dates)])}`;
}

/** "Pickup", "Return" or, for example, "Pickup addendum 1". */
export function describePhotoSet(photoSet: Pick<PhotoSet, 'stageKind' | 'addendumNumber'>): string {
  const stageLabel = STAGE_LABELS[photoSet.stageKind];
  return isAddendum(photoSet) ? `${stageLabel} addendum ${photoSet.addendumNumber}` : stageLabel;
}

/** "Pickup", "Return" or, for an addendum's photo, "Added" with the date. */
export function describePhotoOrigin(record: RentalRecord, photo: Photo, locale?: string): string {
  const photoSet = getPhotoSet(record, photo.photoSetId);
  return isAddendum(photoSet)
    ? describeAddedDate(photo.savedAt, photoSet.utcOffsetMinutes, locale)
    : STAGE_LABELS[photoSet.stageKind];
}

/** For example "Damage 2 · Bonnet". */
export function describeDamageMark({ number, zone }: DamageMark): string {
  return `Damage ${number} · ${ZONES[zone].label}`;
}

/** The photo's damage mark, or else its slot's label. */
export function describePhotoSubject(record: RentalRecord, photo: Photo): string {
  const mark = findDamageMark(record, photo.damageMarkId);
  return mark ? describeDamageMark(mark) : getSlot(photo.slotKey, record.rental.powerType).label;
}

/** Why `photo` has no original on this phone, or null if it has one. */
export function describeOmission(photo: Photo, locale?: string): string | null {
  if (photo.deletedAt !== null) {
    const date = formatInstant(photo.deletedAt, photo.utcOffsetMinutes, 'date', locale);
    return `${OMISSION_LABELS.deleted}, ${date}`;
  }
  return photo.omittedReason && OMISSION_LABELS[photo.omittedReason];
}
