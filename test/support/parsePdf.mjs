// Reads a PDF from stdin with pdf.js and prints its content as JSON. See readPdf.ts.
import { buffer } from 'node:stream/consumers';

import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function parsePage(page) {
  const { items } = await page.getTextContent({ disableNormalization: true });
  const text = items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join('');
  return {
    text: text.replace(/\s+/g, ' ').trim(),
    textBoxes: items
      .filter((item) => item.str.trim() !== '')
      .map(({ str, transform, width, height }) => {
        const [, , , , x, y] = transform;
        return { text: str, x, y, width, height };
      }),
  };
}

const pdf = await getDocument({
  data: new Uint8Array(await buffer(process.stdin)),
  stopAtErrors: true,
  verbosity: VerbosityLevel.ERRORS,
}).promise;

const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  pages.push(await parsePage(await pdf.getPage(pageNumber)));
}

process.stdout.write(
  JSON.stringify({
    pages,
    pageTexts: pages.map((page) => page.text),
    text: pages.map((page) => page.text).join(' '),
    bookmarks: ((await pdf.getOutline()) ?? []).map(({ title }) => title),
  }),
);
