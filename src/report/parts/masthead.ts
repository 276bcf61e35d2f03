import { formatCalendarDate } from '../../domain/format';
import type { Rental } from '../../domain/types';
import type { ReportContext } from '../context';
import {
  arrangeGrid,
  createPanel,
  createRule,
  joinBoxes,
  placeBoxes,
  stackBoxes,
} from '../layout/boxes';
import { createText, createTextLines, createTruncatedText } from '../layout/textBoxes';
import type { Box } from '../layout/types';
import { formatLocalMinute, REPORT_LOCALE } from '../reportText';
import type { FontSet } from '../text/fontSet';
import { COLORS, COLUMN_GAP, COLUMN_WIDTH, CONTENT_WIDTH, TEXT_STYLES } from '../theme';

const PLATE_PANEL = { paddingX: 10, paddingY: 3, radius: 5, stroke: COLORS.navy };
const FACT_GAP = 24;
const FACT_COLUMN_COUNT = 3;
const FACT_COLUMN_STEP = (CONTENT_WIDTH + FACT_GAP) / FACT_COLUMN_COUNT;
// Enough for the longest values in full-width characters. They keep the first page to one page.
const MAX_TITLE_LINE_COUNT = 4;
const MAX_FACT_LINE_COUNT = 7;

function alignRight(box: Box, y = 0) {
  return { box, x: CONTENT_WIDTH - box.width, y };
}

function createTitleRow(fonts: FontSet, { vehicleLabel, plate }: Rental): Box {
  const plateBox =
    plate &&
    createPanel(createTruncatedText(fonts, plate, TEXT_STYLES.heading, COLUMN_WIDTH), PLATE_PANEL);
  const titleWidth = CONTENT_WIDTH - (plateBox ? plateBox.width + COLUMN_GAP : 0);
  const largeTitle = createText(fonts, vehicleLabel, TEXT_STYLES.title, titleWidth);
  const title =
    largeTitle.height > TEXT_STYLES.title.lineHeight
      ? stackBoxes(
          createTextLines(fonts, vehicleLabel, TEXT_STYLES.longTitle, titleWidth).slice(
            0,
            MAX_TITLE_LINE_COUNT,
          ),
        )
      : largeTitle;
  return placeBoxes([{ box: title }, ...(plateBox ? [alignRight(plateBox, 2.5)] : [])]);
}

function listFacts(rental: Rental): { label: string; value: string }[] {
  const plannedReturn =
    rental.plannedReturn && formatCalendarDate(rental.plannedReturn, 'date', REPORT_LOCALE);
  return [
    { label: 'Agreement number', value: rental.agreementNumber },
    { label: 'Renter', value: rental.renterName },
    { label: 'Rental company', value: rental.company },
    { label: 'Pickup place', value: rental.pickupPlace },
    { label: 'Planned return', value: plannedReturn },
  ].flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}

/** In one row if they fit, otherwise in a grid. */
function createFacts(fonts: FontSet, rental: Rental): Box | null {
  const facts = listFacts(rental).map(({ label, value }) =>
    stackBoxes([
      createText(fonts, label, TEXT_STYLES.caption),
      ...createTextLines(fonts, value, TEXT_STYLES.strong, FACT_COLUMN_STEP - FACT_GAP).slice(
        0,
        MAX_FACT_LINE_COUNT,
      ),
    ]),
  );
  if (facts.length === 0) {
    return null;
  }
  const row = joinBoxes(facts, FACT_GAP, 'top');
  return row.width <= CONTENT_WIDTH
    ? row
    : arrangeGrid(facts, FACT_COLUMN_COUNT, FACT_COLUMN_STEP, 4);
}

/** The top of the first page: what the document is, the vehicle and who rented it. */
export function createMasthead({ model, fonts }: ReportContext, documentTitle: string): Box {
  const { rental } = model.record;
  const madeAt = formatLocalMinute(model.generatedAt, model.utcOffsetMinutes);
  const topRow = placeBoxes([
    { box: createText(fonts, documentTitle, TEXT_STYLES.subheading) },
    alignRight(createText(fonts, `Made with Scuffproof, ${madeAt}`, TEXT_STYLES.caption), 3),
  ]);
  const rule = placeBoxes([
    { box: createRule(CONTENT_WIDTH, COLORS.navy, 2.5) },
    { box: createRule(48, COLORS.gold, 2.5) },
  ]);
  const titles = stackBoxes([topRow, createTitleRow(fonts, rental)], 3);
  return stackBoxes([titles, createFacts(fonts, rental), rule], 8);
}
