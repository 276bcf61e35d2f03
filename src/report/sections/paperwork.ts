import { describePhotoSubject } from '../../domain/labels';
import { isPaperworkSlot } from '../../domain/slots';
import type { Photo } from '../../domain/types';
import { getPhotoAnchor, type ReportContext } from '../context';
import type { Block } from '../layout/types';
import { createRowTitle, type Section } from '../parts/headings';
import { createNoteBlocks, NOTE_INDENT } from '../parts/noteBlocks';
import { createNoteLines, createPhotoCaption } from '../parts/photoCaption';
import { drawPicture, listImageKeys, measurePicture } from '../parts/picture';
import { CONTENT_WIDTH } from '../theme';

/** Nearly a whole page, so that small print can be read. */
const MAX_PICTURE_SIZE = { width: CONTENT_WIDTH, height: 660 };
/** Leaves room for the headings, the caption and the start of a note. */
const MIN_PICTURE_HEIGHT = 590;

function createDocumentBlocks(context: ReportContext, photo: Photo): Block[] {
  const { model, fonts } = context;
  const title = describePhotoSubject(model.record, photo);
  const fullHeight = measurePicture(context, photo, MAX_PICTURE_SIZE).height;
  const picture: Block = {
    height: fullHeight,
    minHeight: MIN_PICTURE_HEIGHT,
    marginTop: 4,
    isKeptWithNext: true,
    anchors: [getPhotoAnchor(photo.id)],
    imageKeys: listImageKeys(context, [photo]),
    draw(canvas, x, y, height) {
      const size = measurePicture(context, photo, { width: CONTENT_WIDTH, height });
      drawPicture(context, canvas, photo, { ...size, x, y });
    },
  };
  const lines = createNoteLines(context, photo, CONTENT_WIDTH - NOTE_INDENT);
  return [
    createRowTitle(fonts, title),
    picture,
    { ...createPhotoCaption(context, photo, CONTENT_WIDTH), marginTop: 4 },
    ...createNoteBlocks(fonts, title, [{ x: 0, lines }]),
  ];
}

export function createPaperworkSection(context: ReportContext): Section {
  const { record, isPaperworkIncluded } = context.model;
  const photos = record.photos.filter(
    ({ slotKey }) => isPaperworkIncluded && isPaperworkSlot(slotKey),
  );
  return {
    title: 'Paperwork',
    blocks: photos.flatMap((photo) => createDocumentBlocks(context, photo)),
  };
}
