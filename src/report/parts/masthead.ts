import { formatCalendarDate } from '../../domain/format';
import type { Rental } from '../../domain/types';
import type { ReportContext } from '../context';
import { arrangeGrid, createPanel, createRule, placeBoxes, stackBoxes } from '../layout/boxes';
import { createText } from '../layout/textBoxes';
import type { Box } from '../layout/types';
import { formatDeviceMinute, REPORT_LOCALE } from '../reportText';
import type { FontSet } from '../text/fontSet';
import { COLORS, COLUMN_GAP, CONTENT_WIDTH, TEXT_STYLES } from '../theme';

const PLATE_PANEL = { paddingX: 10, paddingY: 3, radius: 5, stroke: COLORS.navy };
const FACT_GAP = 24;

function alignRight(box: Box, y = 0) {
  return { box, x: CONTENT_WIDTH - box.width, y };
}

function createTitleRow(fonts: FontSet, { vehicleLabel, plate }: Rental): Box {
  const plateBox = plate && createPanel(createText(fonts, plate, TEXT_STYLES.heading), PLATE_PANEL);
  const titleWidth = CONTENT_WIDTH - (plateBox ? plateBox.width + COLUMN_GAP : 0);
  const largeTitle = createText(fonts, vehicleLabel, TEXT_STYLES.title, titleWidth);
  const title =
    largeTitle.height > TEXT_STYLES.title.lineHeight
      ? createText(fonts, vehicleLabel, TEXT_STYLES.longTitle, titleWidth)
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
  const columnCount = 3;
  const columnStep = (CONTENT_WIDTH + FACT_GAP) / columnCount;
  const facts = listFacts(rental).map(({ label, value }) =>
    stackBoxes([
      createText(fonts, label, TEXT_STYLES.caption),
      createText(fonts, value, TEXT_STYLES.strong, columnStep - FACT_GAP),
    ]),
  );
  if (facts.length === 0) {
    return null;
  }
  const row = placeBoxes(
    facts.map((box, index) => ({
      box,
      x: facts.slice(0, index).reduce((x, { width }) => x + width + FACT_GAP, 0),
    })),
  );
  return row.width <= CONTENT_WIDTH ? row : arrangeGrid(facts, columnCount, columnStep, 4);
}

/** The top of the first page: what the document is, the vehicle and who rented it. */
export function createMasthead({ model, fonts }: ReportContext, documentTitle: string): Box {
  const { rental } = model.record;
  const madeAt = formatDeviceMinute(model.generatedAt, model.utcOffsetMinutes);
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
