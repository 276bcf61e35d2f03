import { formatCount, formatInstant } from '../../domain/format';
import { describePhotoSet, DISCLAIMER } from '../../domain/labels';
import { getSetPhotos, isDeleted } from '../../domain/rentalRecord';
import type { ReportContext } from '../context';
import { createPanel, stackBoxes } from '../layout/boxes';
import { createText } from '../layout/textBoxes';
import type { Box } from '../layout/types';
import type { ReportModel } from '../reportModel';
import { REPORT_LOCALE } from '../reportText';
import type { FontSet } from '../text/fontSet';
import { COLORS, CONTENT_WIDTH, TEXT_STYLES } from '../theme';

const PANEL = { paddingX: 10, paddingY: 7, radius: 6 };
const TEXT_WIDTH = CONTENT_WIDTH - 2 * PANEL.paddingX;
const NOTICE_TEXT = { ...TEXT_STYLES.body, color: COLORS.warningText };

function describeRestoration({ record, utcOffsetMinutes }: ReportModel): string[] {
  const { restoredAt } = record.rental;
  if (restoredAt === null) {
    return [];
  }
  const date = formatInstant(restoredAt, utcOffsetMinutes, 'date', REPORT_LOCALE);
  return [`Restored from a package on ${date}.`];
}

function describeUnfinishedSets({ record }: ReportModel): string[] {
  return record.photoSets
    .filter(({ id, finishedAt }) => finishedAt === null && getSetPhotos(record, id).length > 0)
    .map(
      (set) =>
        `${describePhotoSet(set)} is not finished: its photos are not locked or timestamped.`,
    );
}

function describeMissingPhotos({ record, unreadablePhotoIds }: ReportModel): string[] {
  const deletedCount = record.photos.filter(isDeleted).length;
  const counts: [number, string][] = [
    [deletedCount, 'deleted by the renter after finishing'],
    [unreadablePhotoIds.length, 'unreadable at export'],
  ];
  return counts
    .filter(([count]) => count > 0)
    .map(([count, reason]) => `${formatCount(count, 'photo')} ${reason}.`);
}

/** What a reader must know before trusting the record, or null if there is nothing. */
export function createNotices({ model, fonts }: ReportContext): Box | null {
  const notices = [
    ...describeRestoration(model),
    ...describeUnfinishedSets(model),
    ...describeMissingPhotos(model),
  ];
  if (notices.length === 0) {
    return null;
  }
  const text = createText(fonts, notices.join(' '), NOTICE_TEXT, TEXT_WIDTH);
  return createPanel(text, { ...PANEL, fill: COLORS.warningFill }, CONTENT_WIDTH);
}

export function createDisclaimer(fonts: FontSet): Box {
  const text = stackBoxes([
    createText(fonts, 'About this report', TEXT_STYLES.strong),
    createText(fonts, DISCLAIMER, TEXT_STYLES.body, TEXT_WIDTH),
  ]);
  return createPanel(text, { ...PANEL, fill: COLORS.softFill }, CONTENT_WIDTH);
}
