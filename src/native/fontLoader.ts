import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { FontLoader, FontName } from '../platform/fonts';

/** Each file is named directly, because a font package's index would bundle all of its weights. */
const FONT_ASSET_IDS: Record<FontName, number> = {
  sans: require('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  sansBold: require('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
  arabic: require('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
  hebrew: require('@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf'),
  thai: require('@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf'),
  chinese: require('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  korean: require('@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf'),
  emoji: require('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
};

export const fontLoader: FontLoader = {
  async loadFont(name) {
    // In a release build this copies the font out of the app package and uses no network.
    const { localUri } = await Asset.fromModule(FONT_ASSET_IDS[name]).downloadAsync();
    if (localUri === null) {
      throw new Error(`The asset of font "${name}" has no localUri`);
    }
    return new File(localUri).bytes();
  },
};
