import { create as openFont, type Font, type Glyph } from 'fontkit';

import { isSimpleText } from '../text/characters';
import { type ShapedGlyph, shapeGlyphs } from '../text/shapeGlyphs';
import type { PdfFont, TextRun } from '../text/types';
import { embedFontSubset, type EncodedGlyph } from './fontSubset';
import { formatCode, formatOperand, GLYPH_UNITS_PER_EM } from './syntax';

/**
 * Encodes text for the PDF in place of pdfkit's `text`, which has two faults here. It shapes every
 * word, which is slow without a JIT. And it maps each glyph to one character, so Arabic letters
 * that share a glyph are copied wrongly. Here every pair of glyph and text has its own code.
 */
export class TrueTypeFont implements PdfFont {
  readonly name: string;
  private readonly font: Font;
  private readonly glyphsByKey = new Map<string, EncodedGlyph>();
  private readonly glyphsByCharacter = new Map<string, EncodedGlyph>();
  private readonly leftToRightRuns = new Map<string, TextRun>();
  private readonly rightToLeftRuns = new Map<string, TextRun>();

  constructor(name: string, bytes: Uint8Array) {
    const font = openFont(bytes);
    if (font.type !== 'TTF') {
      throw new Error(`Font ${name} has type ${font.type}; expected TTF`);
    }
    this.name = name;
    this.font = font;
  }

  hasGlyphs(text: string): boolean {
    for (const character of text) {
      const isEncoded = this.glyphsByCharacter.has(character);
      if (!isEncoded && !this.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) {
        return false;
      }
    }
    return true;
  }

  shapeText(text: string, isRightToLeft: boolean): TextRun {
    const runs = isRightToLeft ? this.rightToLeftRuns : this.leftToRightRuns;
    const run = runs.get(text) ?? this.createRun(text, isRightToLeft);
    runs.set(text, run);
    return run;
  }

  embed(document: PDFKit.PDFDocument): object {
    return embedFontSubset(document, this.font, [...this.glyphsByKey.values()]);
  }

  private createRun(text: string, isRightToLeft: boolean): TextRun {
    return !isRightToLeft && isSimpleText(text)
      ? this.encodeSimpleText(text)
      : this.encodeShapedGlyphs(shapeGlyphs(this.font, text, isRightToLeft));
  }

  private encodeGlyph(glyph: Glyph, text: string): EncodedGlyph {
    const key = `${glyph.id}|${text}`;
    const encoded = this.glyphsByKey.get(key) ?? {
      // Code 0 is reserved for the missing glyph.
      code: formatCode(this.glyphsByKey.size + 1),
      glyphId: glyph.id,
      text,
      width: glyph.advanceWidth / this.font.unitsPerEm,
    };
    this.glyphsByKey.set(key, encoded);
    return encoded;
  }

  private encodeCharacter(character: string): EncodedGlyph {
    const glyph = this.font.glyphForCodePoint(character.codePointAt(0) ?? 0);
    const encoded = this.encodeGlyph(glyph, character);
    this.glyphsByCharacter.set(character, encoded);
    return encoded;
  }

  private encodeSimpleText(text: string): TextRun {
    const codes: string[] = [];
    let width = 0;
    for (const character of text) {
      const encoded = this.glyphsByCharacter.get(character) ?? this.encodeCharacter(character);
      codes.push(encoded.code);
      width += encoded.width;
    }
    return { font: this, width, operators: `<${codes.join('')}> Tj`, outlinePath: '' };
  }

  private encodeShapedGlyphs(glyphs: ShapedGlyph[]): TextRun {
    const scale = 1 / this.font.unitsPerEm;
    const operators: string[] = [];
    const outlines: string[] = [];
    let width = 0;
    // Where the PDF reader's text position is after the glyphs shown so far.
    let readerX = 0;
    for (const { glyph, text, xAdvance, xOffset, yOffset } of glyphs) {
      const x = width + xOffset * scale;
      const y = yOffset * scale;
      if (text === '') {
        // As text, it would put a stray character in every copy.
        outlines.push(glyph.path.scale(scale).translate(x, y).scale(GLYPH_UNITS_PER_EM).toSVG());
      } else {
        const encoded = this.encodeGlyph(glyph, text);
        const adjustment = formatOperand((readerX - x) * GLYPH_UNITS_PER_EM);
        operators.push(`${formatOperand(y)} Ts [${adjustment} <${encoded.code}>] TJ`);
        readerX = x + encoded.width;
      }
      width += xAdvance * scale;
    }
    operators.push('0 Ts');
    return { font: this, width, operators: operators.join(' '), outlinePath: outlines.join('') };
  }
}
