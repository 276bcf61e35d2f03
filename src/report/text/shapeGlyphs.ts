import type { Font, Glyph } from 'fontkit';

/** Lengths are in font units. */
export interface ShapedGlyph {
  glyph: Glyph;
  /** What a reader copies for the glyph. Empty for a part of a letter, such as an Arabic dot. */
  text: string;
  xAdvance: number;
  xOffset: number;
  yOffset: number;
}

const SARA_AM = '\u0E33';
const NIKHAHIT = '\u0E4D';
const SARA_AA = '\u0E32';

/** Shaping splits the Thai vowel sara am into two other characters. A copy must hold the vowel. */
function restoreSaraAm(glyphs: ShapedGlyph[]): ShapedGlyph[] {
  return glyphs.map((shaped, index) => {
    // A tone mark can lie between the two parts.
    const isFirstPart =
      shaped.text === NIKHAHIT &&
      glyphs.slice(index + 1, index + 3).some(({ text }) => text === SARA_AA);
    const isSecondPart =
      shaped.text === SARA_AA &&
      glyphs.slice(Math.max(0, index - 2), index).some(({ text }) => text === NIKHAHIT);
    if (isFirstPart) {
      return { ...shaped, text: '' };
    }
    return isSecondPart ? { ...shaped, text: SARA_AM } : shaped;
  });
}

/** Applies the font's OpenType rules to `text` and returns its glyphs from left to right. */
export function shapeGlyphs(font: Font, text: string, isRightToLeft: boolean): ShapedGlyph[] {
  const { glyphs, positions } = font.layout(text, [], null, null, isRightToLeft ? 'rtl' : 'ltr');
  const shapedGlyphs = glyphs
    .map((glyph, index) => ({
      glyph,
      text: String.fromCodePoint(...glyph.codePoints),
      xAdvance: positions[index]?.xAdvance ?? 0,
      xOffset: positions[index]?.xOffset ?? 0,
      yOffset: positions[index]?.yOffset ?? 0,
    }))
    // fontkit turns an invisible character, such as a joiner, into a space of no width.
    .filter((shaped) => shaped.text !== ' ' || shaped.xAdvance !== 0);
  return text.includes(SARA_AM) ? restoreSaraAm(shapedGlyphs) : shapedGlyphs;
}
