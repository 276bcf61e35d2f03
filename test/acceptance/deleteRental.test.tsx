import { readdirSync } from 'node:fs';
import { screen } from '@testing-library/react-native';

import { exportPackage } from '../support/exportPackage';
import { completeStage } from '../support/factories';
import { openRental } from '../support/openRental';

async function openExportedRental() {
  return openRental(async (services, rentalId) => {
    await completeStage(services, {
      rentalId,
      slotKeys: ['exterior_front', 'odometer'],
      isTimestampRequested: true,
    });
    await exportPackage(services.context, rentalId);
  });
}

async function openDeleteSheet(app) {
  await app.pressButton('More options');
  await app.pressButton('Delete rental');
}

async function deleteOpenRental(app) {
  await openDeleteSheet(app);
  await app.pressButton('Delete for good');
  await screen.findByText('Add your first rental');
}

function listRentalFiles({ files }) {
  return [files.evidenceDirectory, files.cacheDirectory]
    .flatMap((directory) => readdirSync(directory, { recursive: true }))
    .filter((path) => /\.(jpg|pdf|zip|tsr)$/.test(path));
}

test('check 12: deleting a rental removes its originals, derived images, token and exports', async () => {
  const { app } = await openExportedRental();
  expect(listRentalFiles(app.platform)).not.toEqual([]);

  await deleteOpenRental(app);

  expect(listRentalFiles(app.platform)).toEqual([]);
});

test('check 12: deleting a rental removes its rows and events', async () => {
  const { app } = await openExportedRental();

  await deleteOpenRental(app);

  const connection = await app.platform.openDatabase();
  const rows = await connection.query(
    'SELECT id FROM rentals UNION SELECT id FROM photos UNION SELECT id FROM timeline_events',
    [],
  );
  await connection.close();
  expect(rows).toEqual([]);
});

test('the confirmation says that a spent credit is not refunded', async () => {
  const { app } = await openExportedRental();

  await openDeleteSheet(app);

  expect(await screen.findByText(/is not refunded/)).toBeOnTheScreen();
});

test('the confirmation says when no full package was ever exported', async () => {
  const { app } = await openRental();

  await openDeleteSheet(app);

  expect(await screen.findByText(/never exported a full package/)).toBeOnTheScreen();
});

test('the confirmation warns that an exported package may lack the paperwork', async () => {
  const { app } = await openRental(async (services, rentalId) => {
    await completeStage(services, { rentalId, slotKeys: ['paperwork_agreement'] });
    await exportPackage(services.context, rentalId);
  });

  await openDeleteSheet(app);

  expect(await screen.findByText(/paperwork only if you chose/)).toBeOnTheScreen();
});
