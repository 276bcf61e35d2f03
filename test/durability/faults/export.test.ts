import { exportFullPackage } from '../../../dev/node/exportFullPackage';
import { arrangeExportedRental } from './exportedRental';
import { testEveryFault } from './testEveryFault';

const CACHED_PACKAGE = { kind: 'fullPackage', isCached: true };

testEveryFault('exporting a second package', {
  arrange: arrangeExportedRental,
  act: ({ context }, { rentalId }) => exportFullPackage(context, rentalId),
  expectedState: { packCredits: 0, rentals: [{ exports: [CACHED_PACKAGE, CACHED_PACKAGE] }] },
});
