import fc from 'fast-check';

import { DEFAULT_EXPORT_OPTIONS } from '../../../src/domain/exportOptions';
import { exportRental } from '../../../src/services/exports/exportRental';
import { buyProduct } from '../../../src/services/purchases/buyProduct';
import { restoreLifetime } from '../../../src/services/purchases/restoreLifetime';
import { unlockRental } from '../../../src/services/purchases/unlockRental';
import { defineAction, defineRentalAction, expectRefusal } from './defineAction';

/** Lifetime access is rare, as it ends every rule about credits. */
const productArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom('pack1', 'pack1', 'pack3') },
  { weight: 1, arbitrary: fc.constant('lifetime') },
);

const billingArbitrary = fc.constantFrom(
  'success',
  'finishFails',
  'cancelled',
  'failed',
  'pending',
);

async function runPurchase(model, { context, conditions }, { productId, billing }) {
  conditions.update({ billing });
  await buyProduct(context, productId);
  conditions.update({ billing: 'success' });
  if (billing === 'success' || billing === 'finishFails') {
    model.deliverProduct(productId);
  } else if (billing === 'pending') {
    model.pendingProductIds.push(productId);
  }
}

async function runUnlock({ model, rental, services, rentalId }) {
  const unlocking = unlockRental(services.context, { rentalId });
  if (!rental.unlockedBy && model.packCredits === 0) {
    return expectRefusal(unlocking, 'noCredits');
  }
  await unlocking;
  if (!rental.unlockedBy) {
    model.packCredits -= 1;
    rental.unlock('pack');
  }
}

async function runExport({ rental, services, rentalId, kind }) {
  const input = { rentalId, kind, options: DEFAULT_EXPORT_OPTIONS };
  const exporting = exportRental(services.context, input);
  if (kind === 'fullPackage' && !rental.unlockedBy) {
    return expectRefusal(exporting, 'rentalLocked');
  }
  if (rental.listPhotos().length === 0) {
    return expectRefusal(exporting, 'exportHasNoPhotos');
  }
  expect((await exporting).status).toBe('exported');
  rental.recordEvent('exported');
}

export const PURCHASE_ACTIONS = [
  defineAction('buy', 4, { productId: productArbitrary, billing: billingArbitrary }, runPurchase),
  // On the same phone, a restore has nothing to add: it never brings back a credit.
  defineAction('restore', 1, {}, (_model, { context }) => restoreLifetime(context)),
  defineRentalAction('unlock', 4, {}, runUnlock),
  defineRentalAction(
    'export',
    3,
    { kind: fc.constantFrom('fullPackage', 'pdfPreview') },
    runExport,
  ),
];
