import createBidi from 'bidi-js';

/** The Unicode bidirectional algorithm. An odd embedding level runs right to left. */
export const bidi = createBidi();

export function isRightToLeftLevel(level: number): boolean {
  return level % 2 === 1;
}
