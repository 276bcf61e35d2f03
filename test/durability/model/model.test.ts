import fc from 'fast-check';

import type { RentalRecord } from '../../../src/domain/types';
import { getEntitlement } from '../../../src/services/purchases/getEntitlement';
import { waitForTimestamps } from '../../../src/services/timestamps/waitForTimestamps';
import { createTestServices } from '../../support/createTestServices';
import { createRental } from '../../support/factories';
import { readRecords } from '../readState';
import { findStorageViolations } from '../storageInvariants';
import { DEVICE_ACTIONS } from './deviceActions';
import { EVIDENCE_ACTIONS } from './evidenceActions';
import { PURCHASE_ACTIONS } from './purchaseActions';
import { AppModel, type RentalModel } from './specModel';

const SEED = Number(process.env.MODEL_SEED ?? 20_261_012);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 15);
const MAX_ACTION_COUNT = 80;
const TIMEOUT_MS = RUN_COUNT * 30_000;

const actionsArbitrary = fc.array(
  fc.oneof(...EVIDENCE_ACTIONS, ...PURCHASE_ACTIONS, ...DEVICE_ACTIONS),
  { maxLength: MAX_ACTION_COUNT, size: 'max' },
);

function describeModelRental(rental: RentalModel) {
  const describePhoto = ({ id, sha256, isDeleted }) => `${id} ${sha256} ${isDeleted}`;
  return {
    unlockedBy: rental.unlockedBy,
    statuses: rental.statuses,
    eventTypes: rental.events.map(({ type }) => type),
    sets: rental.listSets().map((set) => ({
      manifestHash: set.manifestHash,
      timestampStatus: set.timestampStatus,
      photos: set.photos.map(describePhoto).sort(),
      replacedPhotos: set.replacedPhotos.map(describePhoto).sort(),
    })),
  };
}

function describeRecord({ rental, stages, events, photoSets, ...record }: RentalRecord) {
  const describePhotos = (photos, setId) =>
    photos
      .filter(({ photoSetId }) => photoSetId === setId)
      .map(({ id, sha256, filePath }) => `${id} ${sha256} ${filePath === null}`)
      .sort();
  return {
    unlockedBy: rental.unlockedBy,
    statuses: { pickup: stages.pickup.status, return: stages.return.status },
    eventTypes: events.map(({ type }) => type),
    sets: photoSets.map(({ id, manifestHash }) => ({
      manifestHash,
      timestampStatus:
        record.timestamps.find(({ photoSetId }) => photoSetId === id)?.status ?? null,
      photos: describePhotos(record.photos, id),
      replacedPhotos: describePhotos(record.replacedPhotos, id),
    })),
  };
}

async function expectAppToMatch(model: AppModel, { context }) {
  await waitForTimestamps(context);
  const records = await readRecords(context);
  const { packCredits, lifetime } = model;

  expect(await getEntitlement(context)).toMatchObject({ packCredits, lifetime });
  expect(new Map(records.map((record) => [record.rental.id, describeRecord(record)]))).toEqual(
    new Map(model.rentals.map((rental) => [rental.id, describeModelRental(rental)])),
  );
  expect(await findStorageViolations(context, records)).toEqual([]);
}

async function runActions(actions) {
  const services = await createTestServices();
  const model = new AppModel();
  model.addRental(await createRental(services));
  for (const action of actions) {
    await action.run(model, services);
    await expectAppToMatch(model, services);
  }
}

test(
  'the services follow the spec’s state and credit rules after any sequence of actions',
  () =>
    fc.assert(fc.asyncProperty(actionsArbitrary, runActions), {
      seed: SEED,
      unbiased: true,
      numRuns: RUN_COUNT,
    }),
  TIMEOUT_MS,
);
