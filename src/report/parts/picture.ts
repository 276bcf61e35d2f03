import { fitSize, getUprightSize, type Size } from '../../domain/photoGeometry';
import type { Photo } from '../../domain/types';
import type { ReportContext } from '../context';
import { createTextLines } from '../layout/textBoxes';
import type { Box, Canvas, Frame } from '../layout/types';
import { describeAbsence, hasPicture } from '../reportModel';
import type { FontSet } from '../text/fontSet';
import { COLORS, TEXT_STYLES } from '../theme';

const UNDECODABLE = 'This phone could not display the original';
const PLACEHOLDER_PADDING = 8;
const PLACEHOLDER_HEIGHT = 64;
/** A narrower placeholder, such as a thumbnail's, has no room for its label. */
const MIN_LABELLED_WIDTH = 90;

/** A dashed frame with `label` in its centre. */
export function createPlaceholder(fonts: FontSet, label: string, { width, height }: Size): Box {
  return {
    width,
    height,
    draw(canvas, x, y) {
      canvas.document.save().roundedRect(x, y, width, height, 3).lineWidth(0.6);
      canvas.document.dash(3, { space: 2.5 }).stroke(COLORS.strongBorder).restore();
      if (width < MIN_LABELLED_WIDTH) {
        return;
      }
      const style = TEXT_STYLES.secondary;
      const lines = createTextLines(fonts, label, style, width - 2 * PLACEHOLDER_PADDING);
      const top = y + (height - lines.length * style.lineHeight) / 2;
      lines.forEach((line, index) =>
        line.draw(canvas, x + (width - line.width) / 2, top + index * style.lineHeight),
      );
    },
  };
}

/** The size at which `photo` fits `bounds`. Without a picture it takes only a low placeholder. */
export function measurePicture({ model }: ReportContext, photo: Photo, bounds: Size): Size {
  return hasPicture(model, photo)
    ? fitSize(getUprightSize(photo), bounds)
    : { width: bounds.width, height: Math.min(bounds.height, PLACEHOLDER_HEIGHT) };
}

/** The images that `drawPicture` needs for `photos`. */
export function listImageKeys({ model }: ReportContext, photos: Photo[]): string[] {
  return photos.filter((photo) => hasPicture(model, photo)).map(({ id }) => id);
}

/** Fits `image` to the top left of `frame`, with a hairline that shows the edge of a white one. */
export function drawImage(
  { document }: Canvas,
  image: PDFKit.Mixins.OpenedImage,
  frame: Frame,
): void {
  const { x, y } = frame;
  const { width, height } = fitSize(image, frame);
  document.image(image, x, y, { width, height });
  document.rect(x, y, width, height).lineWidth(0.4).stroke(COLORS.border);
}

/** Draws the whole of `photo` inside `frame`, or a placeholder that says why it cannot. */
export function drawPicture(
  { model, fonts }: ReportContext,
  canvas: Canvas,
  photo: Photo,
  frame: Frame,
): void {
  const { x, y } = frame;
  const image = canvas.getImage(photo.id);
  if (image) {
    drawImage(canvas, image, frame);
  } else {
    createPlaceholder(fonts, describeAbsence(model, photo) ?? UNDECODABLE, frame).draw(
      canvas,
      x,
      y,
    );
  }
}
