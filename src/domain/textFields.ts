import { z } from 'zod';

import { formatNumber } from './format';
import { MAX_NOTE_LENGTH } from './limits';

/** Counts code points, as zod's `max` and SQLite's `length` do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trimmed text of at most `maxLength` code points. NUL is removed, as SQLite would end there. */
export function defineText(maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\0', '').trim())
    .max(maxLength, {
      error: () => `Use at most ${formatNumber(maxLength)} characters.`,
    });
}

/** Like `defineText`, but blank text becomes null. */
export function defineNullableText(maxLength: number) {
  return defineText(maxLength)
    .nullable()
    .transform((text) => text || null);
}

export const noteSchema = defineNullableText(MAX_NOTE_LENGTH);
