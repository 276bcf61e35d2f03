import type { PdfFont, TextLine, TextRun, TextStyle } from '../text/types';
import { formatFillColor, formatOperand, GLYPH_UNITS_PER_EM } from './syntax';

/** From the middle of a line down to its baseline, in ems: half the height of a capital. */
const BASELINE_OFFSET_EM = 0.357;

interface FontResource {
  /** Empty until `embedFonts`, when every glyph is known. */
  dictionary: object;
  reference: PDFKit.PDFKitReference;
}

/** Draws shaped lines on the document's current page and embeds the fonts that they use. */
export class TextPainter {
  private readonly document: PDFKit.PDFDocument;
  private readonly fontResources = new Map<PdfFont, FontResource>();

  constructor(document: PDFKit.PDFDocument) {
    this.document = document;
  }

  /** `x` and `y` are the top left corner of the line. */
  drawLine(line: TextLine, style: TextStyle, x: number, y: number): void {
    const baselineY = y + style.lineHeight / 2 + style.size * BASELINE_OFFSET_EM;
    let runX = x + line.indent;
    for (const run of line.runs) {
      this.drawRun(run, style, runX, baselineY);
      runX += run.width * style.size;
    }
  }

  embedFonts(): void {
    for (const [font, { dictionary, reference }] of this.fontResources) {
      Object.assign(dictionary, font.embed(this.document));
      reference.end(undefined);
    }
  }

  private drawRun(run: TextRun, { size, color }: TextStyle, x: number, y: number): void {
    const { document } = this;
    document.page.fonts[run.font.name] = this.getFontResource(run.font).reference;
    // pdfkit's y axis points down, so the matrix flips the glyphs upright.
    const matrix = [size, 0, 0, -size, x, y].map(formatOperand).join(' ');
    document.addContent(
      `${formatFillColor(color)} BT /${run.font.name} 1 Tf ${matrix} Tm ${run.operators} ET`,
    );
    if (run.outlinePath !== '') {
      const scale = size / GLYPH_UNITS_PER_EM;
      document.save().transform(scale, 0, 0, -scale, x, y).path(run.outlinePath).fill().restore();
    }
  }

  private getFontResource(font: PdfFont): FontResource {
    const existing = this.fontResources.get(font);
    if (existing) {
      return existing;
    }
    const dictionary = {};
    const resource = { dictionary, reference: this.document.ref(dictionary) };
    this.fontResources.set(font, resource);
    return resource;
  }
}
