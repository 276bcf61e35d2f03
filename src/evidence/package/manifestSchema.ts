import { z } from 'zod';

import {
  MAX_NOTE_LENGTH,
  MAX_PLATE_LENGTH,
  MAX_RENTAL_FIELD_LENGTH,
  MAX_VEHICLE_LABEL_LENGTH,
} from '../../domain/limits';
import { SLOT_KEYS } from '../../domain/slots';
import {
  HANDOVER_METHODS,
  ODOMETER_UNITS,
  OMITTED_REASONS,
  PHOTO_MIME_TYPES,
  PHOTO_SOURCES,
  POWER_TYPES,
  STAGE_KINDS,
  STAGE_STATUSES,
  TIME_SOURCES,
  TIMELINE_EVENT_TYPES,
  TIMESTAMP_STATUSES,
} from '../../domain/types';
import { ZONE_KEYS } from '../../domain/zones';

export const FORMAT_VERSION = 1;

const MINUTES_PER_DAY = 24 * 60;

const instant = z.iso.datetime({ precision: 3 });
const utcOffsetMinutes = z.int().gt(-MINUTES_PER_DAY).lt(MINUTES_PER_DAY);
const sha256 = z.string().regex(/^[0-9a-f]{64}$/);
const note = z.string().max(MAX_NOTE_LENGTH).nullable();
const rentalField = z.string().max(MAX_RENTAL_FIELD_LENGTH).nullable();
const photoSetName = z.string().regex(/^(pickup|return)(-addendum-[1-9]\d*)?$/);
const slotKey = z.enum(SLOT_KEYS);
const zone = z.enum(ZONE_KEYS);

const rentalSchema = z.object({
  /** Identifies the rental across phones. Restricted so that it is safe as a directory name. */
  id: z.string().regex(/^[\w-]{1,64}$/),
  vehicleLabel: z.string().min(1).max(MAX_VEHICLE_LABEL_LENGTH),
  plate: z.string().max(MAX_PLATE_LENGTH).nullable(),
  company: rentalField,
  pickupPlace: rentalField,
  agreementNumber: rentalField,
  renterName: rentalField,
  powerType: z.enum(POWER_TYPES),
  odometerUnit: z.enum(ODOMETER_UNITS),
  plannedReturn: z.iso.date().nullable(),
  createdAt: instant,
  restoredAt: instant.nullable(),
});

const stageSchema = z.object({
  status: z.enum(STAGE_STATUSES),
  startedAt: instant.nullable(),
  finishedAt: instant.nullable(),
  utcOffsetMinutes: utcOffsetMinutes.nullable(),
  note,
  odometerReading: z.number().nonnegative().nullable(),
  energyLevelPercent: z.number().min(0).max(100).nullable(),
  handoverMethod: z.enum(HANDOVER_METHODS).nullable(),
});

const timestampSchema = z.object({
  status: z.enum(TIMESTAMP_STATUSES),
  authority: z.string(),
  requestedAt: instant,
  genTime: instant.nullable(),
  error: z.string().nullable(),
});

const photoSetSchema = z.object({
  name: photoSetName,
  stage: z.enum(STAGE_KINDS),
  addendumNumber: z.int().nonnegative(),
  createdAt: instant,
  utcOffsetMinutes,
  finishedAt: instant.nullable(),
  manifestHash: sha256.nullable(),
  skippedSlotKeys: z.array(slotKey),
  lastSlotKey: slotKey.nullable(),
  timestamp: timestampSchema.nullable(),
});

const damageMarkSchema = z.object({
  number: z.int().positive(),
  zone,
  /** The set that first marked the damage. */
  photoSet: photoSetName,
  isListedOnCheckOutSheet: z.boolean(),
});

const photoSchema = z
  .object({
    photoSet: photoSetName,
    stage: z.enum(STAGE_KINDS),
    slotKey,
    zone: zone.nullable(),
    damageMarkNumber: z.int().positive().nullable(),
    /** The original's path in the ZIP. */
    file: z
      .string()
      .regex(/^originals\/(pickup|return)\/[\w-]+\.(jpg|png|heic|webp)$/)
      .nullable(),
    omittedReason: z.enum(OMITTED_REASONS).nullable(),
    source: z.enum(PHOTO_SOURCES),
    mimeType: z.enum(PHOTO_MIME_TYPES),
    byteLength: z.int().positive(),
    capturedAt: instant,
    utcOffsetMinutes,
    timeSource: z.enum(TIME_SOURCES),
    savedAt: instant,
    fileModifiedAt: instant.nullable(),
    lat: z.number().min(-90).max(90).nullable(),
    lon: z.number().min(-180).max(180).nullable(),
    accuracyM: z.number().nonnegative().nullable(),
    hasEmbeddedLocation: z.boolean(),
    sha256,
    width: z.int().positive(),
    height: z.int().positive(),
    orientation: z.int().min(1).max(8),
    note,
    deletedAt: instant.nullable(),
  })
  .refine((photo) => (photo.file === null) !== (photo.omittedReason === null), {
    error: 'Exactly one of file and omittedReason must be null',
  });

const eventSchema = z.object({
  type: z.enum(TIMELINE_EVENT_TYPES),
  at: instant,
  utcOffsetMinutes,
  detail: z.string().nullable(),
});

/** The shape of manifest.json. It checks neither hashes nor references between entries. */
export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: instant,
  isLocationIncluded: z.boolean(),
  rental: rentalSchema,
  stages: z.object({ pickup: stageSchema, return: stageSchema }),
  /** Pickup before return, each by `addendumNumber`. Both main sets are always present. */
  photoSets: z.array(photoSetSchema),
  damageMarks: z.array(damageMarkSchema),
  /** In saving order. */
  photos: z.array(photoSchema),
  /** Oldest first. */
  events: z.array(eventSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestPhotoSet = z.infer<typeof photoSetSchema>;
export type ManifestPhoto = z.infer<typeof photoSchema>;
