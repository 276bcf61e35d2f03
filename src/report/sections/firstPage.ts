import { getSectionAnchor, type ReportContext } from '../context';
import { arrangeGrid, stackBoxes } from '../layout/boxes';
import { createPageReference } from '../layout/textBoxes';
import type { Block, Box } from '../layout/types';
import type { Section } from '../parts/headings';
import { createMasthead } from '../parts/masthead';
import { createDisclaimer, createNotices } from '../parts/notices';
import { createStageTable } from '../parts/stageTable';
import type { SummaryRow } from '../stageSummary';
import type { FontSet } from '../text/fontSet';
import { CONTENT_HEIGHT, CONTENT_WIDTH, TEXT_STYLES } from '../theme';
import { createOverview, type Overview } from './overview';

export interface FirstPageContent {
  title: string;
  summaryRows: SummaryRow[];
  overview: Overview;
  /** The sections that follow, for the table of contents. */
  sections: Section[];
}

const GAP = 14;
const CONTENTS_COLUMN_COUNT = 4;

function createContents(fonts: FontSet, sections: Section[]): Box {
  const entries = sections.map(({ title }) =>
    createPageReference(
      fonts,
      getSectionAnchor(title),
      TEXT_STYLES.small,
      (pageNumber) => `${title}, page ${pageNumber}`,
    ),
  );
  return arrangeGrid(entries, CONTENTS_COLUMN_COUNT, CONTENT_WIDTH / CONTENTS_COLUMN_COUNT, 1.5);
}

/** Exactly one page: the overview takes the height that the rest leaves. */
export function createFirstPage(context: ReportContext, content: FirstPageContent): Block {
  const { fonts } = context;
  const top = stackBoxes(
    [
      createMasthead(context, content.title),
      createNotices(context),
      createStageTable(fonts, content.summaryRows),
    ],
    GAP / 2,
  );
  const bottom = stackBoxes([createContents(fonts, content.sections), createDisclaimer(fonts)], 9);
  const overviewHeight = CONTENT_HEIGHT - top.height - bottom.height - 2 * GAP;
  const overview = createOverview(context, content.overview, overviewHeight);
  return {
    height: CONTENT_HEIGHT,
    bookmark: 'Summary',
    imageKeys: overview.imageKeys,
    draw(canvas, x, y) {
      top.draw(canvas, x, y);
      overview.draw(canvas, x, y + top.height + GAP);
      bottom.draw(canvas, x, y + CONTENT_HEIGHT - bottom.height);
    },
  };
}
