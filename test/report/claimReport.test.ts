import { addAddendum, addPhoto, createCompleteRecord, createRecord } from './recordBuilder';
import { countImages, countOccurrences, findMisplacedText, renderReport } from './renderReport';

const ZONE = 'door_rear_left';

describe('the claim report of a complete rental', () => {
  const record = createCompleteRecord();
  let report;
  beforeAll(async () => {
    report = await renderReport(record, { zone: ZONE });
  });

  test('names the zone on page 1', () => {
    expect(report.pageTexts[0]).toContain('Claimed area: Rear left door');
  });

  test('has the disclaimer on page 1', () => {
    expect(report.pageTexts[0]).toContain('not a legal certification');
  });

  test('shows the zone’s damage photo and its three views from both stages', () => {
    expect(countImages(report.bytes)).toBe(7);
  });

  test('has the full hashes of those photos and no others', () => {
    const listedPhotos = record.photos.filter(({ sha256 }) => report.text.includes(sha256));

    expect(listedPhotos.map(({ photoSetId, slotKey }) => `${photoSetId} ${slotKey}`)).toEqual([
      'pickup exterior_front_left',
      'pickup exterior_left',
      'pickup exterior_rear_left',
      'pickup damage',
      'return exterior_front_left',
      'return exterior_left',
      'return exterior_rear_left',
    ]);
  });

  test('gives the timestamp beside each photo', () => {
    const returnTimestamp = 'Independent timestamp 10 Jan 2027, 17:11:07 (UTC+1) Position';

    expect(countOccurrences(report.text, returnTimestamp)).toBe(3);
  });

  test('leaves out damage in other zones', () => {
    expect(report.text).not.toContain('Windscreen');
  });

  test('has no overlapping text', () => {
    expect(findMisplacedText(report)).toEqual([]);
  });
});

test('shows an addendum’s view of the zone as added', async () => {
  const record = createRecord();
  addPhoto(record, addAddendum(record), 'exterior_left');

  expect((await renderReport(record, { zone: ZONE })).text).toContain('Left side Added 6 Jan 2027');
});

test('says which stage lacks a view', async () => {
  const record = createRecord();
  addPhoto(record, 'pickup', 'exterior_left');

  expect((await renderReport(record, { zone: ZONE })).text).toContain('Return: Not captured');
});

test('puts the watermark on every page of a preview', async () => {
  const { pageTexts } = await renderReport(createRecord(), { zone: ZONE, isPreview: true });

  expect(pageTexts.filter((text) => !text.includes('not a complete evidence package'))).toEqual([]);
});
