import fc from 'fast-check';

import { inspectPhotoFile } from '../../../src/evidence/photoFile/inspectPhotoFile';
import {
  createImage,
  createLargeJpeg,
  createMemoryFiles,
  FORMATS,
  GPS_TAGS,
  insertBytes,
  inspectBytes,
} from './imageBytes';

const EXIF = {
  IFD2: { DateTimeOriginal: '2020:05:04 18:39:11', OffsetTimeOriginal: '+05:30' },
  IFD3: GPS_TAGS,
};

function getOutcome(bytes) {
  return inspectBytes(bytes).then(
    () => 'accepted',
    (error) => error.code ?? error.message,
  );
}

describe.each(FORMATS)('a %s file', (_name, mimeType, encode) => {
  test('gives its type and pixel size', async () => {
    const { fields } = await inspectBytes(await encode(createImage(90, 70)));

    expect(fields).toMatchObject({ mimeType, width: 90, height: 70, orientation: 1 });
  });

  test('gives its EXIF time and position', async () => {
    const { exif } = await inspectBytes(await encode(createImage().withExif(EXIF)));

    expect(exif).toMatchObject({
      dateTimeOriginal: '2020:05:04 18:39:11',
      offsetTimeOriginal: '+05:30',
      position: { lat: 51.5, lon: -0.25 },
    });
  });

  test('is refused as truncated wherever it is cut after its signature', async () => {
    const bytes = await encode(createImage().withExif(EXIF));
    const outcomes = new Set();

    for (let byteLength = 32; byteLength < bytes.length - 1; byteLength += 7) {
      outcomes.add(await getOutcome(bytes.subarray(0, byteLength)));
    }

    expect([...outcomes]).toEqual(['photoFileTruncated']);
  });

  test('is accepted with a trailer', async () => {
    const bytes = Buffer.concat([await encode(createImage()), Buffer.from('vendor trailer data')]);

    expect(await getOutcome(bytes)).toBe('accepted');
  });

  test('is accepted or clearly refused when bytes are corrupted', async () => {
    const bytes = await encode(createImage().withExif(EXIF));
    const editsArbitrary = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)));

    await fc.assert(
      fc.asyncProperty(editsArbitrary, async (edits) => {
        const corruptedBytes = Buffer.from(bytes);
        edits.forEach(([offset, value]) => corruptedBytes.writeUInt8(value, offset));

        expect(await getOutcome(corruptedBytes)).toMatch(
          /^(accepted|photoFileTruncated|photoFileUnsupported)$/,
        );
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

describe('a JPEG', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'keeps its stored size with orientation %d',
    async (value) => {
      const bytes = await createImage(90, 70)
        .withMetadata({ orientation: value })
        .jpeg()
        .toBuffer();

      const { fields } = await inspectBytes(bytes);

      expect(fields).toMatchObject({ width: 90, height: 70, orientation: value });
    },
  );

  test('may have stray bytes between its segments', async () => {
    const bytes = await createImage().jpeg().toBuffer();

    const outcome = await getOutcome(
      insertBytes(bytes, 4 + bytes.readUInt16BE(4), Buffer.alloc(3)),
    );

    expect(outcome).toBe('accepted');
  });

  test('may have its frame header beyond the first read window', async () => {
    const comment = Buffer.concat([Buffer.from([0xff, 0xfe, 0xff, 0xff]), Buffer.alloc(0xfffd)]);
    const comments = Buffer.concat(Array(5).fill(comment));

    const bytes = insertBytes(await createImage(90, 70).jpeg().toBuffer(), 2, comments);

    expect((await inspectBytes(bytes)).fields).toMatchObject({ width: 90, height: 70 });
  });

  test('is refused if a download stopped and left zeros', async () => {
    const bytes = await createLargeJpeg();

    expect(await getOutcome(bytes.fill(0, 500_000))).toBe('photoFileTruncated');
  });

  test('may lack its end marker before a Samsung panorama trailer', async () => {
    const bytes = (await createImage().jpeg().toBuffer()).subarray(0, -2);

    expect(await getOutcome(Buffer.concat([bytes, Buffer.from('SEFH....SEFT')]))).toBe('accepted');
  });
});

describe('reads', () => {
  async function getReadLengths(source) {
    const files = createMemoryFiles(await createLargeJpeg());
    await inspectPhotoFile(files, '/photo', source);
    return files.readBytes.mock.calls.map(([, range]) => range.length);
  }

  test('of a camera photo cover only its header and its last marker', async () => {
    expect(await getReadLengths('camera')).toEqual([128 * 1024, 2]);
  });

  test('of an import never exceed one window', async () => {
    expect(Math.max(...(await getReadLengths('imported')))).toBe(128 * 1024);
  });
});

describe('refusals', () => {
  test.each(['gif', 'tiff', 'avif'])('a %s file is unsupported', async (format) => {
    const bytes = await createImage().toFormat(format).toBuffer();

    expect(await getOutcome(bytes)).toBe('photoFileUnsupported');
  });

  test('a file of one byte is unsupported', async () => {
    expect(await getOutcome(Buffer.from('a'))).toBe('photoFileUnsupported');
  });

  test('a file over 100 MB is refused unread', async () => {
    const files = createMemoryFiles(Buffer.alloc(0), 100_000_001);

    await expect(inspectPhotoFile(files, '/photo', 'imported')).rejects.toMatchObject({
      code: 'photoFileTooLarge',
    });

    expect(files.readBytes).not.toHaveBeenCalled();
  });
});
