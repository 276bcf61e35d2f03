export interface TextStyle {
  /** `mono` has ASCII glyphs only. The others fall back to the font of each script. */
  font: 'sans' | 'sansBold' | 'mono';
  size: number;
  lineHeight: number;
  color: string;
}

export interface PdfFont {
  /** The font's key in a page's resources. */
  name: string;
  hasGlyphs(text: string): boolean;
  /** `text` is in logical order and has one direction. */
  shapeText(text: string, isRightToLeft: boolean): TextRun;
  /** Writes the glyphs shaped so far to `document` and returns the font dictionary. */
  embed(document: PDFKit.PDFDocument): object;
}

/** Glyphs of one font, from left to right. */
export interface TextRun {
  font: PdfFont;
  /** In ems. */
  width: number;
  /** PDF operators that show the glyphs at font size 1. */
  operators: string;
  /** The glyphs that stand for no character, as SVG path data in glyph units with y up. */
  outlinePath: string;
}

/** Lengths are in points. */
export interface TextLine {
  /** In logical order. */
  text: string;
  /** From left to right. */
  runs: TextRun[];
  width: number;
  /** Aligns the lines of a right-to-left paragraph on their right. */
  indent: number;
}
