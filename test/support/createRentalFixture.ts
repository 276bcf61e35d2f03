import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { insertPhoto } from '../../src/database/photoQueries';
import { getRentalRecord } from '../../src/services/rentals/getRentalRecord';
import { skipSlot } from '../../src/services/stages/skipSlot';
import { createJpegFile } from './createJpegFile';
import { createTestServices } from './createTestServices';
import * as factories from './factories';
import { listFiles } from './listFiles';

/** Opens the services with one new rental that has `fields`, and binds the factories to it. */
export async function createRentalFixture({ fields, ...platformOptions } = {}) {
  const services = await createTestServices(platformOptions);
  const rentalId = await factories.createRental(services, fields);
  const { files } = services.platform;
  const bindFactory = (factory) => (input?) => factory(services, { rentalId, ...input });

  return {
    services,
    rentalId,
    files,
    get context() {
      return services.context;
    },
    takePhoto: bindFactory(factories.takePhoto),
    importPhoto: bindFactory(factories.importPhoto),
    finishStage: bindFactory(factories.finishStage),
    completeStage: (input?) =>
      factories.completeStage(services, { rentalId, slotKeys: ['exterior_front'], ...input }),
    getRecord: () => getRentalRecord(services.context, rentalId),
    getEventTypes: async () =>
      (await getRentalRecord(services.context, rentalId)).events.map(({ type }) => type),
    resolvePath: (relativePath) => join(files.evidenceDirectory, relativePath),

    async skipSlots(slotKeys, stageKind = 'pickup') {
      for (const slotKey of slotKeys) {
        await skipSlot(services.context, { rentalId, stageKind, slotKey });
      }
    },

    getCaptureScope: async (stageKind = 'pickup', skippedMarkIds = []) => ({
      record: await getRentalRecord(services.context, rentalId),
      stageKind,
      skippedMarkIds,
    }),

    /** The input of `savePhoto` for a new camera file. */
    async createShot(input?) {
      const path = `${files.cacheDirectory}/camera-${randomUUID()}.jpg`;
      return {
        rentalId,
        stageKind: 'pickup',
        target: { slotKey: 'exterior_front' },
        temporaryPath: await createJpegFile({ path }),
        capturedAt: services.clock.now().toISOString(),
        location: null,
        ...input,
      };
    },

    /** The rentals' files, relative to the evidence directory, once background work is done. */
    async listEvidenceFiles() {
      await services.context.backgroundTasks.waitUntilIdle();
      return listFiles(files.evidenceDirectory).filter((path) => path.startsWith('rentals/'));
    },

    async listCacheFiles() {
      await services.context.backgroundTasks.waitUntilIdle();
      return listFiles(files.cacheDirectory);
    },

    /** Adds rows without files: saving hundreds of real photos would be slow. */
    async fillToPhotoCount(photoCount) {
      const photo = await factories.takePhoto(services, { rentalId, zone: 'bonnet' });
      const record = await getRentalRecord(services.context, rentalId);
      await services.context.database.transaction(async (tx) => {
        for (let index = record.photos.length; index < photoCount; index++) {
          await insertPhoto(tx, { ...photo, id: `filler-${index}`, filePath: `filler-${index}` });
        }
      });
    },
  };
}
