import { exportClaim } from '../../../src/services/exports/exportClaim';
import { updatePhotoNote } from '../../../src/services/photos/updatePhotoNote';
import { createExportFixture, GPS_EXIF } from '../../support/createExportFixture';
import { createJpegFile } from '../../support/createJpegFile';
import { exportPackage } from '../../support/exportPackage';
import { importPhoto, takePhoto } from '../../support/factories';
import { readPdf } from '../../support/readPdf';

/** The text of the report and of every text file in the package. */
function getAllText({ entries, readText }) {
  const textPaths = Object.keys(entries).filter((path) => /\.(json|csv|txt)$/.test(path));
  return [readPdf(entries['report.pdf']).text, ...textPaths.map(readText)].join('\n');
}

describe('location', () => {
  async function createLocatedImportFixture() {
    const fixture = await createExportFixture();
    const path = await createJpegFile({ exif: GPS_EXIF });
    await importPhoto(fixture.services, { rentalId: fixture.rentalId, stageKind: 'return', path });
    return fixture;
  }

  test('when included, is in the report and both manifests', async () => {
    const { context, rentalId } = await createExportFixture();

    const { entries, readText } = await exportPackage(context, rentalId);

    expect(readPdf(entries['report.pdf']).text).toContain('38.76891');
    expect(readText('manifest.json')).toContain('38.76891');
    expect(readText('manifest.csv')).toContain('38.76891,-9.12943');
  });

  test('when off, is in no file', async () => {
    const { context, rentalId } = await createLocatedImportFixture();

    const text = getAllText(await exportPackage(context, rentalId, { isLocationIncluded: false }));

    expect(text).toContain('Location not included');
    expect(text).not.toMatch(/38\.768|9\.129|51\.5\b|51\.500|-3\.25/);
  });

  test('when off, leaves out an imported original that holds GPS data', async () => {
    const { context, rentalId } = await createLocatedImportFixture();

    const { entries, manifest } = await exportPackage(context, rentalId, {
      isLocationIncluded: false,
    });

    expect(manifest.photos[2]).toMatchObject({ file: null, omittedReason: 'containsLocation' });
    expect(Object.keys(entries).filter((path) => path.startsWith('originals/return'))).toEqual([]);
  });

  test('when off, the report says why that original is not in the ZIP', async () => {
    const { context, rentalId } = await createLocatedImportFixture();

    const text = getAllText(await exportPackage(context, rentalId, { isLocationIncluded: false }));

    expect(text).toContain('Original not in the ZIP: it holds a location');
  });

  test('when off, ships that original if the renter chooses, but not its coordinates', async () => {
    const { context, rentalId } = await createLocatedImportFixture();

    const { manifest } = await exportPackage(context, rentalId, {
      isLocationIncluded: false,
      isEmbeddedLocationIncluded: true,
    });

    expect(manifest.photos[2]).toMatchObject({
      file: 'originals/return/01-exterior_front.jpg',
      lat: null,
      lon: null,
    });
  });
});

describe('paperwork', () => {
  const NOTE = 'Card ending 4242';

  async function createPaperworkFixture() {
    const fixture = await createExportFixture();
    const { services, context, rentalId } = fixture;
    const photo = await takePhoto(services, {
      rentalId,
      slotKey: 'paperwork_agreement',
      location: { lat: 51.50123, lon: -0.14189 },
      path: await createJpegFile({ width: 333, height: 444 }),
    });
    await updatePhotoNote(context, { rentalId, photoId: photo.id, note: NOTE });
    return fixture;
  }

  const hasPaperworkImage = (pdf) => Buffer.from(pdf).includes('/Width 333');

  test('is left out of the ZIP and the PDF by default', async () => {
    const { context, rentalId } = await createPaperworkFixture();

    const { entries, manifest } = await exportPackage(context, rentalId);

    expect(manifest.photos[2]).toMatchObject({ file: null, omittedReason: 'excluded' });
    expect(Object.keys(entries).join()).not.toContain('paperwork');
    expect(hasPaperworkImage(entries['report.pdf'])).toBe(false);
  });

  test('leaks neither its note nor its position while left out', async () => {
    const { context, rentalId } = await createPaperworkFixture();

    const text = getAllText(await exportPackage(context, rentalId));

    expect(text).not.toMatch(/Card ending|51\.501/);
  });

  test('is in the ZIP and the PDF when switched on', async () => {
    const { context, rentalId } = await createPaperworkFixture();

    const { entries, manifest } = await exportPackage(context, rentalId, {
      isPaperworkIncluded: true,
    });

    expect(manifest.photos[2]).toMatchObject({ omittedReason: null, note: NOTE });
    expect(hasPaperworkImage(entries['report.pdf'])).toBe(true);
  });

  test('is not in a claim PDF, which has no location either', async () => {
    const { context, rentalId, readExportedPdf } = await createPaperworkFixture();

    const { text } = await readExportedPdf(
      await exportClaim(context, { rentalId, zone: 'bonnet' }),
    );

    expect(text).not.toMatch(/Card ending|Rental agreement|38\.768/);
  });
});
