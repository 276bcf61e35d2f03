import { getExportDirectory } from '../../../src/services/paths';
import { deletePhoto } from '../../../src/services/photos/deletePhoto';
import { createRentalFixture } from '../../support/createRentalFixture';
import { createRental } from '../../support/factories';

function deleteRentalPhoto({ context, rentalId }, photo) {
  return deletePhoto(context, { rentalId, photoId: photo.id });
}

describe('in an open set', () => {
  test('the row and the files are removed, without an event', async () => {
    const fixture = await createRentalFixture();
    const photo = await fixture.takePhoto();
    await fixture.context.backgroundTasks.waitUntilIdle();

    await deleteRentalPhoto(fixture, photo);

    expect(await fixture.getRecord()).toMatchObject({ photos: [], events: [] });
    expect(await fixture.listEvidenceFiles()).toEqual([]);
  });

  test('a stage that loses its only photo is as it was before it started', async () => {
    const fixture = await createRentalFixture();
    await fixture.completeStage();
    const expectedRecord = await fixture.getRecord();

    await deleteRentalPhoto(fixture, await fixture.takePhoto({ stageKind: 'return' }));

    expect(await fixture.getRecord()).toEqual(expectedRecord);
  });

  test('a stage stays in progress while Undo can bring a photo back', async () => {
    const fixture = await createRentalFixture();
    await fixture.takePhoto();

    await deleteRentalPhoto(fixture, await fixture.takePhoto());

    expect((await fixture.getRecord()).stages.pickup.status).toBe('inProgress');
  });

  test('an addendum disappears with its last photo, its event and its replaced photos', async () => {
    const fixture = await createRentalFixture();
    await fixture.completeStage();
    const recordBefore = await fixture.getRecord();
    const filesBefore = await fixture.listEvidenceFiles();
    await fixture.takePhoto();
    const retake = await fixture.takePhoto();

    await deleteRentalPhoto(fixture, retake);

    expect(await fixture.getRecord()).toEqual(recordBefore);
    expect(await fixture.listEvidenceFiles()).toEqual(filesBefore);
  });

  test('an addendum with another photo remains', async () => {
    const fixture = await createRentalFixture();
    await fixture.completeStage();
    await fixture.takePhoto({ slotKey: 'odometer' });

    await deleteRentalPhoto(fixture, await fixture.takePhoto());

    expect((await fixture.getRecord()).photoSets).toHaveLength(3);
  });
});

describe('in a finished set', () => {
  test('the manifest line and the hash remain', async () => {
    const fixture = await createRentalFixture();
    const { photos } = await fixture.completeStage();
    const { id, slotKey, sha256, capturedAt } = photos[0];
    const { photoSets } = await fixture.getRecord();

    await deleteRentalPhoto(fixture, photos[0]);

    expect(await fixture.getRecord()).toMatchObject({
      photoSets,
      photos: [{ id, slotKey, sha256, capturedAt, omittedReason: 'deleted' }],
    });
  });

  test('the files and the location are removed', async () => {
    const fixture = await createRentalFixture();
    const { photos } = await fixture.completeStage();

    await deleteRentalPhoto(fixture, photos[0]);

    expect((await fixture.getRecord()).photos).toMatchObject([{ filePath: null, lat: null }]);
    expect(await fixture.listEvidenceFiles()).toEqual([]);
  });

  test('a doubled call records one event', async () => {
    const fixture = await createRentalFixture();
    const { photos } = await fixture.completeStage({ slotKeys: ['odometer'] });

    await Promise.all([
      deleteRentalPhoto(fixture, photos[0]),
      deleteRentalPhoto(fixture, photos[0]),
    ]);

    expect((await fixture.getRecord()).events.slice(2)).toMatchObject([
      { type: 'photoDeleted', detail: 'Pickup · Odometer' },
    ]);
  });
});

test('cached exports, which hold copies of the photo, are removed', async () => {
  const fixture = await createRentalFixture();
  const exportDirectory = getExportDirectory(fixture.context, fixture.rentalId);
  await fixture.files.createDirectory(exportDirectory);
  await fixture.files.writeBytes(`${exportDirectory}/package.zip`, Uint8Array.of(1));

  await deleteRentalPhoto(fixture, await fixture.takePhoto());

  expect(await fixture.listCacheFiles()).toEqual([]);
});

test('a photo is not deleted through another rental', async () => {
  const fixture = await createRentalFixture();
  const photo = await fixture.takePhoto();

  await deleteRentalPhoto({ ...fixture, rentalId: await createRental(fixture.services) }, photo);

  expect((await fixture.getRecord()).photos).toEqual([photo]);
});
