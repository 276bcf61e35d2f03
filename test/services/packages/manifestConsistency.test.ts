import { checkPackage } from '../../../src/services/packages/checkPackage';
import { createTestServices } from '../../support/createTestServices';
import { editManifest, exportSampleRental, writeZip } from '../../support/packageFixtures';

let entries;

beforeAll(async () => {
  ({ entries } = await exportSampleRental());
});

// prettier-ignore
test.each([
  ['a rental id that is a path', ({ rental }) => { rental.id = '../other'; }, '“rental.id”'],
  ['a photo path outside the package', ({ photos }) => { photos[0].file = '../a.jpg'; }, '“photos[0].file”'],
  ['a set name that is a path', ({ photoSets }) => { photoSets[0].name = '../a'; }, '“photoSets[0].name”'],
  ['a repeated set', ({ photoSets }) => { photoSets.push(photoSets[0]); }, 'a set twice'],
  ['a repeated damage number', ({ damageMarks }) => { damageMarks[1].number = 1; }, 'a damage number twice'],
  ['a repeated file', ({ photos }) => { photos[1].file = photos[0].file; }, 'a file twice'],
  ['too many photos', ({ photos }) => { photos.push(...Array(500).fill(photos[2])); }, 'more than 500'],
  ['no main set', ({ photoSets }) => { photoSets.splice(1, 1); }, 'return stage has no set'],
  ['a finished stage without a time', ({ stages }) => { stages.pickup.finishedAt = null; }, 'contradict its status'],
  ['a handover at pickup', ({ stages }) => { stages.pickup.handoverMethod = 'staff'; }, 'has a handover'],
  ['a misnamed set', ({ photoSets }) => { photoSets[2].addendumNumber = 2; }, 'name that contradicts'],
  ['a finished set without a hash', ({ photoSets }) => { photoSets[1].manifestHash = null; }, 'must have a fingerprint'],
  ['a genTime without a token', ({ photoSets }) => { photoSets[0].timestamp.status = 'skipped'; }, 'timestamp time'],
  ['a mark in an unlisted set', ({ damageMarks }) => { damageMarks[0].photoSet = 'pickup-addendum-9'; }, 'Damage 1 belongs'],
  ['a photo in an unlisted set', ({ photos }) => { photos[0].photoSet = 'pickup-addendum-9'; }, 'Photo 1 belongs'],
  ['a photo of an unlisted mark', ({ photos }) => { photos[1].damageMarkNumber = 9; }, 'Photo 2 contradicts'],
  ['a deletion without a time', ({ photos }) => { photos[3].deletedAt = null; }, 'deletion time'],
  ['a latitude without a longitude', ({ photos }) => { photos[0].lon = null; }, 'half of a location'],
])('fails manifest.json with the cause if it has %s', async (_, edit, expectedReason) => {
  const { context } = await createTestServices();
  const zipPath = await writeZip(editManifest(entries, edit));

  const { failures } = await checkPackage(context, { zipPath });

  expect(failures.map(({ path }) => path)).toEqual(['manifest.json']);
  expect(failures[0].reasons.join(' ')).toContain(expectedReason);
});
