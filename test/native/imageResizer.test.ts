import { exists, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { ImageManipulator } from 'expo-image-manipulator';

import { imageResizer } from '../../src/native/imageResizer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  getFSInfo: async () => ({ freeSpace: 900_000_000 }),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const RESIZED_PATH = '/cache/ImageManipulator/1.jpg';

function stubManipulator(width = 4032, height = 3024) {
  const original = { width, height, release: jest.fn() };
  const resized = {
    saveAsync: jest.fn(async () => ({ uri: `file://${RESIZED_PATH}` })),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, original, resized };
}

const resizeImage = () =>
  imageResizer.resizeToJpeg('/a.heic', '/b.jpg', { maxSide: 1024, quality: 0.65 });

beforeEach(() => jest.resetAllMocks());

test.each([
  [4032, 3024, { width: 1024, height: 768 }],
  [3024, 4032, { width: 768, height: 1024 }],
  [640, 480, { width: 640, height: 480 }],
  [9000, 2, { width: 1024, height: 1 }],
])('fits %d x %d within 1024 px as %j', async (width, height, expectedSize) => {
  const { context } = stubManipulator(width, height);

  await resizeImage();

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('encodes a JPEG at the requested quality', async () => {
  const { resized } = stubManipulator();

  await resizeImage();

  expect(resized.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.65 });
});

test('moves the result to the output path', async () => {
  stubManipulator();

  await resizeImage();

  expect(moveFile).toHaveBeenCalledWith(RESIZED_PATH, '/b.jpg');
});

test('releases the bitmaps when encoding fails', async () => {
  const { context, original, resized } = stubManipulator();
  resized.saveAsync.mockRejectedValue(new Error('Cannot encode'));

  await expect(resizeImage()).rejects.toThrow('Cannot encode');
  expect([context, original, resized].map(({ release }) => release.mock.calls.length)).toEqual([
    1, 1, 1,
  ]);
});

test('leaves no copy in the cache when the move fails', async () => {
  stubManipulator();
  exists.mockImplementation(async (path) => path === RESIZED_PATH);
  moveFile.mockRejectedValue(new Error('ENOENT'));

  await expect(resizeImage()).rejects.toThrow('ENOENT');
  expect(unlink).toHaveBeenCalledWith(RESIZED_PATH);
});
