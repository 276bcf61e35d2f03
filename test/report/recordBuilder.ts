import { getPhotoSet } from '../../src/domain/rentalRecord';
import { GUIDED_SLOT_KEYS, type SlotKey } from '../../src/domain/slots';
import type {
  DamageMark,
  Photo,
  PhotoSet,
  Rental,
  RentalRecord,
  Stage,
  StageKind,
  Timestamp,
} from '../../src/domain/types';
import type { ZoneKey } from '../../src/domain/zones';
import { createStage } from '../../src/services/stages/createStage';
import { computeSha256 } from '../support/computeSha256';

// Builds records in memory, so that report tests need no database and no original files.

const STAGE_STARTS = { pickup: '2027-01-04T08:42:00.000Z', return: '2027-01-10T16:02:00.000Z' };
const UTC_OFFSET_MINUTES = 60;
const SECONDS_BETWEEN_PHOTOS = 20;

function addSeconds(instant: string, seconds: number) {
  return new Date(Date.parse(instant) + seconds * 1000).toISOString();
}

function createRecordStage(kind: StageKind): Stage {
  return { ...createStage('rental', kind), id: kind };
}

function createPhotoSet(stageKind: StageKind, overrides: Partial<PhotoSet> = {}): PhotoSet {
  return {
    id: stageKind,
    stageId: stageKind,
    stageKind,
    addendumNumber: 0,
    createdAt: STAGE_STARTS[stageKind],
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    finishedAt: null,
    manifestHash: null,
    skippedSlotKeys: [],
    lastSlotKey: null,
    ...overrides,
  };
}

/** A rental without photos. Its main photo sets have the ids `pickup` and `return`. */
export function createRecord(rental: Partial<Rental> = {}): RentalRecord {
  return {
    rental: {
      id: 'rental',
      vehicleLabel: 'Blue hatchback',
      plate: null,
      company: null,
      pickupPlace: null,
      agreementNumber: null,
      renterName: null,
      powerType: 'fuel',
      odometerUnit: 'km',
      plannedReturn: null,
      unlocked: true,
      unlockedBy: 'pack',
      restoredAt: null,
      createdAt: STAGE_STARTS.pickup,
      updatedAt: STAGE_STARTS.pickup,
      ...rental,
    },
    stages: { pickup: createRecordStage('pickup'), return: createRecordStage('return') },
    photoSets: [createPhotoSet('pickup'), createPhotoSet('return')],
    photos: [],
    replacedPhotos: [],
    damageMarks: [],
    timestamps: [],
    events: [],
    exports: [],
  };
}

/** Adds the pickup's first addendum, made on 6 January 2027, and returns its id. */
export function addAddendum(record: RentalRecord) {
  const id = 'pickup-addendum-1';
  const createdAt = '2027-01-06T10:00:00.000Z';
  record.photoSets.splice(1, 0, createPhotoSet('pickup', { id, addendumNumber: 1, createdAt }));
  return id;
}

export function addPhoto(
  record: RentalRecord,
  photoSetId: string,
  slotKey: SlotKey,
  overrides: Partial<Photo> = {},
): Photo {
  const { stageKind, createdAt } = getPhotoSet(record, photoSetId);
  const index = record.photos.filter((photo) => photo.photoSetId === photoSetId).length;
  const id = `${photoSetId}-photo-${index}`;
  const capturedAt = addSeconds(createdAt, index * SECONDS_BETWEEN_PHOTOS);
  const photo: Photo = {
    id,
    stageId: stageKind,
    photoSetId,
    slotKey,
    zone: null,
    damageMarkId: null,
    filePath: `${id}.jpg`,
    omittedReason: null,
    source: 'camera',
    mimeType: 'image/jpeg',
    byteLength: 3_500_000,
    capturedAt,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    timeSource: 'deviceClock',
    savedAt: capturedAt,
    fileModifiedAt: null,
    lat: null,
    lon: null,
    accuracyM: null,
    hasEmbeddedLocation: false,
    sha256: computeSha256(id),
    width: 4000,
    height: 3000,
    orientation: 1,
    note: null,
    deletedAt: null,
    replacedAt: null,
    ...overrides,
  };
  record.photos.push(photo);
  if (record.stages[stageKind].status === 'notStarted') {
    record.stages[stageKind].status = 'inProgress';
  }
  return photo;
}

/** Adds a mark with one photo. */
export function addDamage(
  record: RentalRecord,
  photoSetId: string,
  zone: ZoneKey,
  overrides: Partial<Photo> = {},
) {
  const number = record.damageMarks.length + 1;
  const mark: DamageMark = {
    id: `mark-${number}`,
    rentalId: 'rental',
    number,
    zone,
    photoSetId,
    isListedOnCheckOutSheet: false,
  };
  record.damageMarks.push(mark);
  const target = { zone, damageMarkId: mark.id };
  return { mark, photo: addPhoto(record, photoSetId, 'damage', { ...target, ...overrides }) };
}

/** Finishes the set 9 minutes after its start. By default the authority signs 7 seconds later. */
export function finishSet(
  record: RentalRecord,
  photoSetId: string,
  timestamp: Partial<Timestamp> = {},
) {
  const photoSet = getPhotoSet(record, photoSetId);
  photoSet.finishedAt = addSeconds(photoSet.createdAt, 9 * 60);
  photoSet.manifestHash = computeSha256(photoSetId);
  record.stages[photoSet.stageKind].status = 'finished';
  record.timestamps.push({
    id: photoSetId,
    stageId: photoSet.stageId,
    photoSetId,
    status: 'granted',
    authority: 'timestamp.example',
    requestedAt: photoSet.finishedAt,
    tokenPath: `${photoSetId}.tsr`,
    genTime: addSeconds(photoSet.finishedAt, 7),
    error: null,
    ...timestamp,
  });
}

/** 46 photos: both stages finished, each with the 22 guided shots and one damage mark. */
export function createCompleteRecord(photoOverrides: Partial<Photo> = {}): RentalRecord {
  const record = createRecord();
  for (const stageKind of ['pickup', 'return'] as const) {
    GUIDED_SLOT_KEYS.forEach((slotKey) => addPhoto(record, stageKind, slotKey, photoOverrides));
    addDamage(
      record,
      stageKind,
      stageKind === 'pickup' ? 'door_rear_left' : 'windscreen',
      photoOverrides,
    );
    finishSet(record, stageKind);
  }
  return record;
}
