import type {
  DamageMark,
  Instant,
  Photo,
  PhotoSet,
  RentalRecord,
  Stage,
  StageKind,
  Timestamp,
} from '../../domain/types';
import type {
  Manifest,
  ManifestPhoto,
  ManifestPhotoSet,
} from '../../evidence/package/manifestSchema';
import { getTokenPath } from '../../evidence/package/packageLayout';
import { createId } from '../createId';
import { getRelativeOriginalPath, getRelativeTokenPath } from '../paths';

export interface RestoredFile {
  /** Relative to the package root. */
  packagePath: string;
  /** Relative to the evidence directory. */
  evidencePath: string;
}

/** Gives each stage, set and mark of the manifest a new row id, the same one on every call. */
type GetRowId = (table: 'stage' | 'photoSet' | 'damageMark', key: string | number) => string;

/**
 * Converts a consistent manifest to the rows of a locked rental, and lists the files that they
 * refer to. The rental keeps its id, which is how a second restore is recognised. Every other id,
 * and so every file name, is generated here.
 */
export function createRestoredRecord(
  manifest: Manifest,
  restoredAt: Instant,
): { record: RentalRecord; files: RestoredFile[] } {
  const rentalId = manifest.rental.id;
  const getRowId = createRowIdCache();
  const photos = manifest.photos.map((photo) => toPhoto(rentalId, photo, getRowId));
  const timestamps = manifest.photoSets.flatMap((set) => toTimestamp(rentalId, set, getRowId));

  const record: RentalRecord = {
    rental: {
      ...manifest.rental,
      unlocked: false,
      unlockedBy: null,
      restoredAt,
      updatedAt: restoredAt,
    },
    stages: {
      pickup: toStage(manifest, 'pickup', getRowId),
      return: toStage(manifest, 'return', getRowId),
    },
    photoSets: manifest.photoSets.map((photoSet) => toPhotoSet(photoSet, getRowId)),
    photos: photos.map(({ row }) => row),
    replacedPhotos: [],
    damageMarks: manifest.damageMarks.map((mark) => toDamageMark(rentalId, mark, getRowId)),
    timestamps: timestamps.map(({ row }) => row),
    events: manifest.events.map((event) => ({ ...event, id: createId(), rentalId })),
    exports: [],
  };
  return { record, files: [...photos, ...timestamps].flatMap(({ file }) => file ?? []) };
}

function createRowIdCache(): GetRowId {
  const ids = new Map<string, string>();
  return (table, key) => {
    const id = ids.get(`${table}/${key}`) ?? createId();
    ids.set(`${table}/${key}`, id);
    return id;
  };
}

function toStage(manifest: Manifest, kind: StageKind, getRowId: GetRowId): Stage {
  return {
    ...manifest.stages[kind],
    id: getRowId('stage', kind),
    rentalId: manifest.rental.id,
    kind,
    manifestHash: manifest.photoSets.find(({ name }) => name === kind)?.manifestHash ?? null,
  };
}

function toPhotoSet(entry: ManifestPhotoSet, getRowId: GetRowId): PhotoSet {
  return {
    id: getRowId('photoSet', entry.name),
    stageId: getRowId('stage', entry.stage),
    stageKind: entry.stage,
    addendumNumber: entry.addendumNumber,
    createdAt: entry.createdAt,
    utcOffsetMinutes: entry.utcOffsetMinutes,
    finishedAt: entry.finishedAt,
    manifestHash: entry.manifestHash,
    skippedSlotKeys: entry.skippedSlotKeys,
    lastSlotKey: entry.lastSlotKey,
  };
}

function toDamageMark(
  rentalId: string,
  { photoSet, ...fields }: Manifest['damageMarks'][number],
  getRowId: GetRowId,
): DamageMark {
  const id = getRowId('damageMark', fields.number);
  return { ...fields, id, rentalId, photoSetId: getRowId('photoSet', photoSet) };
}

/** A photo that the package omitted becomes a row without a file, which keeps its manifest line. */
function toPhoto(rentalId: string, entry: ManifestPhoto, getRowId: GetRowId) {
  const { photoSet, stage, damageMarkNumber, file: packagePath, ...fields } = entry;
  const id = createId();
  const evidencePath = getRelativeOriginalPath(rentalId, id, fields.mimeType);
  const file = packagePath === null ? null : { packagePath, evidencePath };
  const row: Photo = {
    ...fields,
    id,
    stageId: getRowId('stage', stage),
    photoSetId: getRowId('photoSet', photoSet),
    damageMarkId: damageMarkNumber === null ? null : getRowId('damageMark', damageMarkNumber),
    filePath: file?.evidencePath ?? null,
    replacedAt: null,
  };
  return { row, file };
}

/** Empty for an unfinished set, which has no timestamp. */
function toTimestamp(rentalId: string, entry: ManifestPhotoSet, getRowId: GetRowId) {
  if (entry.timestamp === null) {
    return [];
  }
  const photoSetId = getRowId('photoSet', entry.name);
  const evidencePath = getRelativeTokenPath(rentalId, photoSetId);
  const isGranted = entry.timestamp.status === 'granted';
  const file = isGranted ? { packagePath: getTokenPath(entry.name), evidencePath } : null;
  const row: Timestamp = {
    ...entry.timestamp,
    id: createId(),
    stageId: getRowId('stage', entry.stage),
    photoSetId,
    tokenPath: file?.evidencePath ?? null,
  };
  return [{ row, file }];
}
