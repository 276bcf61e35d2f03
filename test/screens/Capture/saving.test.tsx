import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { findHeading, openCapture, waitForShutter } from '../../support/captureDriver';
import { computeSha256 } from '../../support/computeSha256';
import { createJpegFile } from '../../support/createJpegFile';
import { createRentalFixture } from '../../support/createRentalFixture';

describe('a failed write', () => {
  async function failFirstSave(fault = { storage: 'full' }) {
    const app = await openCapture(await createRentalFixture());
    await waitForShutter();
    app.conditions.update(fault);
    await app.pressButton('Take photo');
    await screen.findByText(/This photo isn’t saved yet/);
    return app;
  }

  test.each([{ storage: 'full' }, { database: 'failing' }])(
    'is retried with the same photo after %j',
    async (fault) => {
      const app = await failFirstSave(fault);
      const sha256 = computeSha256(readFileSync(app.camera.photoPaths[0]));
      app.conditions.update({ storage: 'normal', database: 'normal' });

      await app.pressButton('Retry saving');

      await findHeading('Front left corner');
      expect((await app.readRecord()).photos).toMatchObject([
        { slotKey: 'exterior_front', sha256 },
      ]);
    },
  );

  test('asks before the screen is left', async () => {
    const app = await failFirstSave();

    await app.pressButton('Close camera');

    expect(await findHeading('Discard this photo?')).toBeOnTheScreen();
  });

  test('removes the temporary file once discarded', async () => {
    const app = await failFirstSave();

    await app.pressButton('Discard');
    await app.pressButton('Discard photo');

    await waitFor(() => expect(existsSync(app.camera.photoPaths[0])).toBe(false));
  });
});

test('low storage is warned of before the first photo', async () => {
  const fixture = await createRentalFixture();
  fixture.services.conditions.update({ storage: 'low' });

  await openCapture(fixture);

  expect(await screen.findByText(/Storage is low: 120 MB free/)).toBeOnTheScreen();
});

test('the photo limit is explained, without a retry', async () => {
  const fixture = await createRentalFixture();
  await fixture.fillToPhotoCount(500);
  const app = await openCapture(fixture);

  await app.pressButton('Take photo');

  expect(await screen.findByText(/A rental can hold 500 photos/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Retry saving')).toBeNull();
});

describe('import', () => {
  test('fills the shot and labels its thumbnail', async () => {
    const app = await openCapture(await createRentalFixture());
    app.filePicker.queueFile(await createJpegFile());

    await app.pressButton('Import');

    await findHeading('Front left corner');
    expect(screen.getByText('Imported')).toBeOnTheScreen();
  });

  test('names the cause of a refusal and stores nothing', async () => {
    const app = await openCapture(await createRentalFixture());
    const path = await createJpegFile();
    writeFileSync(path, 'This is a text file, whatever its name says.');
    app.filePicker.queueFile(path);

    await app.pressButton('Import');

    expect(await screen.findByText(/not a JPEG, HEIC, PNG or WebP/)).toBeOnTheScreen();
    expect((await app.readRecord()).photos).toEqual([]);
  });

  test('stays on the shot when the picker is cancelled', async () => {
    const app = await openCapture(await createRentalFixture());

    await app.pressButton('Import');
    await waitForShutter();

    expect(screen.getByText('Pickup · Exterior · 1 of 22')).toBeOnTheScreen();
  });
});
