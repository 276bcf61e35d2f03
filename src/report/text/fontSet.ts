import type { FontLoader, FontName } from '../../platform/fonts';
import { COURIER_FONT } from '../pdf/courierFont';
import { TrueTypeFont } from '../pdf/TrueTypeFont';
import { splitClusters, splitParagraphs } from './characters';
import type { PdfFont, TextStyle } from './types';

/** In order of preference, each with the characters for which it is worth loading. */
const FALLBACK_FONTS: [FontName, RegExp][] = [
  ['arabic', /^[\u0600-\u06FF\u0750-\u077F\u0870-\u08FF\uFB50-\uFDFF\uFE70-\uFEFC]/],
  ['hebrew', /^[\u0590-\u05FF\uFB1D-\uFB4F]/],
  ['thai', /^[\u0E00-\u0E7F]/],
  ['korean', /^[\u1100-\u11FF\u3130-\u318F\uAC00-\uD7FF]/],
  ['emoji', /^[\u2190-\u2BFF\u{1F000}-\u{1FAFF}]/u],
  ['chinese', /^[\u2100-\u9FFF\uF900-\uFAFF\uFE30-\uFE6F\uFF00-\uFFEF\u{20000}-\u{3FFFF}]/u],
];

/** The emoji variation selector or a keycap, which turns a plain character into an emoji. */
const EMOJI_PRESENTATION_PATTERN = /\uFE0F|\u20E3/;

export interface FontSet {
  getPrimaryFont(style: TextStyle): PdfFont;
  /** The first font with a glyph for `cluster`, or undefined if none has one. */
  findFont(cluster: string, style: TextStyle): PdfFont | undefined;
}

function listCandidateFonts(cluster: string, primaryName: FontName): FontName[] {
  const fallbackNames = FALLBACK_FONTS.filter(([, pattern]) => pattern.test(cluster)).map(
    ([name]) => name,
  );
  return EMOJI_PRESENTATION_PATTERN.test(cluster)
    ? ['emoji', primaryName, ...fallbackNames]
    : [primaryName, ...fallbackNames];
}

/** Loads the two main fonts, and only those fallback fonts that `texts` need. */
export async function loadFontSet(fontLoader: FontLoader, texts: string[]): Promise<FontSet> {
  const fonts = new Map<FontName, PdfFont>();
  const loadFont = async (name: FontName) => {
    const font = fonts.get(name) ?? new TrueTypeFont(name, await fontLoader.loadFont(name));
    fonts.set(name, font);
    return font;
  };

  const [sans, sansBold] = await Promise.all([loadFont('sans'), loadFont('sansBold')]);
  for (const cluster of new Set(texts.flatMap(splitParagraphs).flatMap(splitClusters))) {
    for (const name of listCandidateFonts(cluster, 'sans')) {
      if ((await loadFont(name)).hasGlyphs(getBaseCharacter(cluster))) {
        break;
      }
    }
  }

  const primaryFonts = { sans, sansBold, mono: COURIER_FONT };
  return {
    getPrimaryFont: (style) => primaryFonts[style.font],
    findFont: (cluster, style) =>
      listCandidateFonts(cluster, style.font === 'sansBold' ? 'sansBold' : 'sans')
        .map((name) => fonts.get(name))
        .find((font) => font?.hasGlyphs(getBaseCharacter(cluster))),
  };
}

function getBaseCharacter(cluster: string): string {
  const [baseCharacter = ''] = cluster;
  return baseCharacter;
}
