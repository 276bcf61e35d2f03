/** PDF measures glyphs in thousandths of an em. */
export const GLYPH_UNITS_PER_EM = 1000;

/** `value` as a PDF operand. */
export function formatOperand(value: number): string {
  return String(Math.round(value * 1000) / 1000);
}

/** `value` as the four hexadecimal digits of a two-byte code. */
export function formatCode(value: number): string {
  return value.toString(16).padStart(4, '0');
}

/** The operator that sets the fill colour to `color`, given as `#RRGGBB`. */
export function formatFillColor(color: string): string {
  const channels = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);
  return `${channels.map(formatOperand).join(' ')} rg`;
}
