import { joinLabels } from '../../domain/format';
import type { ReportContext } from '../context';
import { createPanel, createRule } from '../layout/boxes';
import { createText, createTruncatedText } from '../layout/textBoxes';
import type { Canvas } from '../layout/types';
import { WATERMARK } from '../reportText';
import { isolateDirection } from '../text/bidi';
import { COLORS, COLUMN_GAP, CONTENT_WIDTH, PAGE, TEXT_STYLES } from '../theme';

const FOOTER_RULE_OFFSET = 2.5;
const BANNER_PANEL = { paddingX: 10, paddingY: 2, radius: 7, fill: COLORS.warningFill };
const BANNER_TEXT = { ...TEXT_STYLES.tag, color: COLORS.warningText };
const DIAGONAL_TEXT = {
  ...TEXT_STYLES.title,
  size: 34,
  lineHeight: 44,
  color: COLORS.strongBorder,
};
const DIAGONAL_ANGLE_DEGREES = -52;
const DIAGONAL_OPACITY = 0.42;

export function drawFooter(
  { model, fonts }: ReportContext,
  canvas: Canvas,
  pageNumber: number,
  pageCount: number,
): void {
  const { vehicleLabel, plate, agreementNumber } = model.record.rental;
  const style = TEXT_STYLES.caption;
  const position = createText(fonts, `Page ${pageNumber} of ${pageCount}`, style);
  const labels = [vehicleLabel, plate, agreementNumber && `Agreement ${agreementNumber}`];
  const identity = createTruncatedText(
    fonts,
    joinLabels(...labels.map((label) => label && isolateDirection(label))),
    style,
    CONTENT_WIDTH - position.width - COLUMN_GAP,
  );
  const y = PAGE.height - PAGE.margin - style.lineHeight;
  createRule(CONTENT_WIDTH, COLORS.border).draw(canvas, PAGE.margin, y - FOOTER_RULE_OFFSET);
  identity.draw(canvas, PAGE.margin, y);
  position.draw(canvas, PAGE.width - PAGE.margin - position.width, y);
}

/** Across the page, and again in the top margin, where no photo can make it hard to read. */
export function drawWatermark({ fonts }: ReportContext, canvas: Canvas): void {
  const banner = createPanel(createText(fonts, WATERMARK, BANNER_TEXT), BANNER_PANEL);
  banner.draw(canvas, (PAGE.width - banner.width) / 2, (PAGE.margin - banner.height) / 2);

  const diagonal = createText(fonts, WATERMARK, DIAGONAL_TEXT, PAGE.height);
  canvas.document
    .save()
    .translate(PAGE.width / 2, PAGE.height / 2)
    .rotate(DIAGONAL_ANGLE_DEGREES)
    .fillOpacity(DIAGONAL_OPACITY)
    // Without this, text extraction scatters the rotated letters through the page.
    .markContent('Span', { actual: WATERMARK });
  diagonal.draw(canvas, -diagonal.width / 2, -diagonal.height / 2);
  canvas.document.endMarkedContent().restore();
}
