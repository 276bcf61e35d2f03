import { subMinutes } from 'date-fns';

import { GUIDED_SLOT_KEYS } from '../../src/domain/slots';
import { buyProduct } from '../../src/services/purchases/buyProduct';
import { unlockRental } from '../../src/services/purchases/unlockRental';
import { SIMULATED_COORDINATES } from '../shared/deviceStandIns';
import type { SampleDevice } from './sampleDevice';
import { SampleRecorder } from './SampleRecorder';
import { getSampleDate, getSampleTime } from './sampleTimes';

const RETURN_SHOT_COUNT = 14;

/** Returned and unlocked, with readings, an imported photo and an addendum. */
async function recordReturnedRental(device: SampleDevice): Promise<void> {
  device.clock.setTime(getSampleTime(-47, 14, 5));
  const recorder = await SampleRecorder.create(device, {
    paintColor: '#A3262A',
    location: { lat: 53.42718, lon: -6.23692 },
    readings: {
      pickup: { odometerReading: 9412, energyLevelPercent: 96 },
      return: { odometerReading: 10146, energyLevelPercent: 81 },
    },
    fields: {
      vehicleLabel: 'Red Kia Niro',
      plate: '252-D-20418',
      company: 'Liffey Car Hire',
      pickupPlace: 'Dublin Airport',
      agreementNumber: 'LF-204417',
      plannedReturn: getSampleDate(-41),
      powerType: 'electric',
    },
  });
  await recorder.takePhotos('pickup', [...GUIDED_SLOT_KEYS, 'extra_charging_cable']);
  const mark = await recorder.takeDamagePhoto(
    'pickup',
    'bumper_rear',
    'Scuffed paint, about 8 cm.',
  );
  await recorder.setDetails('pickup');
  await recorder.finish('pickup');

  device.clock.setTime(getSampleTime(-41, 9, 40));
  await recorder.takePhotos(
    'return',
    GUIDED_SLOT_KEYS.filter((slotKey) => slotKey !== 'interior_boot'),
  );
  await recorder.importPhoto('return', 'interior_boot');
  await recorder.takeDamagePhoto('return', 'bumper_rear', 'The same scuff.', mark.damageMarkId);
  await recorder.setDetails('return', {
    handoverMethod: 'keyDrop',
    note: 'Desk closed. Left in bay 14 with both cables in the boot.',
  });
  await recorder.finish('return');

  device.clock.setTime(getSampleTime(-41, 9, 58));
  await recorder.takePhotos('return', ['extra_keys']);
  await recorder.finish('return');

  device.clock.setTime(getSampleTime(-33, 19, 12));
  await buyProduct(device.context, 'pack1');
  await unlockRental(device.context, { rentalId: recorder.rentalId });
}

/** Pickup is timestamped and has two damage marks; return is in progress. */
async function recordCurrentRental(device: SampleDevice): Promise<void> {
  device.clock.setTime(getSampleTime(-5, 10, 42));
  const recorder = await SampleRecorder.create(device, {
    location: SIMULATED_COORDINATES,
    orientation: 'portrait',
    readings: { pickup: { odometerReading: 18204, energyLevelPercent: 92 } },
    fields: {
      vehicleLabel: 'VW Golf',
      plate: 'BD-47-QL',
      company: 'Tejo Rent',
      pickupPlace: 'Lisbon Airport',
      agreementNumber: 'LIS-5831902',
      plannedReturn: getSampleDate(0),
    },
  });
  await recorder.takePhotos('pickup', GUIDED_SLOT_KEYS);
  await recorder.takeDamagePhoto(
    'pickup',
    'door_front_left',
    'Scratch below the handle, about 12 cm.',
  );
  await recorder.takeDamagePhoto('pickup', 'wheel_rear_right', 'Kerb marks on the rim.');
  await recorder.setDetails('pickup', {
    note: 'Showed both marks to the agent at the desk.',
  });
  await recorder.finish('pickup');

  device.clock.setTime(subMinutes(new Date(), 20));
  await recorder.takePhotos('return', GUIDED_SLOT_KEYS.slice(0, RETURN_SHOT_COUNT));
}

/** Just created, without a photo. */
async function recordNewRental(device: SampleDevice): Promise<void> {
  device.clock.setTime(subMinutes(new Date(), 2));
  await SampleRecorder.create(device, {
    location: SIMULATED_COORDINATES,
    fields: {
      vehicleLabel: 'Fiat 500',
      company: 'Ilha Cars',
      pickupPlace: 'Funchal Airport',
      plannedReturn: getSampleDate(6),
    },
  });
}

export async function recordStandardRentals(device: SampleDevice): Promise<void> {
  await recordReturnedRental(device);
  await recordCurrentRental(device);
  await recordNewRental(device);
}
