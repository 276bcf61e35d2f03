import type { PdfFont } from '../text/types';

const GLYPH_WIDTH_EM = 0.6;
const ASCII_PATTERN = /^[ -~]*$/;
const STRING_DELIMITER_PATTERN = /[\\()]/g;

/** For hashes and commands. Every PDF reader has it, and its regular weight is too faint. */
export const COURIER_FONT: PdfFont = {
  name: 'mono',
  hasGlyphs: (text) => ASCII_PATTERN.test(text),
  shapeText: (text) => ({
    font: COURIER_FONT,
    width: text.length * GLYPH_WIDTH_EM,
    operators: `(${text.replace(STRING_DELIMITER_PATTERN, '\\$&')}) Tj`,
    outlinePath: '',
  }),
  embed: () => ({
    Type: 'Font',
    Subtype: 'Type1',
    BaseFont: 'Courier-Bold',
    Encoding: 'WinAnsiEncoding',
  }),
};
