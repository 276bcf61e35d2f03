import type { Size } from '../../domain/photoGeometry';
import type { Photo } from '../../domain/types';
import { getPhotoAnchor, type ReportContext } from '../context';
import { placeBoxes } from '../layout/boxes';
import { createText } from '../layout/textBoxes';
import type { Block, Canvas, Frame } from '../layout/types';
import { hasPicture } from '../reportModel';
import { NOT_CAPTURED } from '../reportText';
import { COLORS, COLUMN_GAP, COLUMN_WIDTH, TEXT_STYLES } from '../theme';
import { createNoteBlocks, NOTE_INDENT } from './noteBlocks';
import { createNoteLines, createPhotoCaption } from './photoCaption';
import { createPlaceholder, drawPicture, listImageKeys, measurePicture } from './picture';

/** A photo, or the name of the stage that lacks one. */
export type RowCell = Photo | string;

/** A portrait photo of 3:4 fills the column's width. */
const MAX_PICTURE_SIZE: Size = { width: COLUMN_WIDTH, height: (COLUMN_WIDTH * 4) / 3 };
const MIN_PICTURE_HEIGHT = 64;
const PICTURE_MARGIN = 4;
const MAX_UNTINTED_SPARE_HEIGHT = 2;

function getColumnX(columnIndex: number): number {
  return columnIndex * (COLUMN_WIDTH + COLUMN_GAP);
}

function isPhoto(cell: RowCell): cell is Photo {
  return typeof cell !== 'string';
}

/** A picture lower than its row, as beside a portrait one, is centred on a tinted ground. */
function drawCell(context: ReportContext, canvas: Canvas, cell: RowCell, size: Size, row: Frame) {
  const spareHeight = row.height - size.height;
  if (spareHeight > MAX_UNTINTED_SPARE_HEIGHT) {
    canvas.document.rect(row.x, row.y, size.width, row.height).fill(COLORS.softFill);
  }
  const frame = { ...size, x: row.x, y: row.y + spareHeight / 2 };
  if (isPhoto(cell)) {
    drawPicture(context, canvas, cell, frame);
  } else {
    createPlaceholder(context.fonts, NOT_CAPTURED, size).draw(canvas, frame.x, frame.y);
  }
}

function createPictureStrip(context: ReportContext, cells: RowCell[]): Block {
  const photos = cells.filter(isPhoto);
  const heights = photos.map((photo) => measurePicture(context, photo, MAX_PICTURE_SIZE).height);
  const picturedPhoto = photos.find((photo) => hasPicture(context.model, photo));
  return {
    height: Math.max(MIN_PICTURE_HEIGHT, ...heights),
    minHeight: MIN_PICTURE_HEIGHT,
    marginTop: PICTURE_MARGIN,
    isKeptWithNext: true,
    anchors: photos.map(({ id }) => getPhotoAnchor(id)),
    imageKeys: listImageKeys(context, photos),
    draw(canvas, x, y, height) {
      const bounds = { width: COLUMN_WIDTH, height };
      cells.forEach((cell, index) => {
        // A placeholder takes the size of the picture beside it.
        const sizedPhoto = isPhoto(cell) && hasPicture(context.model, cell) ? cell : picturedPhoto;
        const size = sizedPhoto ? measurePicture(context, sizedPhoto, bounds) : bounds;
        drawCell(context, canvas, cell, size, { ...bounds, x: x + getColumnX(index), y });
      });
    },
  };
}

/** Up to two photos side by side, each above its caption and note. `title` heads a continued note. */
export function createPhotoRow(context: ReportContext, title: string, cells: RowCell[]): Block[] {
  const captions = placeBoxes(
    cells.map((cell, index) => ({
      x: getColumnX(index),
      box: isPhoto(cell)
        ? createPhotoCaption(context, cell, COLUMN_WIDTH)
        : createText(context.fonts, cell, TEXT_STYLES.strong),
    })),
  );
  const notes = createNoteBlocks(
    context.fonts,
    title,
    cells.map((cell, index) => ({
      x: getColumnX(index),
      lines: isPhoto(cell) ? createNoteLines(context, cell, COLUMN_WIDTH - NOTE_INDENT) : [],
    })),
  );
  return [
    createPictureStrip(context, cells),
    { ...captions, marginTop: PICTURE_MARGIN, isKeptWithNext: notes.length > 0 },
    ...notes,
  ];
}
