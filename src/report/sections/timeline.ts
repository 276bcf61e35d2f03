import { TIMELINE_EVENT_LABELS } from '../../domain/labels';
import type { ReportContext } from '../context';
import { createTruncatedText } from '../layout/textBoxes';
import { createContinuationHeader, type Section } from '../parts/headings';
import { createTableRow, createTextCell } from '../parts/table';
import { formatLocalTime } from '../reportText';
import { TEXT_STYLES } from '../theme';

const TITLE = 'Timeline';
const COLUMN_XS = [0, 154, 282];
const ROW_PADDING = 2.5;
/** A timeline of at most this many events stays on one page. */
const KEPT_ROW_COUNT = 10;

export function createTimelineSection({ model, fonts }: ReportContext): Section {
  const continuationHeader = createContinuationHeader(fonts, TITLE);
  // "Unlocked" is a purchase, but a reader would take it to mean that a locked set was reopened.
  const events = model.record.events.filter(({ type }) => type !== 'unlocked');
  const blocks = events.map(({ at, utcOffsetMinutes, type, detail }, index) => ({
    ...createTableRow(
      COLUMN_XS,
      [
        createTextCell(fonts, formatLocalTime(at, utcOffsetMinutes), TEXT_STYLES.body),
        createTextCell(fonts, TIMELINE_EVENT_LABELS[type], TEXT_STYLES.strong),
        (width) => createTruncatedText(fonts, detail ?? '', TEXT_STYLES.secondary, width),
      ],
      ROW_PADDING,
    ),
    isKeptWithNext: index + 1 < Math.min(events.length, KEPT_ROW_COUNT),
    continuationHeader,
  }));
  return { title: TITLE, introduction: 'As the app logged it, by the phone’s clock.', blocks };
}
