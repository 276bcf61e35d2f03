import type { DamageMarkDetail } from '../../domain/damageMarks';
import { joinLabels } from '../../domain/format';
import { fitSize, getUprightSize, type Size } from '../../domain/photoGeometry';
import { isDeleted } from '../../domain/rentalRecord';
import type { Photo } from '../../domain/types';
import { ZONES } from '../../domain/zones';
import { getMarkAnchor, type ReportContext } from '../context';
import { createRule, joinBoxes, placeBoxes, stackBoxes } from '../layout/boxes';
import { createPageReference, createText, createTruncatedText } from '../layout/textBoxes';
import type { Box } from '../layout/types';
import { hasPicture } from '../reportModel';
import { LISTED_LABEL } from '../reportText';
import { COLORS, TEXT_STYLES } from '../theme';
import { createTag } from './headings';
import { createMarkBadge } from './markBadge';
import { drawPicture } from './picture';

export interface MarkList extends Box {
  imageKeys: string[];
}

const THUMBNAIL_SIZES: Size[] = [
  { width: 108, height: 81 },
  { width: 84, height: 63 },
  { width: 64, height: 48 },
];
const BADGE_RADIUS = 6.5;
const TAG_INSET = 2;
const THUMBNAIL_ROW_GAP = 5;
const COMPACT_ROW_HEIGHT = 16;
const PAGE_REFERENCE_WIDTH = 32;

/** A later photo or note beside "Marked at pickup" would pass for one made at pickup. */
function listOriginPhotos({ photos, origin, photoSetId }: DamageMarkDetail): Photo[] {
  return photos[origin].filter((photo) => photo.photoSetId === photoSetId);
}

function findThumbnailPhoto({ model }: ReportContext, mark: DamageMarkDetail): Photo | undefined {
  return listOriginPhotos(mark).find((photo) => hasPicture(model, photo));
}

function createMarkName({ fonts }: ReportContext, mark: DamageMarkDetail): Box {
  const name = createText(fonts, ZONES[mark.zone].label, TEXT_STYLES.strong);
  return joinBoxes([createMarkBadge(fonts, mark, BADGE_RADIUS), name], 5);
}

function createMarkReference(
  { fonts }: ReportContext,
  mark: DamageMarkDetail,
  formatLabel: (pageLabel: string) => string,
): Box {
  return createPageReference(fonts, getMarkAnchor(mark.id), TEXT_STYLES.caption, (pageNumber) =>
    formatLabel(`page ${pageNumber}`),
  );
}

function createThumbnail(context: ReportContext, mark: DamageMarkDetail, bounds: Size): Box {
  const photo = findThumbnailPhoto(context, mark);
  return {
    ...bounds,
    draw(canvas, left, top) {
      canvas.document.rect(left, top, bounds.width, bounds.height).fill(COLORS.softFill);
      if (photo) {
        const size = fitSize(getUprightSize(photo), bounds);
        const x = left + (bounds.width - size.width) / 2;
        const y = top + (bounds.height - size.height) / 2;
        drawPicture(context, canvas, photo, { ...size, x, y });
      }
    },
  };
}

function createThumbnailRow(
  context: ReportContext,
  mark: DamageMarkDetail,
  size: Size,
  width: number,
) {
  const { fonts } = context;
  const gap = 10;
  const note = listOriginPhotos(mark).find((photo) => photo.note)?.note;
  const isImported = findThumbnailPhoto(context, mark)?.source === 'imported';
  const isDeletedByRenter = listOriginPhotos(mark).every(isDeleted);
  const details = stackBoxes([
    createMarkName(context, mark),
    createMarkReference(context, mark, (pageLabel) => joinLabels(mark.originLabel, pageLabel)),
    isDeletedByRenter && createText(fonts, 'Deleted by the renter', TEXT_STYLES.caption),
    mark.isListedOnCheckOutSheet && createText(fonts, LISTED_LABEL, TEXT_STYLES.tag),
    note ? createTruncatedText(fonts, note, TEXT_STYLES.body, width - size.width - gap) : null,
  ]);
  const thumbnail = placeBoxes([
    { box: createThumbnail(context, mark, size) },
    ...(isImported ? [{ box: createTag(fonts, 'Imported'), x: TAG_INSET, y: TAG_INSET }] : []),
  ]);
  const row = joinBoxes([thumbnail, details], gap);
  return stackBoxes([row, createRule(width, COLORS.border)], THUMBNAIL_ROW_GAP);
}

function createCompactRow(context: ReportContext, mark: DamageMarkDetail, width: number): Box {
  const origin = createText(context.fonts, mark.originLabel, TEXT_STYLES.caption);
  const reference = createMarkReference(context, mark, (pageLabel) => pageLabel);
  const referenceX = width - PAGE_REFERENCE_WIDTH;
  const row = placeBoxes([
    { box: createMarkName(context, mark) },
    { box: origin, x: referenceX - origin.width - 10, y: 1.5 },
    { box: reference, x: referenceX, y: 1.5 },
  ]);
  return { ...row, height: COMPACT_ROW_HEIGHT };
}

function createCompactList(context: ReportContext, marks: DamageMarkDetail[], bounds: Size): Box {
  const rowCapacity = Math.floor(bounds.height / COMPACT_ROW_HEIGHT);
  const listedCount = marks.length <= rowCapacity ? marks.length : rowCapacity - 1;
  const firstUnlistedMark = marks[listedCount];
  const remainder = `and ${marks.length - listedCount} more, from`;
  return stackBoxes([
    ...marks.slice(0, listedCount).map((mark) => createCompactRow(context, mark, bounds.width)),
    firstUnlistedMark
      ? createMarkReference(context, firstUnlistedMark, (pageLabel) => `${remainder} ${pageLabel}`)
      : null,
  ]);
}

/** An index of `marks` inside `bounds`: with thumbnails if they fit, otherwise one line a mark. */
export function createMarkList(
  context: ReportContext,
  marks: DamageMarkDetail[],
  bounds: Size,
): MarkList {
  const thumbnailSize = THUMBNAIL_SIZES.find(
    ({ height }) => marks.length * (height + 2 * THUMBNAIL_ROW_GAP + 1) <= bounds.height,
  );
  if (!thumbnailSize) {
    return { ...createCompactList(context, marks, bounds), imageKeys: [] };
  }
  const rows = marks.map((mark) => createThumbnailRow(context, mark, thumbnailSize, bounds.width));
  return {
    ...stackBoxes(rows, THUMBNAIL_ROW_GAP),
    imageKeys: marks.flatMap((mark) => findThumbnailPhoto(context, mark)?.id ?? []),
  };
}
