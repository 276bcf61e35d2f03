import { type ExportOptions, getOmittedReason } from '../../domain/exportOptions';
import { NO_LOCATION } from '../../domain/photoLocation';
import {
  findDamageMark,
  findTimestamp,
  getPhotoSet,
  getPhotoSetName,
} from '../../domain/rentalRecord';
import type { Instant, Photo, PhotoSet, RentalRecord } from '../../domain/types';
import { FORMAT_VERSION, type Manifest, manifestSchema } from './manifestSchema';
import { getOriginalPaths } from './originalPaths';

export interface ManifestInput {
  record: RentalRecord;
  options: ExportOptions;
  unreadablePhotoIds: string[];
  exportedAt: Instant;
}

function toPhotoSetEntry(record: RentalRecord, photoSet: PhotoSet) {
  return {
    ...photoSet,
    name: getPhotoSetName(photoSet),
    stage: photoSet.stageKind,
    timestamp: findTimestamp(record, photoSet.id) ?? null,
  };
}

function toPhotoEntry(input: ManifestInput, photo: Photo, originalPath: string | undefined) {
  const { record, options, unreadablePhotoIds } = input;
  const photoSet = getPhotoSet(record, photo.photoSetId);
  const mark = findDamageMark(record, photo.damageMarkId);
  const omittedReason = getOmittedReason(photo, options, unreadablePhotoIds);
  return {
    ...photo,
    ...(options.isLocationIncluded ? {} : NO_LOCATION),
    photoSet: getPhotoSetName(photoSet),
    stage: photoSet.stageKind,
    damageMarkNumber: mark?.number ?? null,
    file: omittedReason === null ? originalPath : null,
    omittedReason,
  };
}

/** Parsing drops every field that the schema does not list, such as row ids and local paths. */
export function createManifest(input: ManifestInput): Manifest {
  const { record, options, exportedAt } = input;
  const originalPaths = getOriginalPaths(record);
  return manifestSchema.parse({
    formatVersion: FORMAT_VERSION,
    exportedAt,
    isLocationIncluded: options.isLocationIncluded,
    rental: record.rental,
    stages: record.stages,
    photoSets: record.photoSets.map((photoSet) => toPhotoSetEntry(record, photoSet)),
    damageMarks: record.damageMarks.map((mark) => ({
      ...mark,
      photoSet: getPhotoSetName(getPhotoSet(record, mark.photoSetId)),
    })),
    photos: record.photos.map((photo) => toPhotoEntry(input, photo, originalPaths.get(photo.id))),
    events: record.events,
  });
}
