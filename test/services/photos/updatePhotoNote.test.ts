import { updatePhotoNote } from '../../../src/services/photos/updatePhotoNote';
import { createRentalFixture } from '../../support/createRentalFixture';

async function createPhotoWithNote(initialNote) {
  const { context, rentalId, completeStage, getRecord } = await createRentalFixture();
  const { photos } = await completeStage();
  const setNote = (note) => updatePhotoNote(context, { rentalId, photoId: photos[0].id, note });
  await setNote(initialNote);
  return { setNote, getNote: async () => (await getRecord()).photos[0].note };
}

test('a finished photo takes a note of 2,000 characters', async () => {
  const { getNote } = await createPhotoWithNote('é'.repeat(2000));

  expect(await getNote()).toBe('é'.repeat(2000));
});

test('a longer note is refused and the old one remains', async () => {
  const { setNote, getNote } = await createPhotoWithNote('Scratch');

  await expect(setNote('a'.repeat(2001))).rejects.toMatchObject({ code: 'noteTooLong' });

  expect(await getNote()).toBe('Scratch');
});

test('blank text removes the note', async () => {
  const { setNote, getNote } = await createPhotoWithNote('Scratch');

  await setNote(' \n');

  expect(await getNote()).toBeNull();
});

test('text after a NUL character is not lost', async () => {
  const { getNote } = await createPhotoWithNote('Deep\0 scratch');

  expect(await getNote()).toBe('Deep scratch');
});
