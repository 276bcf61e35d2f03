import { screen } from '@testing-library/react-native';

import { createJpegFile } from '../support/createJpegFile';
import { waitForShare } from '../support/exportDriver';
import { buyAndUnlock, readPackage } from '../support/exportPackage';
import { completeStage, takePhoto } from '../support/factories';
import { openRental } from '../support/openRental';
import { readPdf } from '../support/readPdf';

/** Imports a gallery image as the second shot of a return that is in progress. */
async function importDuringReturn() {
  const { app } = await openRental(async (services, rentalId) => {
    await completeStage(services, { rentalId, slotKeys: ['exterior_front'] });
    await takePhoto(services, { rentalId, stageKind: 'return' });
    await buyAndUnlock(services.context, rentalId);
  });
  app.filePicker.queueFile(await createJpegFile());
  await app.pressButton('Continue return photos');
  await app.pressButton(/^Import/);
  await screen.findByRole('heading', { name: 'Front left wheel' });
  await app.pressButton(/^Close/);
  return app;
}

async function exportThroughScreen(app) {
  await app.pressButton('Export');
  await app.pressButton('Export and share');
  const zipFile = (await waitForShare(app)).files.find(({ path }) => path.endsWith('.zip'));
  return readPackage(zipFile.path);
}

test('check 6: the viewer labels an imported photo', async () => {
  const app = await importDuringReturn();
  await app.pressButton('View 2 return photos');

  await app.pressButton(/^Front left corner/);

  await screen.findByText('Return · 2 of 2');
  expect(screen.getByText('Imported')).toBeOnTheScreen();
});

test('check 6: the CSV source column reads "Imported"', async () => {
  const app = await importDuringReturn();

  const { readText } = await exportThroughScreen(app);

  expect(readText('manifest.csv')).toMatch(/^return,exterior_front_left,[^,]+,Imported,/m);
});

test('check 6: the PDF labels an imported photo', async () => {
  const app = await importDuringReturn();

  const { entries } = await exportThroughScreen(app);

  expect(readPdf(entries['report.pdf']).text).toMatch(/Return Imported/);
});
