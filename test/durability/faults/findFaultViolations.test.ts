import { deletePhoto } from '../../../src/services/photos/deletePhoto';
import { createRental as createRentalService } from '../../../src/services/rentals/createRental';
import { createRental, takePhoto } from '../../support/factories';
import { findFaultViolations, listFaults, recordBaseline } from './findFaultViolations';

// Each action here is deliberately unsafe, to show that the fault tests can fail.

async function arrangeOnePhoto(services) {
  const rentalId = await createRental(services);
  const { id, filePath } = await takePhoto(services, { rentalId });
  return { rentalId, photoId: id, filePath };
}

async function findFirstViolation(act, kind) {
  const scenario = { arrange: arrangeOnePhoto, act };
  const baseline = await recordBaseline(scenario);
  const [firstFault] = listFaults(baseline, kind);
  return (await findFaultViolations(scenario, baseline, [firstFault]))[0];
}

test('removing a file before its row is reported', async () => {
  async function act({ context, platform: { files } }, input) {
    await files.remove(`${files.evidenceDirectory}/${input.filePath}`);
    await deletePhoto(context, input);
  }

  expect(await findFirstViolation(act, 'deathAfterStep')).toMatch(/Missing file: .*originals/);
});

test('rewriting an original in place is reported', async () => {
  async function act({ platform: { files } }, { filePath }) {
    const path = `${files.evidenceDirectory}/${filePath}`;
    await files.writeBytes(path, await files.readBytes(path));
  }

  expect(await findFirstViolation(act, 'deathDuringStep')).toMatch(/Corrupt file: .*originals/);
});

test('a temporary file outside the temporary directory is reported', async () => {
  async function act({ platform: { files } }) {
    await files.writeBytes(`${files.cacheDirectory}/scratch`, Uint8Array.of(1, 2));
    await files.remove(`${files.cacheDirectory}/scratch`);
  }

  expect(await findFirstViolation(act, 'diskFull')).toMatch(/Leftover file: cache\/scratch/);
});

test('a failure that is shown as a success is reported', async () => {
  const act = ({ context }, input) => deletePhoto(context, input).catch(() => undefined);

  expect(await findFirstViolation(act, 'ioError')).toMatch(/The action was lost/);
});

test('an action in two transactions is reported', async () => {
  async function act({ context, platform }, input) {
    await createRentalService(context, { vehicleLabel: 'Van' });
    await platform.files.remove(`${platform.files.cacheDirectory}/scratch`);
    await deletePhoto(context, input);
  }

  expect(await findFirstViolation(act, 'deathDuringStep')).toMatch(/partly applied/);
});
