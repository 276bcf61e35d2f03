import createBidi from 'bidi-js';

/** The Unicode bidirectional algorithm. An odd embedding level runs right to left. */
export const bidi = createBidi();

export function isRightToLeftLevel(level: number): boolean {
  return level % 2 === 1;
}

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps right-to-left `text` from reordering the digits that follow it on the same line. */
export function isolateDirection(text: string): string {
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
