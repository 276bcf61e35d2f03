import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { fontLoader } from '../../src/native/fontLoader';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

test('reads the bytes of the asset’s local copy', async () => {
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: 'file:///a.ttf' }) });
  File.mockImplementation(() => ({ bytes: async () => Uint8Array.of(0, 1, 0, 0) }));

  expect(await fontLoader.loadFont('thai')).toEqual(Uint8Array.of(0, 1, 0, 0));
  expect(File).toHaveBeenCalledWith('file:///a.ttf');
});

test('rejects with the font’s name when it has no local copy', async () => {
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: null }) });

  await expect(fontLoader.loadFont('thai')).rejects.toThrow('"thai"');
});
