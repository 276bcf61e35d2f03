// A released migration is never edited, so its enum values are literals and not domain constants.
export const INITIAL_SCHEMA = `
CREATE TABLE rentals (
  id TEXT PRIMARY KEY NOT NULL,
  vehicle_label TEXT NOT NULL CHECK (length(vehicle_label) BETWEEN 1 AND 60),
  plate TEXT CHECK (length(plate) <= 15),
  company TEXT,
  pickup_place TEXT,
  agreement_number TEXT,
  renter_name TEXT,
  power_type TEXT NOT NULL CHECK (power_type IN ('fuel', 'electric')),
  odometer_unit TEXT NOT NULL CHECK (odometer_unit IN ('km', 'miles')),
  planned_return TEXT,
  unlocked INTEGER NOT NULL,
  unlocked_by TEXT CHECK (unlocked_by IN ('pack', 'lifetime')),
  restored_at TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  CHECK (unlocked = (unlocked_by IS NOT NULL))
);
CREATE INDEX rentals_by_creation ON rentals (created_at);

CREATE TABLE stages (
  id TEXT PRIMARY KEY NOT NULL,
  rental_id TEXT NOT NULL REFERENCES rentals (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('pickup', 'return')),
  status TEXT NOT NULL CHECK (status IN ('notStarted', 'inProgress', 'finished')),
  started_at TEXT,
  finished_at TEXT,
  utc_offset_minutes INTEGER,
  manifest_hash TEXT CHECK (length(manifest_hash) = 64),
  note TEXT,
  odometer_reading INTEGER CHECK (odometer_reading >= 0),
  energy_level_percent INTEGER CHECK (energy_level_percent BETWEEN 0 AND 100),
  handover_method TEXT CHECK (handover_method IN ('staff', 'keyDrop')),
  UNIQUE (rental_id, kind),
  UNIQUE (id, kind),
  CHECK ((status = 'notStarted') = (started_at IS NULL)),
  CHECK ((status = 'finished') = (finished_at IS NOT NULL)),
  CHECK ((status = 'finished') = (manifest_hash IS NOT NULL)),
  CHECK (kind = 'return' OR handover_method IS NULL)
);

CREATE TABLE photo_sets (
  id TEXT PRIMARY KEY NOT NULL,
  stage_id TEXT NOT NULL,
  stage_kind TEXT NOT NULL,
  addendum_number INTEGER NOT NULL CHECK (addendum_number >= 0),
  created_at TEXT NOT NULL,
  utc_offset_minutes INTEGER NOT NULL,
  finished_at TEXT,
  manifest_hash TEXT CHECK (length(manifest_hash) = 64),
  skipped_slot_keys TEXT NOT NULL,
  last_slot_key TEXT,
  FOREIGN KEY (stage_id, stage_kind) REFERENCES stages (id, kind) ON DELETE CASCADE,
  UNIQUE (stage_id, addendum_number),
  CHECK ((finished_at IS NULL) = (manifest_hash IS NULL))
);
CREATE UNIQUE INDEX one_open_set_per_stage ON photo_sets (stage_id) WHERE finished_at IS NULL;
CREATE TRIGGER finished_set_is_immutable BEFORE UPDATE ON photo_sets
WHEN OLD.finished_at IS NOT NULL
BEGIN SELECT RAISE(ABORT, 'A finished photo set cannot be updated'); END;

CREATE TABLE damage_marks (
  id TEXT PRIMARY KEY NOT NULL,
  rental_id TEXT NOT NULL REFERENCES rentals (id) ON DELETE CASCADE,
  number INTEGER NOT NULL CHECK (number >= 1),
  zone TEXT NOT NULL,
  photo_set_id TEXT NOT NULL REFERENCES photo_sets (id),
  is_listed_on_check_out_sheet INTEGER NOT NULL CHECK (is_listed_on_check_out_sheet IN (0, 1)),
  UNIQUE (rental_id, number)
);
CREATE INDEX damage_marks_by_set ON damage_marks (photo_set_id);

CREATE TABLE photos (
  id TEXT PRIMARY KEY NOT NULL,
  stage_id TEXT NOT NULL REFERENCES stages (id) ON DELETE CASCADE,
  photo_set_id TEXT NOT NULL REFERENCES photo_sets (id),
  slot_key TEXT NOT NULL,
  zone TEXT,
  damage_mark_id TEXT REFERENCES damage_marks (id),
  file_path TEXT UNIQUE,
  omitted_reason TEXT
    CHECK (omitted_reason IN ('deleted', 'containsLocation', 'unreadable', 'excluded')),
  source TEXT NOT NULL CHECK (source IN ('camera', 'imported')),
  mime_type TEXT NOT NULL
    CHECK (mime_type IN ('image/jpeg', 'image/png', 'image/heic', 'image/webp')),
  byte_length INTEGER NOT NULL CHECK (byte_length >= 0),
  captured_at TEXT NOT NULL,
  utc_offset_minutes INTEGER NOT NULL,
  time_source TEXT NOT NULL
    CHECK (time_source IN ('deviceClock', 'exif', 'exifAssumedOffset', 'importTime')),
  saved_at TEXT NOT NULL,
  file_modified_at TEXT,
  lat REAL CHECK (lat BETWEEN -90 AND 90),
  lon REAL CHECK (lon BETWEEN -180 AND 180),
  accuracy_m REAL CHECK (accuracy_m >= 0),
  has_embedded_location INTEGER NOT NULL CHECK (has_embedded_location IN (0, 1)),
  sha256 TEXT NOT NULL CHECK (length(sha256) = 64),
  width INTEGER NOT NULL CHECK (width > 0),
  height INTEGER NOT NULL CHECK (height > 0),
  orientation INTEGER NOT NULL CHECK (orientation BETWEEN 1 AND 8),
  note TEXT,
  deleted_at TEXT,
  replaced_at TEXT,
  CHECK ((file_path IS NULL) = (omitted_reason IS NOT NULL)),
  CHECK (deleted_at IS NULL OR file_path IS NULL),
  CHECK ((lat IS NULL) = (lon IS NULL)),
  CHECK ((slot_key = 'damage') = (damage_mark_id IS NOT NULL))
);
CREATE INDEX photos_by_stage ON photos (stage_id);
CREATE INDEX photos_by_slot ON photos (photo_set_id, slot_key);
CREATE INDEX photos_by_mark ON photos (damage_mark_id) WHERE damage_mark_id IS NOT NULL;
CREATE TRIGGER manifest_line_is_immutable
BEFORE UPDATE OF photo_set_id, slot_key, sha256, captured_at ON photos
BEGIN SELECT RAISE(ABORT, 'The manifest fields of a photo cannot be updated'); END;

CREATE TABLE timestamps (
  id TEXT PRIMARY KEY NOT NULL,
  stage_id TEXT NOT NULL REFERENCES stages (id) ON DELETE CASCADE,
  photo_set_id TEXT NOT NULL UNIQUE REFERENCES photo_sets (id),
  status TEXT NOT NULL CHECK (status IN ('pending', 'granted', 'failed', 'skipped')),
  authority TEXT NOT NULL,
  requested_at TEXT NOT NULL,
  token_path TEXT UNIQUE,
  gen_time TEXT,
  error TEXT,
  CHECK ((status = 'granted') = (token_path IS NOT NULL AND gen_time IS NOT NULL))
);
CREATE INDEX timestamps_by_stage ON timestamps (stage_id);

CREATE TABLE timeline_events (
  id TEXT PRIMARY KEY NOT NULL,
  rental_id TEXT NOT NULL REFERENCES rentals (id) ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN (
    'pickupStarted', 'pickupFinished', 'returnStarted', 'returnFinished', 'timestamped',
    'exported', 'imported', 'unlocked', 'addendumAdded', 'photoDeleted', 'restored'
  )),
  at TEXT NOT NULL,
  utc_offset_minutes INTEGER NOT NULL,
  detail TEXT
);
CREATE INDEX timeline_events_by_rental ON timeline_events (rental_id);

CREATE TABLE exports (
  id TEXT PRIMARY KEY NOT NULL,
  rental_id TEXT NOT NULL REFERENCES rentals (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('pdfPreview', 'fullPackage', 'claimReport')),
  at TEXT NOT NULL,
  utc_offset_minutes INTEGER NOT NULL,
  file_name TEXT NOT NULL,
  pdf_byte_length INTEGER NOT NULL,
  zip_byte_length INTEGER
);
CREATE INDEX exports_by_rental ON exports (rental_id);

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  pack_credits INTEGER NOT NULL CHECK (pack_credits >= 0),
  lifetime INTEGER NOT NULL CHECK (lifetime IN (0, 1)),
  last_restore_at TEXT,
  installation_id TEXT
);
INSERT INTO entitlement (id, pack_credits, lifetime) VALUES (1, 0, 0);

CREATE TABLE purchases (
  id TEXT PRIMARY KEY NOT NULL,
  product_id TEXT NOT NULL CHECK (product_id IN ('pack1', 'pack3', 'lifetime')),
  transaction_id TEXT NOT NULL UNIQUE,
  credits_added INTEGER NOT NULL CHECK (credits_added >= 0),
  at TEXT NOT NULL
);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  is_location_enabled INTEGER NOT NULL CHECK (is_location_enabled IN (0, 1)),
  is_timestamp_default INTEGER NOT NULL CHECK (is_timestamp_default IN (0, 1)),
  is_map_enabled INTEGER NOT NULL CHECK (is_map_enabled IN (0, 1))
);
INSERT INTO settings (id, is_location_enabled, is_timestamp_default, is_map_enabled)
VALUES (1, 1, 1, 0);

CREATE TABLE pending_saves (
  photo_id TEXT PRIMARY KEY NOT NULL,
  rental_id TEXT NOT NULL REFERENCES rentals (id) ON DELETE CASCADE,
  stage_kind TEXT NOT NULL CHECK (stage_kind IN ('pickup', 'return')),
  target TEXT NOT NULL,
  source_path TEXT NOT NULL,
  draft TEXT NOT NULL
);

CREATE TABLE pending_deletions (
  root TEXT NOT NULL CHECK (root IN ('evidence', 'cache', 'absolute')),
  path TEXT NOT NULL CHECK (path <> ''),
  PRIMARY KEY (root, path)
);
`;
