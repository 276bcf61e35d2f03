import { type DamageMarkDetail, MARK_ORIGIN_LABELS, MARK_ORIGINS } from '../../domain/damageMarks';
import type { ZoneKey } from '../../domain/zones';
import type { ReportContext } from '../context';
import { joinBoxes, placeBoxes } from '../layout/boxes';
import { createText } from '../layout/textBoxes';
import type { Box } from '../layout/types';
import { createDiagram } from '../parts/diagram';
import { createMarkBadge } from '../parts/markBadge';
import { createMarkList, type MarkList } from '../parts/markList';
import type { FontSet } from '../text/fontSet';
import { COLUMN_GAP, COLUMN_WIDTH, CONTENT_WIDTH, TEXT_STYLES } from '../theme';

export interface Overview {
  heading: string;
  marks: DamageMarkDetail[];
  highlightedZones: ZoneKey[];
  /** Printed in place of the list if there are no marks. */
  emptyText: string;
}

const HEADING_HEIGHT = 26;

/** Each shape in use, with the number of its marks. */
function createLegend(fonts: FontSet, marks: DamageMarkDetail[]): Box {
  const entries = MARK_ORIGINS.map((origin) => {
    const count = marks.filter((mark) => mark.origin === origin).length;
    const text = createText(fonts, `${MARK_ORIGIN_LABELS[origin]}: ${count}`, TEXT_STYLES.small);
    return count > 0 && joinBoxes([createMarkBadge(fonts, { origin }, 4.5), text], 3);
  });
  return joinBoxes(entries, 10);
}

/** The first page's diagram, beside an index of its marks. */
export function createOverview(
  context: ReportContext,
  overview: Overview,
  height: number,
): MarkList {
  const { fonts } = context;
  const { heading, marks, highlightedZones, emptyText } = overview;
  const bounds = { width: COLUMN_WIDTH, height: height - HEADING_HEIGHT };
  const listX = COLUMN_WIDTH + COLUMN_GAP;
  const diagram = createDiagram(fonts, marks, highlightedZones, bounds);
  const legend = createLegend(fonts, marks);
  const markList = createMarkList(context, marks, bounds);
  const list =
    marks.length > 0 ? markList : createText(fonts, emptyText, TEXT_STYLES.secondary, COLUMN_WIDTH);
  const content = placeBoxes([
    { box: createText(fonts, heading, TEXT_STYLES.heading) },
    { box: legend, x: CONTENT_WIDTH - legend.width, y: 6 },
    { box: diagram, x: (COLUMN_WIDTH - diagram.width) / 2, y: HEADING_HEIGHT },
    { box: list, x: listX, y: HEADING_HEIGHT + Math.max(0, (diagram.height - list.height) / 2) },
  ]);
  return { ...content, imageKeys: markList.imageKeys };
}
