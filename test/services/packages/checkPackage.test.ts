import { readdirSync } from 'node:fs';

import { checkPackage } from '../../../src/services/packages/checkPackage';
import { readGenTime } from '../../evidence/timestamp/opensslAuthority';
import { computeSha256 } from '../../support/computeSha256';
import { createTestServices } from '../../support/createTestServices';
import {
  alterLastByte,
  editManifest,
  exportSampleRental,
  omitEntry,
  prefixEntries,
  toBytes,
  updateChecksums,
  writeZip,
} from '../../support/packageFixtures';

const TOKEN_PATH = 'timestamps/pickup.tsr';

let entries;
let photoPath;

beforeAll(async () => {
  const sample = await exportSampleRental();
  entries = sample.entries;
  photoPath = sample.manifest.photos[0].file;
});

async function checkEntries(zipEntries) {
  const { context } = await createTestServices();
  return checkPackage(context, { zipPath: await writeZip(zipEntries) });
}

/** The reasons of each failure, joined, by path. */
async function getFailures(zipEntries) {
  const { failures } = await checkEntries(zipEntries);
  return Object.fromEntries(failures.map(({ path, reasons }) => [path, reasons.join(' ')]));
}

describe('an intact package', () => {
  test('passes with every file counted', async () => {
    expect(await checkEntries(entries)).toMatchObject({
      failures: [],
      fileCount: Object.keys(entries).length,
    });
  });

  test('is summarised with its present and its omitted photos', async () => {
    expect((await checkEntries(entries)).summary).toMatchObject({
      vehicleLabel: 'Compact hatchback',
      photoCount: 4,
      omittedPhotoCount: 2,
    });
  });

  test('lists the timestamp of each set, with its signer', async () => {
    const { photoSets } = await checkEntries(entries);

    expect(photoSets.map(({ label, timestamp }) => [label, timestamp])).toEqual([
      [
        'Pickup',
        {
          status: 'verified',
          genTime: readGenTime(entries[TOKEN_PATH]),
          signerName: 'Development Timestamp Authority, Scuffproof development',
        },
      ],
      ['Return', { status: 'skipped' }],
      ['Return addendum 1', { status: 'unfinished' }],
    ]);
  });

  test('leaves no extracted file behind', async () => {
    const { context, platform } = await createTestServices();

    await checkPackage(context, { zipPath: await writeZip(entries) });

    expect(readdirSync(`${platform.files.cacheDirectory}/temporary`)).toEqual([]);
  });
});

describe('a package that was zipped again', () => {
  test.each(['Škoda evidence/', 'Downloads/claim/', './'])(
    'gives the same result inside %s',
    async (prefix) => {
      expect(await checkEntries(prefixEntries(entries, prefix))).toEqual(
        await checkEntries(entries),
      );
    },
  );

  test('gives the same result with what macOS and Windows add', async () => {
    const metadata = toBytes('metadata');
    const zippedAgain = {
      ...prefixEntries(entries, 'Evidence/'),
      'Evidence/originals/': new Uint8Array(),
      'Evidence/.DS_Store': metadata,
      'Evidence/._report.pdf': metadata,
      'Evidence/originals/pickup/Thumbs.db': metadata,
      '__MACOSX/Evidence/._manifest.json': metadata,
    };

    expect(await checkEntries(zippedAgain)).toEqual(await checkEntries(entries));
  });

  test('names a file that was zipped beside it', async () => {
    const zippedAgain = { ...prefixEntries(entries, 'Evidence/'), 'letter.txt': toBytes('Hello') };

    expect(await getFailures(zippedAgain)).toEqual({
      'letter.txt': expect.stringContaining('not part of the package'),
    });
  });
});

describe('file checks', () => {
  test('name every file, and only that file, once it is altered', async () => {
    for (const path of Object.keys(entries)) {
      expect(Object.keys(await getFailures(alterLastByte(entries, path)))).toEqual([path]);
    }
  });

  test('name every file, and only that file, once it is missing', async () => {
    for (const path of Object.keys(entries)) {
      expect(await getFailures(omitEntry(entries, path))).toEqual({
        [path]: 'It is missing from the package.',
      });
    }
  });

  test('name all failing files at once', async () => {
    const damaged = omitEntry(alterLastByte(entries, photoPath), 'report.pdf');

    expect(Object.keys(await getFailures(damaged)).sort()).toEqual([photoPath, 'report.pdf']);
  });

  test('say what a failing photo shows', async () => {
    const { failures } = await checkEntries(alterLastByte(entries, photoPath));

    expect(failures[0].subject).toBe('Pickup · Front');
  });

  test('name an altered photo although SHA256SUMS was regenerated', async () => {
    expect(await getFailures(updateChecksums(alterLastByte(entries, photoPath)))).toEqual({
      [photoPath]: expect.stringContaining('has changed'),
    });
  });

  test('name an added photo although SHA256SUMS was regenerated', async () => {
    const added = updateChecksums({ ...entries, 'originals/pickup/extra.jpg': toBytes('photo') });

    expect(await getFailures(added)).toEqual({
      'originals/pickup/extra.jpg': expect.stringContaining('not part of the package'),
    });
  });

  test('never read a path that SHA256SUMS names outside the package', async () => {
    const outsidePath = '../manifest/manifest.json';
    const line = `${computeSha256(entries['manifest.json'])}  ${outsidePath}\n`;
    const checksums = toBytes(Buffer.from(entries.SHA256SUMS).toString() + line);

    expect(await getFailures({ ...entries, SHA256SUMS: checksums })).toEqual({
      [outsidePath]: 'It is missing from the package.',
    });
  });
});

describe('photo set checks', () => {
  test('fail a set without a timestamp whose capture time was edited', async () => {
    const edited = editManifest(entries, (manifest) => {
      manifest.photos[4].capturedAt = '2020-01-01T00:00:00.000Z';
    });

    expect(await getFailures(edited)).toEqual({
      'manifest.json': expect.stringContaining('for Return don’t match the fingerprint'),
    });
  });

  test('fail the token when a photo and every hash were replaced consistently', async () => {
    const altered = alterLastByte(entries, photoPath);
    const manifestText = Buffer.from(entries['timestamps/pickup.txt'])
      .toString()
      .replace(computeSha256(entries[photoPath]), computeSha256(altered[photoPath]));
    const edited = editManifest(
      { ...altered, 'timestamps/pickup.txt': toBytes(manifestText) },
      (manifest) => {
        manifest.photos[0].sha256 = computeSha256(altered[photoPath]);
        manifest.photoSets[0].manifestHash = computeSha256(manifestText);
      },
    );

    expect(await getFailures(edited)).toEqual({
      [TOKEN_PATH]: 'The timestamp is for a different fingerprint.',
    });
  });

  test('fail a token whose signature was altered', async () => {
    expect(await getFailures(updateChecksums(alterLastByte(entries, TOKEN_PATH)))).toEqual({
      [TOKEN_PATH]: 'The timestamp’s signature is not valid.',
    });
  });

  test('fail a genTime in manifest.json that is not the token’s', async () => {
    const edited = editManifest(entries, (manifest) => {
      manifest.photoSets[0].timestamp.genTime = '2020-01-01T00:00:00.000Z';
    });

    expect(await getFailures(edited)).toEqual({
      'manifest.json': expect.stringContaining(`says ${readGenTime(entries[TOKEN_PATH])}`),
    });
  });

  test('show no signer for a token that failed', async () => {
    const { photoSets } = await checkEntries(alterLastByte(entries, TOKEN_PATH));

    expect(photoSets[0].timestamp).toEqual({ status: 'invalid' });
  });
});
