import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PhotoTarget } from '../domain/photoTarget';
import type { SlotKey } from '../domain/slots';
import {
  EXPORT_KINDS,
  HANDOVER_METHODS,
  ODOMETER_UNITS,
  OMITTED_REASONS,
  PHOTO_MIME_TYPES,
  PHOTO_SOURCES,
  POWER_TYPES,
  PRODUCT_IDS,
  STAGE_KINDS,
  STAGE_STATUSES,
  TIME_SOURCES,
  TIMELINE_EVENT_TYPES,
  TIMESTAMP_STATUSES,
} from '../domain/types';
import type { ZoneKey } from '../domain/zones';
import type { PhotoDraft, StoredPath } from './pendingTypes';

// These definitions type the queries. The migrations create the tables and their constraints.

function defineBoolean(name: string) {
  return integer(name, { mode: 'boolean' }).notNull();
}

export const rentals = sqliteTable('rentals', {
  id: text('id').primaryKey(),
  vehicleLabel: text('vehicle_label').notNull(),
  plate: text('plate'),
  company: text('company'),
  pickupPlace: text('pickup_place'),
  agreementNumber: text('agreement_number'),
  renterName: text('renter_name'),
  powerType: text('power_type', { enum: POWER_TYPES }).notNull(),
  odometerUnit: text('odometer_unit', { enum: ODOMETER_UNITS }).notNull(),
  plannedReturn: text('planned_return'),
  unlocked: defineBoolean('unlocked'),
  unlockedBy: text('unlocked_by', { enum: ['pack', 'lifetime'] }),
  restoredAt: text('restored_at'),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const stages = sqliteTable('stages', {
  id: text('id').primaryKey(),
  rentalId: text('rental_id').notNull(),
  kind: text('kind', { enum: STAGE_KINDS }).notNull(),
  status: text('status', { enum: STAGE_STATUSES }).notNull(),
  startedAt: text('started_at'),
  finishedAt: text('finished_at'),
  utcOffsetMinutes: integer('utc_offset_minutes'),
  manifestHash: text('manifest_hash'),
  note: text('note'),
  odometerReading: integer('odometer_reading'),
  energyLevelPercent: integer('energy_level_percent'),
  handoverMethod: text('handover_method', { enum: HANDOVER_METHODS }),
});

export const photoSets = sqliteTable('photo_sets', {
  id: text('id').primaryKey(),
  stageId: text('stage_id').notNull(),
  stageKind: text('stage_kind', { enum: STAGE_KINDS }).notNull(),
  addendumNumber: integer('addendum_number').notNull(),
  createdAt: text('created_at').notNull(),
  utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
  finishedAt: text('finished_at'),
  manifestHash: text('manifest_hash'),
  skippedSlotKeys: text('skipped_slot_keys', { mode: 'json' }).$type<SlotKey[]>().notNull(),
  lastSlotKey: text('last_slot_key').$type<SlotKey>(),
});

export const damageMarks = sqliteTable('damage_marks', {
  id: text('id').primaryKey(),
  rentalId: text('rental_id').notNull(),
  number: integer('number').notNull(),
  zone: text('zone').$type<ZoneKey>().notNull(),
  photoSetId: text('photo_set_id').notNull(),
  isListedOnCheckOutSheet: defineBoolean('is_listed_on_check_out_sheet'),
});

export const photos = sqliteTable('photos', {
  id: text('id').primaryKey(),
  stageId: text('stage_id').notNull(),
  photoSetId: text('photo_set_id').notNull(),
  slotKey: text('slot_key').$type<SlotKey>().notNull(),
  zone: text('zone').$type<ZoneKey>(),
  damageMarkId: text('damage_mark_id'),
  filePath: text('file_path'),
  omittedReason: text('omitted_reason', { enum: OMITTED_REASONS }),
  source: text('source', { enum: PHOTO_SOURCES }).notNull(),
  mimeType: text('mime_type', { enum: PHOTO_MIME_TYPES }).notNull(),
  byteLength: integer('byte_length').notNull(),
  capturedAt: text('captured_at').notNull(),
  utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
  timeSource: text('time_source', { enum: TIME_SOURCES }).notNull(),
  savedAt: text('saved_at').notNull(),
  fileModifiedAt: text('file_modified_at'),
  lat: real('lat'),
  lon: real('lon'),
  accuracyM: real('accuracy_m'),
  hasEmbeddedLocation: defineBoolean('has_embedded_location'),
  sha256: text('sha256').notNull(),
  width: integer('width').notNull(),
  height: integer('height').notNull(),
  orientation: integer('orientation').notNull(),
  note: text('note'),
  deletedAt: text('deleted_at'),
  replacedAt: text('replaced_at'),
});

export const timestamps = sqliteTable('timestamps', {
  id: text('id').primaryKey(),
  stageId: text('stage_id').notNull(),
  photoSetId: text('photo_set_id').notNull(),
  status: text('status', { enum: TIMESTAMP_STATUSES }).notNull(),
  authority: text('authority').notNull(),
  requestedAt: text('requested_at').notNull(),
  tokenPath: text('token_path'),
  genTime: text('gen_time'),
  error: text('error'),
});

export const timelineEvents = sqliteTable('timeline_events', {
  id: text('id').primaryKey(),
  rentalId: text('rental_id').notNull(),
  type: text('type', { enum: TIMELINE_EVENT_TYPES }).notNull(),
  at: text('at').notNull(),
  utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
  detail: text('detail'),
});

export const rentalExports = sqliteTable('exports', {
  id: text('id').primaryKey(),
  rentalId: text('rental_id').notNull(),
  kind: text('kind', { enum: EXPORT_KINDS }).notNull(),
  at: text('at').notNull(),
  utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
  fileName: text('file_name').notNull(),
  pdfByteLength: integer('pdf_byte_length').notNull(),
  zipByteLength: integer('zip_byte_length'),
});

/** Always has exactly one row. */
export const entitlement = sqliteTable('entitlement', {
  packCredits: integer('pack_credits').notNull(),
  lifetime: defineBoolean('lifetime'),
  lastRestoreAt: text('last_restore_at'),
  installationId: text('installation_id'),
});

export const purchases = sqliteTable('purchases', {
  id: text('id').primaryKey(),
  productId: text('product_id', { enum: PRODUCT_IDS }).notNull(),
  transactionId: text('transaction_id').notNull(),
  creditsAdded: integer('credits_added').notNull(),
  at: text('at').notNull(),
});

/** Always has exactly one row. */
export const settings = sqliteTable('settings', {
  isLocationEnabled: defineBoolean('is_location_enabled'),
  isTimestampDefault: defineBoolean('is_timestamp_default'),
  isMapEnabled: defineBoolean('is_map_enabled'),
});

export const pendingSaves = sqliteTable('pending_saves', {
  photoId: text('photo_id').primaryKey(),
  rentalId: text('rental_id').notNull(),
  stageKind: text('stage_kind', { enum: STAGE_KINDS }).notNull(),
  target: text('target', { mode: 'json' }).$type<PhotoTarget>().notNull(),
  sourcePath: text('source_path', { mode: 'json' }).$type<StoredPath>().notNull(),
  draft: text('draft', { mode: 'json' }).$type<PhotoDraft>().notNull(),
});

export const pendingDeletions = sqliteTable('pending_deletions', {
  root: text('root').$type<StoredPath['root']>().notNull(),
  path: text('path').notNull(),
});
