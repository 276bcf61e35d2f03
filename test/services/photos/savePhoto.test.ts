import { existsSync, readFileSync, truncateSync } from 'node:fs';

import { discardTemporaryPhoto } from '../../../src/services/photos/discardTemporaryPhoto';
import { savePhoto } from '../../../src/services/photos/savePhoto';
import { updateSettings } from '../../../src/services/settings/updateSettings';
import { computeSha256 } from '../../support/computeSha256';
import { createJpegFile } from '../../support/createJpegFile';
import { createRentalFixture } from '../../support/createRentalFixture';

describe('the original', () => {
  test('is stored unmodified, with its SHA-256', async () => {
    const fixture = await createRentalFixture();
    const path = await createJpegFile();

    const photo = await fixture.takePhoto({ path });

    expect(readFileSync(fixture.resolvePath(photo.filePath))).toEqual(readFileSync(path));
    expect(photo.sha256).toBe(computeSha256(readFileSync(path)));
  });

  test('is recorded with its stored size and orientation', async () => {
    const fixture = await createRentalFixture();
    const path = await createJpegFile({ width: 80, height: 60, orientation: 6 });

    const photo = await fixture.takePhoto({ path });

    expect(photo).toMatchObject({ source: 'camera', width: 80, height: 60, orientation: 6 });
  });

  test('leaves no camera copy in the cache', async () => {
    const fixture = await createRentalFixture();

    await fixture.takePhoto();

    expect(await fixture.listCacheFiles()).toEqual([]);
  });

  test('is refused if the camera wrote only part of it', async () => {
    const { context, createShot } = await createRentalFixture();
    const shot = await createShot();
    truncateSync(shot.temporaryPath, readFileSync(shot.temporaryPath).length - 100);

    await expect(savePhoto(context, shot)).rejects.toMatchObject({ code: 'photoFileTruncated' });
  });
});

describe('stage rules', () => {
  test('the first photo starts the stage at its capture time and offset', async () => {
    const fixture = await createRentalFixture();
    fixture.services.clock.setUtcOffsetMinutes(-300);

    const { capturedAt } = await fixture.takePhoto();
    await fixture.takePhoto({ slotKey: 'odometer' });

    expect(await fixture.getRecord()).toMatchObject({
      stages: { pickup: { status: 'inProgress', startedAt: capturedAt, utcOffsetMinutes: -300 } },
      events: [{ type: 'pickupStarted', at: capturedAt }],
    });
  });

  test('return is blocked while pickup is in progress', async () => {
    const fixture = await createRentalFixture();
    await fixture.takePhoto();

    await expect(fixture.takePhoto({ stageKind: 'return' })).rejects.toMatchObject({
      code: 'returnBlocked',
    });
  });

  test('photos after Finish form one addendum with one event', async () => {
    const fixture = await createRentalFixture();
    await fixture.completeStage();

    const first = await fixture.takePhoto({ slotKey: 'odometer' });
    const second = await fixture.takePhoto({ zone: 'roof' });

    const { photoSets, events } = await fixture.getRecord();
    expect(second.photoSetId).toBe(first.photoSetId);
    expect(photoSets[1]).toMatchObject({ id: first.photoSetId, addendumNumber: 1 });
    expect(events.slice(2)).toMatchObject([{ type: 'addendumAdded', detail: 'Pickup addendum 1' }]);
  });

  test('the same slot in later addenda replaces no finished photo', async () => {
    const fixture = await createRentalFixture();
    await fixture.completeStage();
    await fixture.completeStage();

    await fixture.takePhoto();

    const { photos, photoSets } = await fixture.getRecord();
    expect(photos).toHaveLength(3);
    expect(photoSets.map(({ addendumNumber }) => addendumNumber)).toEqual([0, 1, 2, 0]);
  });

  test('a paperwork slot holds several pages', async () => {
    const fixture = await createRentalFixture();

    await fixture.takePhoto({ slotKey: 'paperwork_agreement' });
    await fixture.takePhoto({ slotKey: 'paperwork_agreement' });

    expect((await fixture.getRecord()).photos).toHaveLength(2);
  });

  test.each([{ slotKey: 'unknown' }, { slotKey: 'damage' }, { slotKey: 'damage', zone: 'hull' }])(
    'the target %j is refused',
    async (target) => {
      const { context, createShot } = await createRentalFixture();

      const saving = savePhoto(context, await createShot({ target }));

      await expect(saving).rejects.toMatchObject({ code: 'invalidInput' });
    },
  );
});

describe('location', () => {
  test('a fresh fix is stored with its accuracy', async () => {
    const fixture = await createRentalFixture();
    const location = { lat: 51.47, lon: -0.4543, accuracyM: 12 };

    expect(await fixture.takePhoto({ location })).toMatchObject(location);
  });

  test('a stale fix is dropped', async () => {
    const fixture = await createRentalFixture();

    const photo = await fixture.takePhoto({ location: { lat: 1, lon: 2, measuredAtMs: 0 } });

    expect(photo).toMatchObject({ lat: null, lon: null, accuracyM: null });
  });

  test('no fix is stored while the setting is off', async () => {
    const fixture = await createRentalFixture();
    await updateSettings(fixture.context, { isLocationEnabled: false });

    expect((await fixture.takePhoto({ location: { lat: 1, lon: 2 } })).lat).toBeNull();
  });
});

describe('the limit of 500 photos', () => {
  test('accepts the 500th photo and refuses the next', async () => {
    const fixture = await createRentalFixture();
    await fixture.fillToPhotoCount(499);
    await fixture.takePhoto();

    await expect(fixture.takePhoto({ slotKey: 'odometer' })).rejects.toMatchObject({
      code: 'photoLimitReached',
    });
  });

  test('still allows a retake', async () => {
    const fixture = await createRentalFixture();
    await fixture.takePhoto();
    await fixture.fillToPhotoCount(500);

    const retake = await fixture.takePhoto();

    expect((await fixture.getRecord()).photos).toContainEqual(retake);
  });
});

describe('failures and repeated calls', () => {
  test('a save that failed on a full disk succeeds when retried', async () => {
    const { context, services, createShot, getRecord } = await createRentalFixture();
    const shot = await createShot();
    services.conditions.update({ storage: 'full' });
    await expect(savePhoto(context, shot)).rejects.toMatchObject({ code: 'storageFull' });
    services.conditions.update({ storage: 'normal' });

    const photo = await savePhoto(context, shot);

    expect((await getRecord()).photos).toEqual([photo]);
  });

  test('a copy that is silently cut short fails the save and keeps the camera file', async () => {
    const { context, files, createShot } = await createRentalFixture();
    const shot = await createShot();
    jest
      .spyOn(files, 'copyFile')
      .mockImplementationOnce((_source, path) => files.writeBytes(path, new Uint8Array(10)));

    await expect(savePhoto(context, shot)).rejects.toThrow('Copied 10 of');

    expect(existsSync(shot.temporaryPath)).toBe(true);
  });

  test('a discarded save leaves no file and does not return at the next launch', async () => {
    const fixture = await createRentalFixture();
    const shot = await fixture.createShot();
    jest.spyOn(fixture.files, 'moveFile').mockRejectedValueOnce(new Error('EIO'));
    await expect(savePhoto(fixture.context, shot)).rejects.toThrow('EIO');

    await discardTemporaryPhoto(fixture.context, shot);
    await fixture.services.relaunch();

    expect(await fixture.listEvidenceFiles()).toEqual([]);
    expect(await fixture.listCacheFiles()).toEqual([]);
  });

  test('a doubled call saves one photo', async () => {
    const { context, createShot, getRecord } = await createRentalFixture();
    const shot = await createShot({ target: { slotKey: 'damage', zone: 'roof' } });

    const [first, second] = await Promise.all([savePhoto(context, shot), savePhoto(context, shot)]);

    expect(second).toEqual(first);
    expect((await getRecord()).photos).toEqual([first]);
  });

  test('of two concurrent shots of one slot, the later replaces the earlier', async () => {
    const { context, createShot, getRecord } = await createRentalFixture();
    const shots = [await createShot(), await createShot()];

    const [first, second] = await Promise.all(shots.map((shot) => savePhoto(context, shot)));

    expect(await getRecord()).toMatchObject({
      photos: [{ id: second.id }],
      replacedPhotos: [{ id: first.id }],
    });
  });
});
