import { addAddendum, addDamage, addPhoto, createRecord, finishSet } from './recordBuilder';
import { countImages, createJpeg, renderReport } from './renderReport';

const DELETION = {
  deletedAt: '2027-01-08T10:00:00.000Z',
  omittedReason: 'deleted',
  filePath: null,
} as const;

describe('pairs', () => {
  test('puts the pickup photo to the left of the return photo', async () => {
    const record = createRecord();
    addPhoto(record, 'return', 'exterior_front');
    addPhoto(record, 'pickup', 'exterior_front');

    const { textBoxes } = (await renderReport(record)).pages[1];

    const pickup = textBoxes.find(({ text }) => text.includes('4 Jan 2027, 09:42:00 (UTC+1)'));
    const returned = textBoxes.find(({ text }) => text.includes('10 Jan 2027, 17:02:00 (UTC+1)'));
    expect(pickup.x).toBeLessThan(returned.x);
  });

  test('shows "Not captured" for a missing half', async () => {
    const record = createRecord();
    addPhoto(record, 'pickup', 'exterior_front');

    expect((await renderReport(record)).text).toContain('Front Not captured Pickup 4 Jan 2027');
  });

  test('lists a guided shot that neither stage has', async () => {
    expect((await renderReport(createRecord())).text).toContain('Front left wheel Not captured');
  });

  test('lists only the optional shots that were taken', async () => {
    const record = createRecord();
    addPhoto(record, 'pickup', 'extra_keys');

    const { text } = await renderReport(record);

    expect(text).toContain('Other views Keys');
    expect(text).not.toContain('Number plate');
  });

  test('refers from a short hash to the page with the full hash', async () => {
    const record = createRecord();
    const { sha256 } = addPhoto(record, 'pickup', 'exterior_front');

    const { text, pageTexts } = await renderReport(record);

    const pageNumber = pageTexts.findIndex((pageText) => pageText.includes(sha256)) + 1;
    expect(text).toContain(`${sha256.slice(0, 16)}... in full on page ${pageNumber}`);
  });
});

test('labels an import and the source of its time', async () => {
  const record = createRecord();
  addPhoto(record, 'pickup', 'exterior_front', { source: 'imported', timeSource: 'importTime' });

  expect((await renderReport(record)).text).toContain(
    'Pickup Imported 4 Jan 2027, 09:42:00 (UTC+1) Time of import',
  );
});

describe('an addendum', () => {
  function createFinishedPickup() {
    const record = createRecord();
    addPhoto(record, 'pickup', 'exterior_front');
    finishSet(record, 'pickup');
    return record;
  }

  test('labels its photo "Added" with the date', async () => {
    const record = createFinishedPickup();
    addPhoto(record, addAddendum(record), 'exterior_left');

    expect((await renderReport(record)).text).toContain('Left side Added 6 Jan 2027');
  });

  test('never labels its mark "Marked at pickup"', async () => {
    const record = createFinishedPickup();
    addDamage(record, addAddendum(record), 'bonnet');

    const { text } = await renderReport(record);

    expect(text).toContain('Bonnet Added 6 Jan 2027');
    expect(text).not.toContain('Marked at pickup');
  });
});

describe.each([
  ['deleted', DELETION, [], 'Deleted by the renter, 8 Jan 2027'],
  ['unreadable', {}, ['pickup-photo-0'], 'Unreadable: the original is missing or altered'],
  [
    'left out of the restored package',
    { omittedReason: 'containsLocation', filePath: null } as const,
    [],
    'Left out of the package: it held a location',
  ],
])('a photo that is %s', (_, overrides, unreadablePhotoIds, label) => {
  let photo;
  let report;
  beforeAll(async () => {
    const record = createRecord();
    ({ photo } = addDamage(record, 'pickup', 'bonnet', overrides));
    report = await renderReport(record, { unreadablePhotoIds });
  });

  test('has a labelled placeholder', () => {
    expect(report.pageTexts[1]).toContain(label);
  });

  test('keeps its full hash', () => {
    expect(report.text).toContain(photo.sha256);
  });

  test('is not loaded', () => {
    expect(report.loadedPhotoIds).toEqual([]);
  });
});

test.each([
  ['cannot be decoded', null],
  ['is corrupt', new Uint8Array([0xff, 0xd8, 0, 0])],
])('shows a placeholder for a photo that %s', async (_, bytes) => {
  const record = createRecord();
  addPhoto(record, 'pickup', 'exterior_front');

  const { text } = await renderReport(record, { io: { loadPhotoJpeg: async () => bytes } });

  expect(text).toContain('This phone could not display the original');
});

describe('paperwork', () => {
  const record = createRecord();
  const photo = addPhoto(record, 'pickup', 'paperwork_agreement', { note: 'Card ends 4242' });

  test('is shown when included', async () => {
    const { bytes, bookmarks } = await renderReport(record, { isPaperworkIncluded: true });

    expect(bookmarks).toContain('Paperwork');
    expect(countImages(bytes)).toBe(1);
  });

  test('leaves only its hash when not included', async () => {
    const { bytes, text } = await renderReport(record);

    expect(text).toContain(`${photo.sha256} Paperwork not included`);
    expect(text).not.toContain('4242');
    expect(countImages(bytes)).toBe(0);
  });
});

describe('location', () => {
  const record = createRecord();
  addDamage(record, 'pickup', 'bonnet', { lat: 38.774221, lon: -9.134208, accuracyM: 6 });

  test('says "Location not recorded" when no photo has one', async () => {
    expect((await renderReport(createRecord())).text).toContain('Location Location not recorded');
  });

  test('prints coordinates when there is no map', async () => {
    expect((await renderReport(record)).text).toContain('Pickup 38.77422, -9.13421 From the phone');
  });

  test('credits the map’s providers', async () => {
    const { text } = await renderReport(record, { mapJpeg: await createJpeg() });

    expect(text).toContain('© Mapbox © OpenStreetMap');
  });

  test('has no coordinates and no map when it is switched off', async () => {
    const mapJpeg = await createJpeg();

    const { text, bytes } = await renderReport(record, { isLocationIncluded: false, mapJpeg });

    expect(text).toContain('Location not included');
    expect(text).not.toMatch(/38\.77|9\.134|not recorded/);
    expect(countImages(bytes)).toBe(1);
  });
});
