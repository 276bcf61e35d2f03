import { SIMULATED_COORDINATES } from '../shared/deviceStandIns';
import type { SampleDevice } from './sampleDevice';
import { SampleRecorder } from './SampleRecorder';
import { getSampleDate, getSampleTime } from './sampleTimes';

const RENTAL_COUNT = 500;
/** Only the newest rentals have photos, which keeps loading quick. */
const PHOTOGRAPHED_RENTAL_COUNT = 20;
const DAYS_BETWEEN_RENTALS = 4;

const CARS = [
  { vehicleLabel: 'Renault Clio', company: 'Tejo Rent', paintColor: '#C9772B' },
  { vehicleLabel: 'Toyota Corolla', company: 'Liffey Car Hire', paintColor: '#D9DCE0' },
  { vehicleLabel: 'Peugeot 208', company: 'Ilha Cars', paintColor: '#2B5FA8' },
  { vehicleLabel: 'Seat Leon', company: 'Tejo Rent', paintColor: '#A3262A' },
  { vehicleLabel: 'Ford Focus', company: 'Liffey Car Hire', paintColor: '#2F5D50' },
];

export async function recordManyRentals(device: SampleDevice): Promise<void> {
  const cars = Array.from({ length: RENTAL_COUNT / CARS.length }, () => CARS).flat();
  for (const [index, { paintColor, ...fields }] of cars.entries()) {
    const remainingCount = RENTAL_COUNT - index;
    const dayOffset = -remainingCount * DAYS_BETWEEN_RENTALS;
    device.clock.setTime(getSampleTime(dayOffset, 9, 30));
    const recorder = await SampleRecorder.create(device, {
      paintColor,
      location: SIMULATED_COORDINATES,
      fields: {
        ...fields,
        plate: `AB-${100 + index}-CD`,
        plannedReturn: getSampleDate(dayOffset + 2),
      },
    });
    if (remainingCount <= PHOTOGRAPHED_RENTAL_COUNT) {
      await recorder.takePhotos('pickup', ['exterior_front_left']);
      await recorder.finish('pickup');
    }
  }
}
