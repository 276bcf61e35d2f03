import { buyProduct } from '../../../src/services/purchases/buyProduct';
import { unlockRental } from '../../../src/services/purchases/unlockRental';
import { createRental } from '../../support/factories';
import { testEveryFault } from './testEveryFault';

async function arrangeOneCredit(services) {
  await buyProduct(services.context, 'pack1');
  await createRental(services, { vehicleLabel: 'Van' });
  return { rentalId: await createRental(services, { vehicleLabel: 'Estate' }) };
}

testEveryFault('buying a pack', {
  arrange: arrangeOneCredit,
  act: ({ context }) => buyProduct(context, 'pack3'),
  commitStepId: 'billing.buy #1',
  expectedState: { packCredits: 4 },
});

testEveryFault('buying lifetime access', {
  arrange: arrangeOneCredit,
  act: ({ context }) => buyProduct(context, 'lifetime'),
  commitStepId: 'billing.buy #1',
  expectedState: {
    packCredits: 1,
    lifetime: true,
    rentals: [{ unlockedBy: 'lifetime' }, { unlockedBy: 'lifetime' }],
  },
});

testEveryFault('unlocking a rental', {
  arrange: arrangeOneCredit,
  act: ({ context }, input) => unlockRental(context, input),
  expectedState: {
    packCredits: 0,
    rentals: [{ unlockedBy: 'pack', eventTypes: ['unlocked'] }, { unlockedBy: null }],
  },
});
