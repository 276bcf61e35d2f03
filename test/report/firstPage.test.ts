import {
  addDamage,
  addPhoto,
  createCompleteRecord,
  createRecord,
  finishSet,
} from './recordBuilder';
import { findMisplacedText, renderReport } from './renderReport';

async function readFirstPage(...parameters: Parameters<typeof renderReport>) {
  return (await renderReport(...parameters)).pageTexts[0];
}

describe('a complete rental', () => {
  let firstPage;
  beforeAll(async () => {
    const record = createCompleteRecord({ lat: 38.774221, lon: -9.134208 });
    Object.assign(record.rental, {
      plate: 'KX26 TRN',
      agreementNumber: '88412907',
      renterName: 'Test Renter',
      powerType: 'electric',
    });
    Object.assign(record.stages.pickup, { odometerReading: 18_204, energyLevelPercent: 92 });
    Object.assign(record.stages.return, {
      odometerReading: 18_871,
      energyLevelPercent: 0,
      handoverMethod: 'keyDrop',
    });
    record.damageMarks[0].isListedOnCheckOutSheet = true;
    firstPage = await readFirstPage(record);
  });

  test.each([
    ['the vehicle', 'Blue hatchback KX26 TRN'],
    ['the agreement number', 'Agreement number 88412907'],
    ['the renter', 'Renter Test Renter'],
    ['the span of the photos with its UTC offset', '4 Jan 2027, 09:42–09:49 (UTC+1)'],
    ['the authority’s time', '4 Jan 2027, 09:51:07 (UTC+1) timestamp.example at 08:51:07 UTC'],
    ['the photo counts', '22 of 22, 1 damage'],
    ['coordinates to 5 decimals', '38.77422, -9.13421'],
    ['both odometer readings', '18,204 km 18,871 km'],
    ['the distance driven', 'Distance driven – 667 km'],
    ['both battery levels, even 0', 'Battery level (typed) 92% 0%'],
    ['the handover', 'Key drop'],
    ['each mark with its page', 'Rear left door Marked at pickup · page 2'],
    ['that a mark is on the check-out sheet', 'Listed on the check-out sheet'],
    ['the disclaimer', 'does not judge whether damage is new and is not a legal certification'],
  ])('shows %s', (_, expected) => {
    expect(firstPage).toContain(expected);
  });
});

test('gives no distance when the return reading is below the pickup reading', async () => {
  const record = createRecord();
  record.stages.pickup.odometerReading = 500;
  record.stages.return.odometerReading = 400;

  expect(await readFirstPage(record)).toContain('Return reading is below pickup');
});

test('marks an unfinished stage', async () => {
  const record = createRecord();
  addPhoto(record, 'pickup', 'exterior_front');

  expect(await readFirstPage(record)).toContain('Pickup is not finished');
});

test.each([
  ['pending', 'Requested, not yet received'],
  ['failed', 'Requested, not granted'],
  ['skipped', 'Not requested'],
] as const)('says when a timestamp is %s', async (status, expected) => {
  const record = createRecord();
  addPhoto(record, 'pickup', 'exterior_front');
  finishSet(record, 'pickup', { status, genTime: null });

  expect(await readFirstPage(record)).toContain(`Independent timestamp ${expected}`);
});

test('leaves an import’s date out of the span of the phone’s clock', async () => {
  const record = createRecord();
  addPhoto(record, 'pickup', 'exterior_front');
  addPhoto(record, 'pickup', 'exterior_left', {
    source: 'imported',
    capturedAt: '2019-05-01T10:00:00.000Z',
  });

  expect(await readFirstPage(record)).not.toContain('2019');
});

test('marks a restored rental', async () => {
  const record = createRecord({ restoredAt: '2027-06-01T10:00:00.000Z' });

  expect(await readFirstPage(record)).toContain('Restored from a package on 1 Jun 2027');
});

test('counts the marks that it has no room to list', async () => {
  const record = createRecord();
  Array.from({ length: 40 }, () => addDamage(record, 'pickup', 'roof'));

  expect(await readFirstPage(record)).toMatch(/and \d+ more, from page \d+/);
});

describe('a mark whose pickup photo was deleted', () => {
  let firstPage;
  beforeAll(async () => {
    const record = createRecord();
    const deletion = {
      filePath: null,
      omittedReason: 'deleted',
      deletedAt: '2027-02-01T10:00:00.000Z',
    };
    const { mark } = addDamage(record, 'pickup', 'bonnet', deletion);
    addPhoto(record, 'return', 'damage', { damageMarkId: mark.id, note: 'Written at return' });
    firstPage = await readFirstPage(record);
  });

  test('does not pass off its return photo as the pickup one', () => {
    expect(firstPage).not.toContain('Written at return');
  });

  test('says so beside the mark', () => {
    expect(firstPage).toMatch(/Marked at pickup · page \d+ Deleted by the renter/);
  });
});

test('the thumbnail of an imported damage photo is labelled', async () => {
  const record = createRecord();
  addDamage(record, 'pickup', 'bonnet', { source: 'imported', timeSource: 'exif' });

  expect(await readFirstPage(record)).toMatch(/Imported \d* ?Bonnet/);
});

test('the Imported label fits beside the longest zone name', async () => {
  const record = createRecord();
  addDamage(record, 'pickup', 'wheel_front_right', { source: 'imported', timeSource: 'exif' });

  expect(findMisplacedText(await renderReport(record))).toEqual([]);
});

describe('a rental with the longest possible details', () => {
  let report;
  beforeAll(async () => {
    const record = createCompleteRecord();
    const field = 'W'.repeat(100);
    Object.assign(record.rental, {
      vehicleLabel: 'W'.repeat(60),
      plate: 'W'.repeat(15),
      company: field,
      pickupPlace: field,
      agreementNumber: field,
      renterName: field,
      restoredAt: '2027-06-01T10:00:00.000Z',
    });
    Object.assign(record.stages.return, { odometerReading: 1, energyLevelPercent: 1 });
    report = await renderReport(record);
  });

  test('keeps the disclaimer on page 1', () => {
    expect(report.pageTexts[0]).toContain('not a legal certification');
  });

  test('has no overlapping text', () => {
    expect(findMisplacedText(report)).toEqual([]);
  });
});
