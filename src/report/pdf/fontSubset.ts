import type { Font } from 'fontkit';

import { formatCode, GLYPH_UNITS_PER_EM } from './syntax';

export interface EncodedGlyph {
  /** The character identifier (CID) in hexadecimal. The first glyph has 1. */
  code: string;
  glyphId: number;
  text: string;
  /** In ems. */
  width: number;
}

/** The CMap format's limit on the entries of one block. */
const MAX_CMAP_BLOCK_LENGTH = 100;
const SYMBOLIC_FONT_FLAG = 4;
/** Six capitals before the name mark a font as a subset. */
const SUBSET_TAG = 'SCUFFP';

function writeObject(
  document: PDFKit.PDFDocument,
  dictionary: object,
  stream?: Uint8Array | string,
) {
  const reference = document.ref(dictionary);
  reference.end(stream);
  return reference;
}

/** pdfkit writes a primitive string as a PDF name and a String object as a PDF string. */
function toPdfString(text: string): object {
  return Object(text);
}

function formatUtf16(text: string): string {
  return text
    .split('')
    .map((codeUnit) => formatCode(codeUnit.charCodeAt(0)))
    .join('');
}

/** The CMap that tells a reader which text each code stands for. */
function formatToUnicodeMap(glyphs: EncodedGlyph[]): string {
  const entries = glyphs.map(({ code, text }) => `<${code}> <${formatUtf16(text)}>`);
  const blocks: string[] = [];
  for (let start = 0; start < entries.length; start += MAX_CMAP_BLOCK_LENGTH) {
    const block = entries.slice(start, start + MAX_CMAP_BLOCK_LENGTH);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

function createSubset(font: Font, glyphs: EncodedGlyph[]) {
  const subset = font.createSubset();
  const glyphIdMap = new DataView(new ArrayBuffer(2 * (glyphs.length + 1)));
  glyphs.forEach(({ glyphId }, index) => {
    glyphIdMap.setUint16(2 * (index + 1), subset.includeGlyph(glyphId));
  });
  return { program: subset.encode(), glyphIdMap: new Uint8Array(glyphIdMap.buffer) };
}

/** Writes `glyphs` as a composite font (ISO 32000-1, 9.7) and returns its dictionary. */
export function embedFontSubset(
  document: PDFKit.PDFDocument,
  font: Font,
  glyphs: EncodedGlyph[],
): object {
  const { program, glyphIdMap } = createSubset(font, glyphs);
  const name = `${SUBSET_TAG}+${font.postscriptName}`;
  const toGlyphUnits = (fontUnits: number) => (fontUnits * GLYPH_UNITS_PER_EM) / font.unitsPerEm;
  const { minX, minY, maxX, maxY } = font.bbox;

  const descriptor = writeObject(document, {
    Type: 'FontDescriptor',
    FontName: name,
    Flags: SYMBOLIC_FONT_FLAG,
    FontBBox: [minX, minY, maxX, maxY].map(toGlyphUnits),
    ItalicAngle: 0,
    Ascent: toGlyphUnits(font.ascent),
    Descent: toGlyphUnits(font.descent),
    CapHeight: toGlyphUnits(font.capHeight),
    StemV: 0,
    FontFile2: writeObject(document, { Length1: program.length }, program),
  });
  const descendantFont = writeObject(document, {
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: name,
    CIDSystemInfo: {
      Registry: toPdfString('Adobe'),
      Ordering: toPdfString('Identity'),
      Supplement: 0,
    },
    FontDescriptor: descriptor,
    W: [1, glyphs.map(({ width }) => width * GLYPH_UNITS_PER_EM)],
    CIDToGIDMap: writeObject(document, {}, glyphIdMap),
  });
  return {
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: name,
    Encoding: 'Identity-H',
    DescendantFonts: [descendantFont],
    ToUnicode: writeObject(document, {}, formatToUnicodeMap(glyphs)),
  };
}
