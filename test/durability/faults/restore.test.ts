import { pickPackage } from '../../../src/services/packages/pickPackage';
import { restorePackage } from '../../../src/services/packages/restorePackage';
import { createTestServices } from '../../support/createTestServices';
import { completeStage, createRental } from '../../support/factories';
import { arrangeExportedRental } from './exportedRental';
import { testEveryFault } from './testEveryFault';

testEveryFault('restoring a package', {
  async arrange(services) {
    const rentalId = await createRental(services, { vehicleLabel: 'Van' });
    await completeStage(services, { rentalId, slotKeys: ['odometer'] });
    return arrangeExportedRental(await createTestServices());
  },
  async act({ context, filePicker }, { zipPath }) {
    filePicker.queueFile(zipPath);
    await restorePackage(context, await pickPackage(context));
  },
  handoverStepId: 'files.moveFile #1',
  expectedState: {
    rentals: [
      { photos: [{ slotKey: 'odometer' }, { slotKey: 'damage' }], timestampStatuses: ['granted'] },
      { vehicleLabel: 'Van', photos: [{ slotKey: 'odometer' }] },
    ],
  },
});
