import { getClaimPhotos } from './claimPhotos';
import { type DamageMarkDetail, getDamageMarkDetails } from './damageMarks';
import { formatCount, formatInstant, formatInstantWithOffset, joinAsList } from './format';
import {
  findTimestamp,
  getMainPhotoSet,
  getPhotoSet,
  hasOriginal,
  isAddendum,
} from './rentalRecord';
import { type Photo, type Rental, type RentalRecord, STAGE_KINDS, type StageKind } from './types';
import { type ZoneKey, ZONES } from './zones';

// These drafts state only what was recorded and when. They never say who caused damage, or when.

function describeVehicle({ vehicleLabel, plate, agreementNumber }: Rental): string {
  const details = [plate, agreementNumber && `agreement ${agreementNumber}`].filter(Boolean);
  return details.length > 0 ? `${vehicleLabel} (${details.join(', ')})` : vehicleLabel;
}

function composeLetter({ company, renterName }: Rental, paragraphs: string[]): string {
  return [
    company ? `Hello ${company},` : 'Hello,',
    ...paragraphs.filter((paragraph) => paragraph !== ''),
    renterName ? `Kind regards,\n${renterName}` : 'Kind regards',
  ].join('\n\n');
}

function getPickupMarks(record: RentalRecord): DamageMarkDetail[] {
  return getDamageMarkDetails(record).filter(({ origin }) => origin === 'pickup');
}

/** The photos' own dates. A stage can stay open for days, and an import can be older than it. */
function describeDates(photos: Photo[]): string {
  const dates = [...photos]
    .sort((first, second) => Date.parse(first.capturedAt) - Date.parse(second.capturedAt))
    .map(({ capturedAt, utcOffsetMinutes }) => formatInstant(capturedAt, utcOffsetMinutes, 'date'));
  return joinAsList([...new Set(dates)]);
}

function describeStagePhotos(record: RentalRecord, stageKind: StageKind, photos: Photo[]) {
  const photoSet = getMainPhotoSet(record, stageKind);
  const setPhotos = photos.filter(({ photoSetId }) => photoSetId === photoSet.id);
  if (setPhotos.length === 0) {
    return [];
  }
  const genTime = findTimestamp(record, photoSet.id)?.genTime;
  const timestampText = genTime
    ? `, independently timestamped ${formatInstantWithOffset(genTime, photoSet.utcOffsetMinutes, 'dateTime')}`
    : '';
  const countText = formatCount(setPhotos.length, 'photo');
  return [`- ${countText} from ${stageKind} on ${describeDates(setPhotos)}${timestampText}`];
}

function describeAddedPhotos(record: RentalRecord, photos: Photo[]): string[] {
  const added = photos.filter(({ photoSetId }) => isAddendum(getPhotoSet(record, photoSetId)));
  return added.length > 0 ? [`- ${formatCount(added.length, 'photo')} added later`] : [];
}

function describeImportedPhotos(photos: Photo[]): string[] {
  const importedCount = photos.filter(({ source }) => source === 'imported').length;
  return importedCount > 0
    ? [
        `This includes ${formatCount(importedCount, 'photo')} labelled Imported, taken outside the app.`,
      ]
    : [];
}

function describeZoneMark({ number, isListedOnCheckOutSheet }: DamageMarkDetail): string {
  const listing = isListedOnCheckOutSheet ? ' It is listed on the check-out sheet.' : '';
  return `I marked damage there at pickup (damage ${number} in the PDF).${listing}`;
}

/** The draft that goes with the claim PDF for `zone`. */
export function createClaimMessage(record: RentalRecord, zone: ZoneKey): string {
  const photos = getClaimPhotos(record, zone).filter(hasOriginal);
  const zoneLabel = ZONES[zone].label.toLowerCase();
  return composeLetter(record.rental, [
    `I am writing about your claim for the ${zoneLabel} of ${describeVehicle(record.rental)}.`,
    [
      'The attached PDF shows my photos of that area, each with its time and SHA-256 fingerprint:',
      ...STAGE_KINDS.flatMap((stageKind) => describeStagePhotos(record, stageKind, photos)),
      ...describeAddedPhotos(record, photos),
      ...describeImportedPhotos(photos),
    ].join('\n'),
    getPickupMarks(record)
      .filter((mark) => mark.zone === zone)
      .map(describeZoneMark)
      .join('\n'),
    'Please send me the dated photos, the check-out and check-in reports and the repair invoice ' +
      'that your claim is based on.',
  ]);
}

function describePickupMark(mark: DamageMarkDetail): string {
  const note = mark.photos.pickup.find((photo) => hasOriginal(photo) && photo.note)?.note;
  const listing = mark.isListedOnCheckOutSheet ? ' (listed on the check-out sheet)' : '';
  return `${mark.number}. ${ZONES[mark.zone].label}${listing}${note ? `: ${note}` : ''}`;
}

/** The draft that reports the damage marked at pickup, to send before driving away. */
export function createPickupMessage(record: RentalRecord): string {
  const { startedAt, utcOffsetMinutes } = record.stages.pickup;
  const time =
    startedAt !== null && utcOffsetMinutes !== null
      ? ` on ${formatInstantWithOffset(startedAt, utcOffsetMinutes, 'dateTime')}`
      : '';
  return composeLetter(record.rental, [
    `When I picked up ${describeVehicle(record.rental)}${time}, I photographed this damage:`,
    getPickupMarks(record).map(describePickupMark).join('\n'),
    'Please add it to your record of this rental and confirm by reply. I can send the photos.',
  ]);
}
