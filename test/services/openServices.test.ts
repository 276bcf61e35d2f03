import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { createNodePlatform } from '../../dev/node/createNodePlatform';
import { insertPendingDeletions } from '../../src/database/pendingDeletionQueries';
import { closeServices, openServices } from '../../src/services/openServices';
import {
  getRelativeRentalDirectory,
  getTemporaryRoot,
  toEvidencePath,
} from '../../src/services/paths';
import { deletePhoto } from '../../src/services/photos/deletePhoto';
import { savePhoto } from '../../src/services/photos/savePhoto';
import { getRentalRecord } from '../../src/services/rentals/getRentalRecord';
import { createRentalFixture } from '../support/createRentalFixture';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';

/** Interrupts a save just after `files[methodName]` has taken effect. */
async function interruptSave(fixture, methodName = 'copyFile') {
  const shot = await fixture.createShot();
  const bytes = readFileSync(shot.temporaryPath);
  const method = fixture.files[methodName];
  jest.spyOn(fixture.files, methodName).mockImplementationOnce(async (...args) => {
    await method(...args);
    throw new Error('Interrupted');
  });
  await expect(savePhoto(fixture.context, shot)).rejects.toThrow('Interrupted');
  return { ...shot, bytes };
}

async function readOriginals(fixture) {
  const { photos } = await fixture.getRecord();
  return photos.map(({ filePath }) => readFileSync(fixture.resolvePath(filePath)));
}

describe('a pending save', () => {
  test('is completed from the renamed copy if the system emptied the cache', async () => {
    const fixture = await createRentalFixture();
    const { bytes, temporaryPath } = await interruptSave(fixture, 'moveFile');
    rmSync(temporaryPath);

    await fixture.services.relaunch();

    expect(await readOriginals(fixture)).toEqual([bytes]);
  });

  test('is dropped with its partial copy if no complete copy remains', async () => {
    const fixture = await createRentalFixture();
    rmSync((await interruptSave(fixture)).temporaryPath);

    await fixture.services.relaunch();

    expect(await fixture.listEvidenceFiles()).toEqual([]);
  });

  test('outlasts a launch on a full disk', async () => {
    const fixture = await createRentalFixture();
    const { bytes } = await interruptSave(fixture);
    fixture.services.conditions.update({ storage: 'full' });
    await fixture.services.relaunch();
    fixture.services.conditions.update({ storage: 'normal' });

    await fixture.services.relaunch();

    expect(await readOriginals(fixture)).toEqual([bytes]);
  });

  test('does not replace a later retake', async () => {
    const fixture = await createRentalFixture();
    await interruptSave(fixture);
    const retake = await fixture.takePhoto();

    await fixture.services.relaunch();

    expect((await fixture.getRecord()).photos).toEqual([retake]);
  });

  test('does not replace a later retake whose clock had been set back', async () => {
    const fixture = await createRentalFixture();
    await interruptSave(fixture);
    fixture.services.clock.setTime('2026-10-11T08:00:00.000Z');
    const retake = await fixture.takePhoto();

    await fixture.services.relaunch();

    expect((await fixture.getRecord()).photos).toEqual([retake]);
  });

  test('goes into an addendum if the stage was finished meanwhile', async () => {
    const fixture = await createRentalFixture();
    await interruptSave(fixture);
    await fixture.completeStage({ slotKeys: ['odometer'] });

    await fixture.services.relaunch();

    const { photos, photoSets } = await fixture.getRecord();
    expect(photoSets[1]).toMatchObject({ id: photos[1].photoSetId, addendumNumber: 1 });
  });

  test('is completed after the app’s directory has moved', async () => {
    const fixture = await createRentalFixture();
    const { bytes } = await interruptSave(fixture);
    await fixture.services.close();
    const directory = await createTemporaryDirectory();
    cpSync(fixture.services.directory, directory, { recursive: true });
    rmSync(fixture.services.directory, { recursive: true });

    const context = await openServices(await createNodePlatform({ directory }));

    const { photos } = await getRentalRecord(context, fixture.rentalId);
    await closeServices(context);
    const { evidenceDirectory } = context.platform.files;
    expect(readFileSync(`${evidenceDirectory}/${photos[0].filePath}`)).toEqual(bytes);
  });
});

describe('removal at launch', () => {
  test('finishes a deletion whose files could not be removed', async () => {
    const fixture = await createRentalFixture();
    const { id } = await fixture.takePhoto();
    await fixture.context.backgroundTasks.waitUntilIdle();
    const remove = jest.spyOn(fixture.files, 'remove').mockRejectedValue(new Error('EIO'));
    await deletePhoto(fixture.context, { rentalId: fixture.rentalId, photoId: id });
    remove.mockRestore();

    await fixture.services.relaunch();

    expect(await fixture.listEvidenceFiles()).toEqual([]);
  });

  test('empties the temporary directory', async () => {
    const fixture = await createRentalFixture();
    await fixture.files.createDirectory(getTemporaryRoot(fixture.context));
    writeFileSync(`${getTemporaryRoot(fixture.context)}/staged.zip`, 'x');

    await fixture.services.relaunch();

    expect(await fixture.listCacheFiles()).toEqual([]);
  });

  test('spares an original that has no row', async () => {
    const fixture = await createRentalFixture();
    const { filePath } = await fixture.takePhoto();
    const orphanPath = fixture.resolvePath(filePath.replace('.jpg', '-orphan.jpg'));
    writeFileSync(orphanPath, 'x');

    await fixture.services.relaunch();

    expect(existsSync(orphanPath)).toBe(true);
  });

  test('spares a directory that a stale record names but a row points into', async () => {
    const fixture = await createRentalFixture();
    const { filePath } = await fixture.takePhoto();
    const stalePath = toEvidencePath(getRelativeRentalDirectory(fixture.rentalId));
    await fixture.context.database.transaction((tx) => insertPendingDeletions(tx, [stalePath]));

    await fixture.services.relaunch();

    expect(await fixture.listEvidenceFiles()).toContain(filePath);
  });
});
