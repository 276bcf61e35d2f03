import Share from 'react-native-share';

import { shareSheet } from '../../src/native/shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const PDF = { path: '/cache/Golf #2.pdf', mimeType: 'application/pdf' };
const ZIP = { path: '/cache/Golf #2.zip', mimeType: 'application/zip' };

async function getShareOptions(files, message?) {
  await shareSheet.share({ title: 'Report', files, message });
  return Share.open.mock.lastCall[0];
}

test('shares one file as an encoded URI with its type', async () => {
  expect(await getShareOptions([PDF])).toMatchObject({
    url: 'file:///cache/Golf%20%232.pdf',
    type: 'application/pdf',
  });
});

test('shares several files under a wildcard type', async () => {
  expect(await getShareOptions([PDF, ZIP])).toMatchObject({
    urls: ['file:///cache/Golf%20%232.pdf', 'file:///cache/Golf%20%232.zip'],
    type: '*/*',
  });
});

test('shares a message without files as plain text', async () => {
  const options = await getShareOptions([], 'Hello');

  expect([options.message, options.url, options.urls]).toEqual(['Hello', undefined, undefined]);
});

test('does not treat a cancel as a failure', async () => {
  expect((await getShareOptions([PDF])).failOnCancel).toBe(false);
});
