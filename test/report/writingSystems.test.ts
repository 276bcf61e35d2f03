import { addDamage, addPhoto, createRecord } from './recordBuilder';
import { countOccurrences, findMisplacedText, renderReport, writeTestReport } from './renderReport';

function createRecordWithNote(note: string) {
  const record = createRecord();
  addPhoto(record, 'pickup', 'exterior_front', { note });
  return record;
}

const SAMPLES = [
  ['accented Latin', 'Rayure à côté, Größe, zażółć'],
  ['Vietnamese', 'Vết xước ở cửa trước'],
  ['Greek', 'Γρατζουνιά στην πόρτα'],
  ['Cyrillic', 'Царапина на двери'],
  ['Arabic', 'خدش في الباب الأمامي لا بيت'],
  ['Hebrew', 'שריטה בדלת הקדמית'],
  ['Thai', 'รอยขีดข่วนที่ประตู น้ำมันเต็ม'],
  ['Chinese', '左前门有划痕'],
  ['Japanese', 'ドアに傷があります'],
  ['Korean', '앞문에 흠집이 있습니다'],
  ['emoji', '🚗💥👍🏽❤️🇬🇧'],
  ['PDF syntax', String.raw`) Tj ET \( <00> /Name %`],
];

describe('a note', () => {
  let report;
  beforeAll(async () => {
    report = await renderReport(createRecordWithNote(SAMPLES.map(([, text]) => text).join('\n')));
  });

  test.each(SAMPLES)('in %s can be copied', (_, sample) => {
    expect(report.text).toContain(sample);
  });
});

test('prints a vehicle label in another script', async () => {
  const { pageTexts } = await renderReport(createRecord({ vehicleLabel: '白いトヨタ Škoda' }));

  expect(countOccurrences(pageTexts[0], '白いトヨタ Škoda')).toBe(2);
});

test('orders a right-to-left paragraph from the right', async () => {
  const { pages } = await renderReport(createRecordWithNote('שריטה BMW בדלת'));

  const getX = (word) => pages[1].textBoxes.find(({ text }) => text.includes(word)).x;
  expect(getX('שריטה')).toBeGreaterThan(getX('BMW'));
  expect(getX('BMW')).toBeGreaterThan(getX('בדלת'));
});

test('mirrors brackets in a right-to-left paragraph', async () => {
  const { text } = await renderReport(createRecordWithNote('שריטה (15) בדלת'));

  expect(text).toContain('(15)');
});

test.each([
  ['a character without a glyph', '𓀀'],
  ['an unpaired surrogate', '\uD800'],
])('prints a replacement for %s', async (_, character) => {
  const { text } = await renderReport(createRecordWithNote(`before ${character} after`));

  expect(text).toContain('before \uFFFD after');
});

test.each([
  ['Größe Царапина', []],
  ['خدش', ['arabic']],
  ['흠집', ['korean']],
  ['🚗', ['emoji']],
])('loads only the fonts that "%s" needs', async (note, fallbackFonts) => {
  const { loadedFonts } = await writeTestReport(createRecordWithNote(note));

  expect(loadedFonts).toEqual(['sans', 'sansBold', ...fallbackFonts]);
});

describe.each([
  ['of words', 'wЖrd '.repeat(400), 'Ж', 400],
  ['without spaces', 'Ж'.repeat(2000), 'Ж', 2000],
  ['of short lines', 'Ж\n'.repeat(1000), 'Ж', 1000],
  ['of Arabic without spaces', 'ه'.repeat(2000), 'ه', 2000],
])('a 2,000-character note %s', (_, note, character, expectedCount) => {
  let report;
  beforeAll(async () => {
    const record = createRecordWithNote(note);
    addPhoto(record, 'return', 'exterior_front', { note });
    record.stages.pickup.note = note;
    report = await renderReport(record);
  });

  test('prints in full', () => {
    expect(countOccurrences(report.text, character)).toBe(3 * expectedCount);
  });

  test('stays inside the margins and clear of other text', () => {
    expect(findMisplacedText(report)).toEqual([]);
  });
});

test('names the photo above a note that continues on the next page', async () => {
  const record = createRecord();
  addDamage(record, 'pickup', 'roof', { note: 'line\n'.repeat(80) });

  expect((await renderReport(record)).pageTexts[2]).toMatch(/^Damage 1 · Roof \(continued\) line/);
});

test('gives a run of blank lines no more room than one', async () => {
  const oneBlankLine = await renderReport(createRecordWithNote('first\n\nlast'));
  const manyBlankLines = await renderReport(createRecordWithNote(`first${'\n'.repeat(1990)}last`));

  expect(manyBlankLines.pages).toEqual(oneBlankLine.pages);
});
