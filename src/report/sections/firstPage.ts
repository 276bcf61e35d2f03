import { getSectionAnchor, type ReportContext } from '../context';
import { arrangeGrid, createRule, placeBoxes, stackBoxes } from '../layout/boxes';
import { createPageReference, createText } from '../layout/textBoxes';
import type { Block, Box } from '../layout/types';
import type { Section } from '../parts/headings';
import { createMasthead } from '../parts/masthead';
import { createDisclaimer, createNotices } from '../parts/notices';
import { createStageTable } from '../parts/stageTable';
import type { SummaryRow } from '../stageSummary';
import type { FontSet } from '../text/fontSet';
import { COLORS, CONTENT_HEIGHT, CONTENT_WIDTH, TEXT_STYLES } from '../theme';
import { createOverview, type Overview } from './overview';

export interface FirstPageContent {
  title: string;
  summaryRows: SummaryRow[];
  overview: Overview;
  /** The sections that follow, for the table of contents. */
  sections: Section[];
}

const BOOKMARK = 'Summary';
const GAP = 14;
const CONTENTS_COLUMN_COUNT = 4;
const PAGE_REFERENCE_WIDTH = 19;
/** With less room than this, as under very long rental details, the overview moves to page 2. */
const MIN_OVERVIEW_HEIGHT = 160;

function createContents(fonts: FontSet, sections: Section[]): Box {
  const columnStep = (CONTENT_WIDTH + GAP) / CONTENTS_COLUMN_COUNT;
  const entryWidth = columnStep - GAP;
  const entries = sections.map(({ title }) => {
    const reference = createPageReference(
      fonts,
      getSectionAnchor(title),
      TEXT_STYLES.caption,
      (pageNumber) => `p. ${pageNumber}`,
    );
    const entry = placeBoxes([
      { box: createText(fonts, title, TEXT_STYLES.small) },
      { box: reference, x: entryWidth - PAGE_REFERENCE_WIDTH },
    ]);
    return stackBoxes([createRule(entryWidth, COLORS.border), entry], 1);
  });
  return arrangeGrid(entries, CONTENTS_COLUMN_COUNT, columnStep, 1);
}

/** Exactly one page: the overview takes the height that the rest leaves. */
export function createFirstPage(context: ReportContext, content: FirstPageContent): Block[] {
  const { fonts } = context;
  const top = stackBoxes(
    [
      createMasthead(context, content.title),
      createNotices(context),
      createStageTable(fonts, content.summaryRows),
    ],
    GAP / 2,
  );
  const disclaimer = createDisclaimer(fonts);
  const bottom = stackBoxes([createContents(fonts, content.sections), disclaimer], GAP / 2);
  const freeHeight = CONTENT_HEIGHT - top.height - bottom.height - 2 * GAP;

  if (freeHeight < MIN_OVERVIEW_HEIGHT) {
    return [
      { ...stackBoxes([top, disclaimer], GAP), height: CONTENT_HEIGHT, bookmark: BOOKMARK },
      createOverview(context, content.overview, CONTENT_HEIGHT / 2),
    ];
  }
  const overview = createOverview(context, content.overview, freeHeight);
  const page = placeBoxes([
    { box: top },
    { box: overview, y: top.height + GAP },
    { box: bottom, y: CONTENT_HEIGHT - bottom.height },
  ]);
  return [{ ...page, height: CONTENT_HEIGHT, bookmark: BOOKMARK, imageKeys: overview.imageKeys }];
}
