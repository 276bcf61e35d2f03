import { GUIDED_SLOT_KEYS } from '../../src/domain/slots';
import { ZONE_KEYS } from '../../src/domain/zones';
import { addDamage, addPhoto, createCompleteRecord, createRecord } from './recordBuilder';
import {
  countImages,
  createJpeg,
  findMisplacedText,
  renderReport,
  writeTestReport,
} from './renderReport';

const WATERMARK = 'Preview – not a complete evidence package';
const PORTRAIT = { orientation: 6 };

describe('a report of 46 photos', () => {
  const record = createCompleteRecord();
  record.events.push({
    id: 'event',
    rentalId: 'rental',
    type: 'pickupStarted',
    at: '2027-01-04T08:42:00.000Z',
    utcOffsetMinutes: -210,
    detail: null,
  });
  let report;
  beforeAll(async () => {
    report = await renderReport(record);
  });

  test('has the full hash of every photo', () => {
    expect(record.photos.filter(({ sha256 }) => !report.text.includes(sha256))).toEqual([]);
  });

  test('has the hash of each finished set', () => {
    expect(report.text).toContain(`Fingerprint of the set ${record.photoSets[1].manifestHash}`);
  });

  test('says that the hashes refer to the originals', () => {
    expect(report.text).toContain('refers to the original file');
  });

  test('says what a timestamp does not cover', () => {
    expect(report.text).toContain('does not cover location, notes, labels or vehicle details');
  });

  test('prints a timeline event in its own UTC offset', () => {
    expect(report.text).toContain('4 Jan 2027, 05:12:00 (UTC-3:30) Pickup started');
  });

  test('ends every page with the vehicle and "Page x of y"', () => {
    const pageCount = report.pageTexts.length;
    report.pageTexts.forEach((pageText, index) => {
      expect(pageText).toMatch(new RegExp(`Blue hatchback Page ${index + 1} of ${pageCount}$`));
    });
  });

  test('has a bookmark for each section', () => {
    expect(report.bookmarks).toEqual([
      'Summary',
      'Damage',
      'Exterior',
      'Wheels',
      'Glass',
      'Interior',
      'Odometer and fuel',
      'Location',
      'Timeline',
      'Fingerprints',
      'How to verify',
    ]);
  });

  test('embeds each photo once, also one that appears twice', () => {
    expect(countImages(report.bytes)).toBe(46);
  });

  test('has no overlapping text', () => {
    expect(findMisplacedText(report)).toEqual([]);
  });

  test('has no watermark', () => {
    expect(report.text).not.toContain(WATERMARK);
  });
});

test('stays within 5 MB with 46 renditions of 100 KB', async () => {
  const rendition = Buffer.concat([await createJpeg()], 100_000);

  const { bytes } = await writeTestReport(createCompleteRecord(), {
    io: { loadPhotoJpeg: async () => rendition },
  });

  expect(bytes.length).toBeLessThanOrEqual(5_000_000);
});

test('fits 46 portrait photos with notes in 20 pages', async () => {
  const record = createCompleteRecord({ ...PORTRAIT, note: 'A scratch near the edge. '.repeat(6) });

  expect((await renderReport(record)).pages.length).toBeLessThanOrEqual(20);
});

test('fits 46 portrait photos without pairs in 20 pages', async () => {
  const record = createRecord();
  GUIDED_SLOT_KEYS.forEach((slotKey) => addPhoto(record, 'pickup', slotKey, PORTRAIT));
  ZONE_KEYS.slice(0, 24).forEach((zone) => addDamage(record, 'pickup', zone, PORTRAIT));

  expect((await renderReport(record)).pages.length).toBeLessThanOrEqual(20);
});

test('flows 60 damage photos across pages without overlap', async () => {
  const record = createRecord();
  for (const zone of [...ZONE_KEYS, ...ZONE_KEYS]) {
    addDamage(record, 'pickup', zone, { note: 'A scratch near the edge. '.repeat(6) });
  }

  const report = await renderReport(record);

  expect(countImages(report.bytes)).toBe(60);
  expect(findMisplacedText(report)).toEqual([]);
});

test('puts the watermark on every page of a preview', async () => {
  const { pageTexts } = await renderReport(createCompleteRecord(), { isPreview: true });

  expect(pageTexts.filter((pageText) => !pageText.includes(WATERMARK))).toEqual([]);
});

test('writes each page before it loads the photos of later pages', async () => {
  let unwrittenPhotoCount = 0;
  let maxUnwrittenPhotoCount = 0;
  const io = {
    loadPhotoJpeg: () => {
      unwrittenPhotoCount += 1;
      maxUnwrittenPhotoCount = Math.max(maxUnwrittenPhotoCount, unwrittenPhotoCount);
      return createJpeg();
    },
    write: async () => {
      unwrittenPhotoCount = 0;
    },
  };

  await writeTestReport(createCompleteRecord(), { io });

  expect(maxUnwrittenPhotoCount).toBe(6);
});

test('rejects when the signal aborts', async () => {
  const controller = new AbortController();
  const io = { signal: controller.signal, write: async () => controller.abort() };

  await expect(writeTestReport(createCompleteRecord(), { io })).rejects.toThrow('aborted');
});

test('rejects with the error of a failed write', async () => {
  const io = { write: () => Promise.reject(new Error('Disk full')) };

  await expect(writeTestReport(createRecord(), { io })).rejects.toThrow('Disk full');
});

test('the timeline leaves out the purchase', async () => {
  const record = createRecord();
  const at = '2027-01-10T16:10:00.000Z';
  record.events.push({ type: 'unlocked', at, utcOffsetMinutes: 60, detail: '1 credit used' });

  expect((await renderReport(record)).text).not.toContain('Unlocked');
});

test('a right-to-left label does not reorder the plate in the footer', async () => {
  const record = createRecord({ vehicleLabel: 'רכב', plate: '12 345 67' });

  const { pageTexts } = await renderReport(record);

  expect(pageTexts.at(-1)).toContain('12 345 67');
});
