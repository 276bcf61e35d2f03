/** Runs `draw` on a white canvas of the given size and encodes the result. */
export function encodeDrawing(
  size: { width: number; height: number },
  options: ImageEncodeOptions,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) {
    throw new Error(`Cannot create a 2D context of ${size.width} × ${size.height} pixels`);
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  draw(context);
  return canvas.convertToBlob(options);
}
