import sharp from 'sharp';

import { nodeFontLoader } from '../../dev/node/nodeFontLoader';
import type { RentalRecord } from '../../src/domain/types';
import type { ZoneKey } from '../../src/domain/zones';
import type { FontName } from '../../src/platform/fonts';
import type { ReportInput, ReportIo } from '../../src/report/types';
import { writeClaimReport } from '../../src/report/writeClaimReport';
import { writeReport } from '../../src/report/writeReport';
import { type PdfContent, readPdf, type TextBox } from '../support/readPdf';

type Options = Partial<ReportInput> & { zone?: ZoneKey; io?: Partial<ReportIo> };

const PAGE = { width: 595.28, height: 841.89, margin: 42.5 };
/** Marks and rounding let neighbouring text boxes touch. */
const TOLERANCE = 1;

export function createJpeg() {
  return sharp({ create: { width: 40, height: 30, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
}

/** Writes the report, or the claim report if `zone` is given, and records what it asked for. */
export async function writeTestReport(
  record: RentalRecord,
  { zone, io, ...options }: Options = {},
) {
  const chunks: Uint8Array[] = [];
  const loadedFonts: FontName[] = [];
  const loadedPhotoIds: string[] = [];
  const input: ReportInput = {
    record,
    generatedAt: '2027-01-10T16:20:00.000Z',
    utcOffsetMinutes: 60,
    isPreview: false,
    isLocationIncluded: true,
    isPaperworkIncluded: false,
    unreadablePhotoIds: [],
    mapJpeg: null,
    ...options,
  };
  const reportIo: ReportIo = {
    fontLoader: {
      loadFont: (name) => {
        loadedFonts.push(name);
        return nodeFontLoader.loadFont(name);
      },
    },
    loadPhotoJpeg: (photo) => {
      loadedPhotoIds.push(photo.id);
      return createJpeg();
    },
    write: async (chunk) => {
      chunks.push(chunk);
    },
    ...io,
  };
  await (zone ? writeClaimReport({ ...input, zone }, reportIo) : writeReport(input, reportIo));
  return { bytes: Buffer.concat(chunks), loadedFonts, loadedPhotoIds };
}

export async function renderReport(record: RentalRecord, options?: Options) {
  const written = await writeTestReport(record, options);
  return { ...written, ...readPdf(written.bytes) };
}

export function countOccurrences(text: string, part: string) {
  return text.split(part).length - 1;
}

export function countImages(bytes: Buffer) {
  return countOccurrences(bytes.toString('latin1'), '/Subtype /Image');
}

function overlaps(first: TextBox, second: TextBox) {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return width > TOLERANCE && height > TOLERANCE;
}

function isOutsideMargins({ x, y, width, height }: TextBox) {
  const margin = PAGE.margin - TOLERANCE;
  return (
    x < margin || y < margin || x + width > PAGE.width - margin || y + height > PAGE.height - margin
  );
}

/** Text that covers other text or leaves the margins. The diagram's rotated labels are ignored. */
export function findMisplacedText({ pages }: PdfContent) {
  return pages.flatMap(({ textBoxes }) => {
    const boxes = textBoxes.filter(({ text }) => !/^(LEFT|RIGHT|FRONT|REAR)$/.test(text));
    return boxes.filter(
      (box, index) =>
        isOutsideMargins(box) || boxes.slice(0, index).some((other) => overlaps(box, other)),
    );
  });
}
