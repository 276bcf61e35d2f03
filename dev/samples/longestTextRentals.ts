import {
  MAX_NOTE_LENGTH,
  MAX_PLATE_LENGTH,
  MAX_RENTAL_FIELD_LENGTH,
  MAX_VEHICLE_LABEL_LENGTH,
} from '../../src/domain/limits';
import { GUIDED_SLOT_KEYS } from '../../src/domain/slots';
import { SIMULATED_COORDINATES } from '../shared/deviceStandIns';
import type { SampleDevice } from './sampleDevice';
import { SampleRecorder } from './SampleRecorder';
import { getSampleDate, getSampleTime } from './sampleTimes';

const SHOT_COUNT = 4;

/** Words that wrap, one wide word that cannot, and a mix of scripts and directions. */
const SAMPLE_TEXTS = [
  'Mercedes-Benz E-Class All-Terrain with the panoramic roof and winter tyres, ',
  'W',
  'Škoda Łódź 白色丰田卡罗拉 سيارة مستأجرة רכב שכור รถเช่า 렌터카 ',
];

async function recordRental(device: SampleDevice, text: string): Promise<void> {
  const fillText = (length: number) => ''.padEnd(length, text);
  const recorder = await SampleRecorder.create(device, {
    paintColor: '#2F5D50',
    location: SIMULATED_COORDINATES,
    fields: {
      vehicleLabel: fillText(MAX_VEHICLE_LABEL_LENGTH),
      plate: fillText(MAX_PLATE_LENGTH),
      company: fillText(MAX_RENTAL_FIELD_LENGTH),
      pickupPlace: fillText(MAX_RENTAL_FIELD_LENGTH),
      agreementNumber: fillText(MAX_RENTAL_FIELD_LENGTH),
      renterName: fillText(MAX_RENTAL_FIELD_LENGTH),
      plannedReturn: getSampleDate(400),
    },
  });
  const note = fillText(MAX_NOTE_LENGTH);
  for (const stageKind of ['pickup', 'return'] as const) {
    for (const photo of await recorder.takePhotos(
      stageKind,
      GUIDED_SLOT_KEYS.slice(0, SHOT_COUNT),
    )) {
      await recorder.setNote(photo, note);
    }
    await recorder.takeDamagePhoto(stageKind, 'wheel_front_right', note);
    await recorder.setDetails(stageKind, {
      odometerReading: 9_999_999,
      energyLevelPercent: 100,
      note,
    });
    if (stageKind === 'pickup') {
      await recorder.finish(stageKind);
    }
  }
}

/** Three rentals with every text field at its limit. */
export async function recordLongestTextRentals(device: SampleDevice): Promise<void> {
  device.clock.setTime(getSampleTime(-2, 9, 0));
  for (const text of SAMPLE_TEXTS) {
    await recordRental(device, text);
  }
}
