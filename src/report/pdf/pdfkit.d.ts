// Parts of pdfkit's API that @types/pdfkit lacks.
declare namespace PDFKit.Mixins {
  interface OpenedImage {
    width: number;
    height: number;
  }

  interface PDFImage {
    /** Throws if `bytes` are neither a JPEG nor a PNG. */
    openImage(bytes: Uint8Array): OpenedImage;
    /** Embeds `image` on its first use and then releases its bytes. */
    image(image: OpenedImage, x: number, y: number, options: ImageOption): this;
  }
}
