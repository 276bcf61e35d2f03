import { zipSync } from 'fflate';

import { checkPackage } from '../../../src/services/packages/checkPackage';
import { createPackageListing } from '../../../src/services/packages/packageEntries';
import { createTestServices } from '../../support/createTestServices';
import {
  editManifest,
  exportSampleRental,
  prefixEntries,
  toBytes,
  writeTemporaryFile,
} from '../../support/packageFixtures';

const CONTENT = toBytes('content');
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const UNPACKED_SIZE_OFFSET = 24;

let entries;

beforeAll(async () => {
  ({ entries } = await exportSampleRental());
});

/** Resolves to the error code, and to what each extraction asked for: entry paths or 'all'. */
async function getRefusal(zipBytes, conditions = {}) {
  const { context, platform } = await createTestServices({ conditions });
  const extractZip = jest.spyOn(platform.archiver, 'extractZip');
  const zipPath = await writeTemporaryFile(zipBytes);
  const { code } = await checkPackage(context, { zipPath }).catch((error) => error);
  return { code, extractions: extractZip.mock.calls.map(([, , paths]) => paths ?? 'all') };
}

const addEntry = (path) => zipSync({ ...entries, [path]: CONTENT });

/** Overwrites the size that the central directory declares for the first entries. */
function declareSizes(zipBytes, byteLengths) {
  const zip = Buffer.from(zipBytes);
  let offset = -1;
  for (const byteLength of byteLengths) {
    offset = zip.indexOf(CENTRAL_HEADER_SIGNATURE, offset + 1);
    zip.writeUInt32LE(byteLength, offset + UNPACKED_SIZE_OFFSET);
  }
  return zip;
}

/** No ZIP library writes one name twice, so the name is changed in the finished file. */
function addDuplicateReport() {
  const zipText = Buffer.from(addEntry('report.pd_')).toString('latin1');
  return Buffer.from(zipText.replaceAll('report.pd_', 'report.pdf'), 'latin1');
}

function addManyEntries() {
  const extraEntries = Array.from({ length: 2_000 }, (_, index) => [`${index}.txt`, CONTENT]);
  return zipSync({ ...entries, ...Object.fromEntries(extraEntries) });
}

test.each([
  ['a file that is not a ZIP', () => CONTENT, 'packageNotZip'],
  ['an empty file', () => new Uint8Array(), 'packageNotZip'],
  ['a truncated download', () => zipSync(entries).subarray(0, 5_000), 'packageNotZip'],
  ['an empty ZIP', () => zipSync({}), 'packageForeign'],
  ['a ZIP of other files', () => zipSync({ 'holiday.jpg': CONTENT }), 'packageForeign'],
  [
    'a ZIP with only a manifest.json',
    () => zipSync({ 'manifest.json': CONTENT }),
    'packageForeign',
  ],
  ['a ZIP of the ZIP', () => zipSync({ 'package.zip': zipSync(entries) }), 'packageNested'],
  [
    'two packages in one ZIP',
    () => zipSync({ ...prefixEntries(entries, 'a/'), ...prefixEntries(entries, 'b/') }),
    'packageMultiple',
  ],
  ['a parent path', () => addEntry('../outside.txt'), 'packageUnsafePath'],
  ['a nested parent path', () => addEntry('originals/../../outside.txt'), 'packageUnsafePath'],
  ['a parent path among metadata', () => addEntry('__MACOSX/../../a'), 'packageUnsafePath'],
  ['a Windows parent path', () => addEntry('..\\outside.txt'), 'packageUnsafePath'],
  ['an absolute path', () => addEntry('/outside.txt'), 'packageUnsafePath'],
  ['a drive path', () => addEntry('C:/outside.txt'), 'packageUnsafePath'],
  ['backslash separators', () => addEntry('originals\\a.jpg'), 'packageBackslashPath'],
  ['a duplicate entry', addDuplicateReport, 'packageDuplicateEntry'],
  ['entries that differ only in case', () => addEntry('REPORT.pdf'), 'packageDuplicateEntry'],
  ['two spellings of one path', () => addEntry('./report.pdf'), 'packageDuplicateEntry'],
  ['over 2,000 entries', addManyEntries, 'packageTooManyEntries'],
  ['over 8 GB', () => declareSizes(zipSync(entries), [4e9, 4e9]), 'packageTooLarge'],
])('refuses %s without extracting anything', async (_, createZip, code) => {
  expect(await getRefusal(createZip())).toEqual({ code, extractions: [] });
});

test('refuses a package that exceeds the free space without extracting anything', async () => {
  const zip = declareSizes(zipSync(entries), [150e6]);

  expect(await getRefusal(zip, { storage: 'low' })).toEqual({
    code: 'packageNoSpace',
    extractions: [],
  });
});

test.each([
  ['a newer formatVersion', 2, 'packageTooNew'],
  ['a manifest without a formatVersion', undefined, 'packageForeign'],
])('refuses %s after extracting only manifest.json', async (_, formatVersion, code) => {
  const edited = editManifest(entries, (manifest) => Object.assign(manifest, { formatVersion }));

  expect(await getRefusal(zipSync(edited))).toEqual({ code, extractions: [['manifest.json']] });
});

test('refuses an entry that is larger than it declares as damaged', async () => {
  const { code } = await getRefusal(declareSizes(zipSync(entries), [1]));

  expect(code).toBe('packageDamaged');
});

test('accepts exactly 2,000 entries and 8 GB', () => {
  const paths = ['manifest.json', 'manifest.csv', 'report.pdf', ...Array(1_997).keys()];
  const archiveEntries = paths.map((path) => ({
    path: String(path),
    isDirectory: false,
    unpackedByteLength: 4_000_000,
  }));

  expect(createPackageListing(archiveEntries).entries.size).toBe(2_000);
});
