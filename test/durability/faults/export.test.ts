import { DEFAULT_EXPORT_OPTIONS } from '../../../src/domain/exportOptions';
import { exportRental } from '../../../src/services/exports/exportRental';
import { arrangeExportedRental } from './exportedRental';
import { testEveryFault } from './testEveryFault';

const CACHED_PACKAGE = { kind: 'fullPackage', isCached: true };

testEveryFault('exporting a second package', {
  arrange: arrangeExportedRental,
  async act({ context }, { rentalId }) {
    const input = { rentalId, kind: 'fullPackage', options: DEFAULT_EXPORT_OPTIONS };
    const { status } = await exportRental(context, input);
    if (status !== 'exported') {
      throw new Error(`exportRental ended with status ${status}`);
    }
  },
  expectedState: { packCredits: 0, rentals: [{ exports: [CACHED_PACKAGE, CACHED_PACKAGE] }] },
});
