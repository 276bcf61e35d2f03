/** Collects what pdfkit emits and hands it to `write` in a few large chunks. */
export class PdfOutput {
  private readonly write: (chunk: Uint8Array) => Promise<void>;
  private readonly ended: Promise<void>;
  private chunks: Uint8Array[] = [];

  constructor(document: PDFKit.PDFDocument, write: (chunk: Uint8Array) => Promise<void>) {
    this.write = write;
    this.ended = new Promise((resolve) => document.on('end', () => resolve()));
    document.on('data', (chunk: Uint8Array) => this.chunks.push(chunk));
  }

  async flush(): Promise<void> {
    const { chunks } = this;
    this.chunks = [];
    if (chunks.length > 0) {
      await this.write(joinChunks(chunks));
    }
  }

  /** Writes the rest. Call it after the document's `end`. */
  async close(): Promise<void> {
    await this.ended;
    await this.flush();
  }
}

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    joined.set(chunk, offset);
    offset += chunk.length;
  }
  return joined;
}
