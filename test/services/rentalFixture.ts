import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join, relative } from 'node:path';

import { insertPhoto } from '../../src/database/photoQueries';
import { getRentalRecord } from '../../src/services/rentals/getRentalRecord';
import { createTestServices } from '../support/createTestServices';
import * as factories from '../support/factories';

/** The files below `directory`, relative to it and sorted. */
export function listFiles(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .sort();
}

/** Opens the services with one new rental, and binds the factories to it. */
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

    /** The input of `savePhoto` for a new camera file. */
    async createShot(input?) {
      const path = `${files.cacheDirectory}/camera-${randomUUID()}.jpg`;
      return {
        rentalId,
        stageKind: 'pickup',
        target: { slotKey: 'exterior_front' },
        temporaryPath: await factories.createJpegFile({ path }),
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
