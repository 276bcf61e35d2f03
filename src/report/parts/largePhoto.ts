import { formatCoordinates } from '../../domain/format';
import type { Size } from '../../domain/photoGeometry';
import { hasCoordinates } from '../../domain/photoLocation';
import { getPhotoSet, isDeleted } from '../../domain/rentalRecord';
import type { Photo } from '../../domain/types';
import { getPhotoAnchor, type ReportContext } from '../context';
import { stackBoxes } from '../layout/boxes';
import { createText } from '../layout/textBoxes';
import type { Block, Box } from '../layout/types';
import { describeMissingLocation, hasPicture } from '../reportModel';
import { describeTimestamp } from '../reportText';
import { COLUMN_GAP, CONTENT_WIDTH, TEXT_STYLES } from '../theme';
import { addNoteBar, createNoteBlocks, NOTE_INDENT } from './noteBlocks';
import { createNoteLines, createPhotoCaption } from './photoCaption';
import { drawPicture, listImageKeys, measurePicture } from './picture';

const MAX_PICTURE_SIZE: Size = { width: 340, height: 320 };
/** A longer note goes below the picture, where it can flow across pages. */
const MAX_SIDE_NOTE_LINE_COUNT = 7;
const DETAIL_GAP = 7;

function createEvidenceFacts(context: ReportContext, photo: Photo, width: number): Box {
  const { model, fonts } = context;
  const createFact = (label: string, value: string) =>
    stackBoxes([
      createText(fonts, label, TEXT_STYLES.caption),
      createText(fonts, value, TEXT_STYLES.body, width),
    ]);
  const position = hasCoordinates(photo)
    ? formatCoordinates(photo)
    : describeMissingLocation(model);
  const photoSet = getPhotoSet(model.record, photo.photoSetId);
  return stackBoxes(
    [
      createFact('Independent timestamp', describeTimestamp(model.record, photoSet)),
      !isDeleted(photo) && createFact('Position', position),
    ],
    DETAIL_GAP,
  );
}

/** One large photo with its details beside it. `title` heads a continued note. */
export function createLargePhoto(context: ReportContext, title: string, photo: Photo): Block[] {
  const fullSize = measurePicture(context, photo, MAX_PICTURE_SIZE);
  const sideWidth = CONTENT_WIDTH - fullSize.width - COLUMN_GAP;
  const sideNoteLines = createNoteLines(context, photo, sideWidth - NOTE_INDENT);
  const isNoteAtSide = sideNoteLines.length <= MAX_SIDE_NOTE_LINE_COUNT;
  const side = stackBoxes(
    [
      createPhotoCaption(context, photo, sideWidth),
      isNoteAtSide && sideNoteLines.length > 0 && stackBoxes(sideNoteLines.map(addNoteBar)),
      createEvidenceFacts(context, photo, sideWidth),
    ],
    DETAIL_GAP,
  );
  const notesBelow = isNoteAtSide
    ? []
    : createNoteBlocks(context.fonts, title, [
        { x: 0, lines: createNoteLines(context, photo, CONTENT_WIDTH - NOTE_INDENT) },
      ]);

  const picture: Block = {
    height: Math.max(fullSize.height, side.height),
    minHeight: side.height,
    marginTop: 8,
    isKeptWithNext: !isNoteAtSide,
    anchors: [getPhotoAnchor(photo.id)],
    imageKeys: listImageKeys(context, [photo]),
    draw(canvas, x, y, height) {
      const bounds = { width: fullSize.width, height };
      const size = hasPicture(context.model, photo)
        ? measurePicture(context, photo, bounds)
        : bounds;
      drawPicture(context, canvas, photo, { ...size, x, y });
      side.draw(canvas, x + size.width + COLUMN_GAP, y);
    },
  };
  return [picture, ...notesBelow];
}
