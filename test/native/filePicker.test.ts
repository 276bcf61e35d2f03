import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { filePicker } from '../../src/native/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

describe('pickPhoto', () => {
  test('returns the path of the copy', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///tmp/IMG%201.jpg' }] });

    expect(await filePicker.pickPhoto()).toBe('/tmp/IMG 1.jpg');
  });

  test('requests the unmodified file', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    await filePicker.pickPhoto();

    expect(launchImageLibrary).toHaveBeenLastCalledWith({
      mediaType: 'photo',
      selectionLimit: 1,
      quality: 1,
      assetRepresentationMode: 'current',
      includeExtra: false,
    });
  });

  test('returns null when cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await filePicker.pickPhoto()).toBeNull();
  });

  test('rejects when the library resolves with an error code', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported' });

    await expect(filePicker.pickPhoto()).rejects.toThrow('Unsupported');
  });
});

describe('pickZip', () => {
  test('returns the path of a copy in the cache', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///c/a.zip' }] });

    expect(await filePicker.pickZip()).toBe('/c/a.zip');
    expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(true);
  });

  test('returns null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickZip()).toBeNull();
  });
});
