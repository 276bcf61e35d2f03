import { setStringAsync } from 'expo-clipboard';

import { clipboard } from '../../src/native/clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copies the text unchanged', async () => {
  await clipboard.copyText('Line 1\nLine 2');

  expect(setStringAsync).toHaveBeenCalledWith('Line 1\nLine 2');
});
