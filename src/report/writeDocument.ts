import PDFDocument from 'pdfkit';

import { MAP_IMAGE_KEY, type ReportContext } from './context';
import { paginate } from './layout/paginate';
import { getPageDestination } from './layout/textBoxes';
import type { Block, Canvas, Page } from './layout/types';
import { drawFooter, drawWatermark } from './parts/pageFrame';
import { PdfOutput } from './pdf/PdfOutput';
import { TextPainter } from './pdf/TextPainter';
import { createReportModel, listFreeTexts, type ReportModel } from './reportModel';
import { REPORT_LOCALE } from './reportText';
import { loadFontSet } from './text/fontSet';
import { PAGE } from './theme';
import type { ReportInput, ReportIo } from './types';

type ImageCache = Map<string, PDFKit.Mixins.OpenedImage | null>;

function createDocument({ record, generatedAt }: ReportModel, title: string): PDFKit.PDFDocument {
  return new PDFDocument({
    size: [PAGE.width, PAGE.height],
    autoFirstPage: false,
    // No default font: pdfkit's browser build does not include Helvetica.
    font: '',
    pdfVersion: '1.7',
    lang: REPORT_LOCALE,
    displayTitle: true,
    info: {
      Title: `${title}: ${record.rental.vehicleLabel}`,
      Creator: 'Scuffproof',
      CreationDate: new Date(generatedAt),
    },
  });
}

function indexAnchors(pages: Page[]): Map<string, number> {
  return new Map(
    pages.flatMap((page, index) =>
      page
        .flatMap(({ block }) => block.anchors ?? [])
        .map((anchor) => [anchor, index + 1] as const),
    ),
  );
}

async function loadJpeg(model: ReportModel, io: ReportIo, imageKey: string) {
  if (imageKey === MAP_IMAGE_KEY) {
    return model.mapJpeg;
  }
  const photo = model.record.photos.find(({ id }) => id === imageKey);
  return photo ? io.loadPhotoJpeg(photo) : null;
}

function openJpeg(document: PDFKit.PDFDocument, bytes: Uint8Array | null) {
  try {
    return bytes && document.openImage(bytes);
  } catch {
    // A corrupt rendition gets the same placeholder as an undecodable original.
    return null;
  }
}

function listNewImageKeys(page: Page, images: ImageCache): string[] {
  const imageKeys = new Set(page.flatMap(({ block }) => block.imageKeys ?? []));
  return [...imageKeys].filter((imageKey) => !images.has(imageKey));
}

function drawBlocks(canvas: Canvas, page: Page): void {
  for (const { block, y, height } of page) {
    if (block.bookmark) {
      canvas.document.outline.addItem(block.bookmark);
    }
    block.draw(canvas, PAGE.margin, PAGE.margin + y, height);
  }
}

/**
 * Lays out every page first, which needs no image, so that page numbers are known. Then draws and
 * writes one page at a time, so that memory holds the images of only that page.
 */
export async function writeDocument(
  input: ReportInput,
  io: ReportIo,
  title: string,
  createBlocks: (context: ReportContext) => Block[],
): Promise<void> {
  const model = createReportModel(input);
  const context = { model, fonts: await loadFontSet(io.fontLoader, listFreeTexts(model.record)) };
  const pages = paginate(createBlocks(context));
  const pageNumbers = indexAnchors(pages);

  const document = createDocument(model, title);
  const output = new PdfOutput(document, (chunk) => io.write(chunk));
  const images: ImageCache = new Map();
  const canvas: Canvas = {
    document,
    textPainter: new TextPainter(document),
    getImage: (imageKey) => images.get(imageKey) ?? null,
    findPageNumber: (anchor) => pageNumbers.get(anchor),
  };

  for (const [index, page] of pages.entries()) {
    if (io.signal?.aborted) {
      throw new Error(`Report aborted before page ${index + 1} of ${pages.length}`);
    }
    for (const imageKey of listNewImageKeys(page, images)) {
      images.set(imageKey, openJpeg(document, await loadJpeg(model, io, imageKey)));
    }
    document.addPage().addNamedDestination(getPageDestination(index + 1), 'Fit');
    drawBlocks(canvas, page);
    drawFooter(context, canvas, index + 1, pages.length);
    if (model.isPreview) {
      drawWatermark(context, canvas);
    }
    await output.flush();
  }

  canvas.textPainter.embedFonts();
  document.end();
  await output.close();
}
