import { describeOnlyCopy } from '../../src/domain/backup';
import { addPhoto, createRecord } from '../report/recordBuilder';

const BETWEEN_STAGES = '2027-01-06T10:00:00.000Z';

function createPickupRecord(rental?) {
  const record = createRecord(rental);
  addPhoto(record, 'pickup', 'odometer');
  return record;
}

test('a rental without photos needs no warning', () => {
  expect(describeOnlyCopy(createRecord())).toBeNull();
});

test('a preview is not a backup', () => {
  const record = createPickupRecord();
  record.exports.push({ kind: 'pdfPreview', at: BETWEEN_STAGES });

  expect(describeOnlyCopy(record)).toBe('This phone holds the only copy of these photos.');
});

test('a restored rental has a copy in its package', () => {
  expect(describeOnlyCopy(createPickupRecord({ restoredAt: BETWEEN_STAGES }))).toBeNull();
});

test('a photo taken after the restore has no other copy', () => {
  const record = createPickupRecord({ restoredAt: BETWEEN_STAGES });
  addPhoto(record, 'return', 'odometer');

  expect(describeOnlyCopy(record)).toContain('the only copy of 1 photo added since');
});
