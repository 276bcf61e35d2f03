import { describePhotoOrigin, TIME_SOURCE_LABELS } from '../../domain/labels';
import type { Photo } from '../../domain/types';
import { getHashAnchor, type ReportContext } from '../context';
import { joinBoxes, stackBoxes } from '../layout/boxes';
import { createPageReference, createText, createTextLines } from '../layout/textBoxes';
import type { Box } from '../layout/types';
import { formatLocalTime, REPORT_LOCALE } from '../reportText';
import { TEXT_STYLES } from '../theme';
import { createTag } from './headings';

const SHORT_HASH_LENGTH = 16;
const WORD_GAP = 5;
/** A narrower caption puts the reference to the full hash on its own line. */
const MIN_HASH_ROW_WIDTH = 190;

function createHashRow({ fonts }: ReportContext, photo: Photo, width: number): Box {
  const shortHash = joinBoxes(
    [
      createText(fonts, 'SHA-256', TEXT_STYLES.caption),
      createText(fonts, `${photo.sha256.slice(0, SHORT_HASH_LENGTH)}...`, TEXT_STYLES.code),
    ],
    WORD_GAP,
  );
  const reference = createPageReference(
    fonts,
    getHashAnchor(photo.id),
    TEXT_STYLES.caption,
    (pageNumber) => `in full on page ${pageNumber}`,
  );
  return width < MIN_HASH_ROW_WIDTH
    ? stackBoxes([shortHash, reference])
    : joinBoxes([shortHash, reference], WORD_GAP);
}

/** The photo's set, time, source and short hash. */
export function createPhotoCaption(context: ReportContext, photo: Photo, width: number): Box {
  const { model, fonts } = context;
  const isImported = photo.source === 'imported';
  const originLabel = describePhotoOrigin(model.record, photo, REPORT_LOCALE);
  const origin = joinBoxes(
    [
      createText(fonts, originLabel, TEXT_STYLES.strong),
      isImported && createTag(fonts, 'Imported'),
    ],
    WORD_GAP,
  );
  const timeLabel = formatLocalTime(photo.capturedAt, photo.utcOffsetMinutes);
  const time = createText(fonts, timeLabel, TEXT_STYLES.body, width);
  const headline = joinBoxes([origin, time], WORD_GAP);
  return stackBoxes([
    headline.width <= width ? headline : stackBoxes([origin, time]),
    isImported &&
      createText(fonts, TIME_SOURCE_LABELS[photo.timeSource], TEXT_STYLES.caption, width),
    createHashRow(context, photo, width),
  ]);
}

/** The renter's note on `photo`, one box a line. */
export function createNoteLines({ fonts }: ReportContext, photo: Photo, width: number): Box[] {
  return photo.note ? createTextLines(fonts, photo.note, TEXT_STYLES.body, width) : [];
}
