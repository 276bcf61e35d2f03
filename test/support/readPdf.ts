import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** In points. `x` and `y` are the start of the baseline, from the page's bottom left corner. */
export interface TextBox {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** In every text, each run of whitespace is one space. */
export interface PdfContent {
  pages: { text: string; textBoxes: TextBox[] }[];
  pageTexts: string[];
  text: string;
  /** The titles of the top-level bookmarks. */
  bookmarks: string[];
}

const MAX_OUTPUT_BYTES = 64_000_000;

/** Parses `bytes` with pdf.js. It runs in a child process, as Jest cannot load its ES modules. */
export function readPdf(bytes: Uint8Array): PdfContent {
  const output = execFileSync(process.execPath, [path.join(__dirname, 'parsePdf.mjs')], {
    input: bytes,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return JSON.parse(output);
}
