/** A chunk of at least this size, such as an image, is written as it is and not copied. */
const MIN_DIRECT_CHUNK_BYTES = 16_000;

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    joined.set(chunk, offset);
    offset += chunk.length;
  }
  return joined;
}

/** Collects what pdfkit emits, mostly a few bytes at a time, and writes it in few calls. */
export class PdfOutput {
  private readonly write: (chunk: Uint8Array) => Promise<void>;
  private readonly ended: Promise<void>;
  private readyChunks: Uint8Array[] = [];
  private smallChunks: Uint8Array[] = [];

  constructor(document: PDFKit.PDFDocument, write: (chunk: Uint8Array) => Promise<void>) {
    this.write = write;
    this.ended = new Promise((resolve) => document.on('end', () => resolve()));
    document.on('data', (chunk: Uint8Array) => this.collect(chunk));
  }

  async flush(): Promise<void> {
    this.joinSmallChunks();
    for (const chunk of this.readyChunks.splice(0)) {
      await this.write(chunk);
    }
  }

  /** Writes the rest. Call it after the document's `end`. */
  async close(): Promise<void> {
    await this.ended;
    await this.flush();
  }

  private collect(chunk: Uint8Array): void {
    if (chunk.length < MIN_DIRECT_CHUNK_BYTES) {
      this.smallChunks.push(chunk);
    } else {
      this.joinSmallChunks();
      this.readyChunks.push(chunk);
    }
  }

  private joinSmallChunks(): void {
    if (this.smallChunks.length > 0) {
      this.readyChunks.push(joinChunks(this.smallChunks.splice(0)));
    }
  }
}
