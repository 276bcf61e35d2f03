import { readdirSync } from 'node:fs';
import fc from 'fast-check';

import { deletePhoto } from '../../../src/services/photos/deletePhoto';
import { discardTemporaryPhoto } from '../../../src/services/photos/discardTemporaryPhoto';
import { undoReplacement } from '../../../src/services/photos/undoReplacement';
import { deleteRental } from '../../../src/services/rentals/deleteRental';
import { finishPhotoSet } from '../../../src/services/stages/finishPhotoSet';
import { requestTimestamp } from '../../../src/services/timestamps/requestTimestamp';
import { createRental, importPhoto, takePhoto } from '../../support/factories';
import {
  defineAction,
  defineRentalAction,
  expectRefusal,
  indexArbitrary,
  selectItem,
} from './defineAction';

const stageArbitrary = fc.constantFrom('pickup', 'return');

/** The Capture screen discards the camera's file after a refusal. */
async function discardRefusedPhoto({ context, platform: { files } }) {
  const fileNames = readdirSync(files.cacheDirectory).filter((name) => name.startsWith('camera-'));
  for (const fileName of fileNames) {
    await discardTemporaryPhoto(context, { temporaryPath: `${files.cacheDirectory}/${fileName}` });
  }
}

async function addPhoto({ rental, services, rentalId, stageKind, slotKey, source }) {
  const target = slotKey === 'damage' ? { zone: 'bonnet' } : { slotKey };
  const storePhoto = source === 'camera' ? takePhoto : importPhoto;
  const storing = storePhoto(services, { rentalId, stageKind, ...target });
  if (rental.isStageBlocked(stageKind)) {
    await expectRefusal(storing, 'returnBlocked');
    return discardRefusedPhoto(services);
  }
  const { id, sha256, capturedAt } = await storing;
  rental.addPhoto(stageKind, { id, slotKey, sha256, capturedAt }, source);
}

async function sendTimestamp({ rental, services, rentalId }, set) {
  const { isOnline, authority } = services.conditions.get();
  await requestTimestamp(services.context, { rentalId, photoSetId: set.id });
  if (set.timestampStatus !== 'granted') {
    rental.settleTimestamp(set, isOnline ? authority : 'silent');
  }
}

async function finishStage(action) {
  const { rental, services, rentalId, stageKind, isTimestampRequested } = action;
  const set = rental.sets[stageKind].at(-1);
  const finishing = finishPhotoSet(services.context, { rentalId, stageKind, isTimestampRequested });
  if (rental.isStageBlocked(stageKind)) {
    return expectRefusal(finishing, 'returnBlocked');
  }
  if (set.photos.length === 0) {
    return expectRefusal(finishing, 'photoSetEmpty');
  }
  set.id = (await finishing).photoSetId;
  if (set.manifestHash === null) {
    rental.finishSet(set, isTimestampRequested);
  }
  if (isTimestampRequested) {
    await sendTimestamp(action, set);
  }
}

async function retryTimestamp(action) {
  const finishedSets = action.rental.listSets().filter(({ manifestHash }) => manifestHash);
  const set = selectItem(finishedSets, action.setIndex);
  if (set) {
    await sendTimestamp(action, set);
  }
}

async function undoRetake({ rental, services, rentalId, photoIndex }) {
  const photo = selectItem(rental.listPhotos('replacedPhotos'), photoIndex);
  if (photo) {
    await undoReplacement(services.context, { rentalId, photoId: photo.id });
    rental.undoReplacement(photo);
  }
}

async function removePhoto({ rental, services, rentalId, photoIndex }) {
  const photos = rental.listPhotos().filter(({ isDeleted }) => !isDeleted);
  const photo = selectItem(photos, photoIndex);
  if (photo) {
    await deletePhoto(services.context, { rentalId, photoId: photo.id });
    rental.deletePhoto(photo);
  }
}

async function removeRental({ model, rental, services, rentalId }) {
  await deleteRental(services.context, { rentalId });
  model.rentals = model.rentals.filter((other) => other !== rental);
}

export const EVIDENCE_ACTIONS = [
  defineAction('createRental', 1, {}, async (model, services) =>
    model.addRental(await createRental(services)),
  ),
  defineRentalAction(
    'addPhoto',
    18,
    {
      stageKind: stageArbitrary,
      slotKey: fc.constantFrom('odometer', 'odometer', 'exterior_front', 'damage'),
      source: fc.constantFrom('camera', 'imported'),
    },
    addPhoto,
  ),
  defineRentalAction(
    'finishStage',
    7,
    { stageKind: stageArbitrary, isTimestampRequested: fc.boolean() },
    finishStage,
  ),
  defineRentalAction('retryTimestamp', 2, { setIndex: indexArbitrary }, retryTimestamp),
  defineRentalAction('undoRetake', 3, { photoIndex: indexArbitrary }, undoRetake),
  defineRentalAction('deletePhoto', 4, { photoIndex: indexArbitrary }, removePhoto),
  defineRentalAction('deleteRental', 1, {}, removeRental),
];
