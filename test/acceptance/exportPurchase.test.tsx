import { screen } from '@testing-library/react-native';

import { buyProduct } from '../../src/services/purchases/buyProduct';
import { getEntitlement } from '../../src/services/purchases/getEntitlement';
import { getRentalRecord } from '../../src/services/rentals/getRentalRecord';
import { createExportFixture } from '../support/createExportFixture';
import {
  openExport,
  pressControl,
  readSharedPdf,
  waitForShare,
  WATERMARK,
} from '../support/exportDriver';

test('check 8: the full package of a locked rental with 0 credits opens Purchase', async () => {
  const app = await openExport((await createExportFixture({ isUnlocked: false })).services);

  await app.pressButton('Unlock and export');

  expect(await screen.findByRole('button', { name: /^Buy / })).toBeOnTheScreen();
  expect(app.shareSheet.shares).toEqual([]);
});

test('check 8: the PDF preview of a locked rental exports with the watermark', async () => {
  const app = await openExport((await createExportFixture({ isUnlocked: false })).services);

  await pressControl(app, 'radio', /PDF preview/);
  await app.pressButton('Export preview');

  const { pageTexts } = await readSharedPdf(await waitForShare(app));
  expect(pageTexts).toEqual(pageTexts.map(() => expect.stringContaining(WATERMARK)));
});

test('check 9: unlocking with 3 credits and exporting twice spends one credit', async () => {
  const { services, context, rentalId } = await createExportFixture({ isUnlocked: false });
  await buyProduct(context, 'pack3');
  const app = await openExport(services);

  await app.pressButton('Unlock and export');
  await app.pressButton('Use 1 credit');
  await app.pressButton('Unlock');
  await waitForShare(app);
  await app.pressButton('Done');
  await app.pressButton('Export and share');
  await waitForShare(app, 2);

  const { events } = await app.read(getRentalRecord, rentalId);
  expect(events.filter(({ type }) => type === 'exported')).toHaveLength(2);
  expect((await app.read(getEntitlement)).packCredits).toBe(2);
});
