import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../platform/device';

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
