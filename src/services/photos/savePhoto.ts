import type { PhotoDraft } from '../../database/pendingTypes';
import { findPhoto } from '../../database/photoQueries';
import { readSettings } from '../../database/settingsQueries';
import { parseInput } from '../../domain/parseInput';
import { toPhotoLocation } from '../../domain/photoLocation';
import { type PhotoDestination, photoDestinationSchema } from '../../domain/photoTarget';
import type { Instant, Photo } from '../../domain/types';
import { computeTextSha256 } from '../../evidence/manifestText';
import { inspectPhotoFile } from '../../evidence/photoFile/inspectPhotoFile';
import type { LocationFix } from '../../platform/device';
import type { ServiceContext } from '../context';
import { getDeviceTime } from '../deviceTime';
import { toStoredPath } from '../paths';
import { runSave } from './pendingSaves';

const PHOTO_ID_LENGTH = 32;

export interface SavePhotoInput extends PhotoDestination {
  /** The camera's file. It is removed after a successful save and kept after a failed one. */
  temporaryPath: string;
  capturedAt: Instant;
  location: LocationFix | null;
}

/** A retry or a doubled call gets the same id, so one shot never becomes two photos. */
function derivePhotoId({ rentalId, temporaryPath, capturedAt }: SavePhotoInput): string {
  return computeTextSha256(`${rentalId}|${capturedAt}|${temporaryPath}`).slice(0, PHOTO_ID_LENGTH);
}

async function createDraft(context: ServiceContext, input: SavePhotoInput): Promise<PhotoDraft> {
  const { fields } = await inspectPhotoFile(context.platform.files, input.temporaryPath, 'camera');
  const { isLocationEnabled } = await context.database.read(readSettings);
  const captureTime = getDeviceTime(context, new Date(input.capturedAt));
  return {
    ...fields,
    ...toPhotoLocation(isLocationEnabled ? input.location : null, captureTime.at),
    source: 'camera',
    capturedAt: captureTime.at,
    utcOffsetMinutes: captureTime.utcOffsetMinutes,
    timeSource: 'deviceClock',
    savedAt: getDeviceTime(context).at,
  };
}

export function savePhoto(context: ServiceContext, input: SavePhotoInput): Promise<Photo> {
  return context.photoQueue(async () => {
    const destination = parseInput(photoDestinationSchema, input);
    const photoId = derivePhotoId(input);
    const savedRow = await context.database.read((tx) => findPhoto(tx, photoId));
    if (savedRow) {
      return savedRow.photo;
    }
    return runSave(context, {
      ...destination,
      photoId,
      sourcePath: toStoredPath(context, input.temporaryPath),
      draft: await createDraft(context, input),
    });
  });
}
