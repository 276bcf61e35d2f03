import { z } from 'zod';

import { noteSchema } from './textFields';
import { HANDOVER_METHODS, ODOMETER_UNITS, type RentalRecord, type StageKind } from './types';

const MAX_ODOMETER_READING = 9_999_999;

/** Plain digits, or groups with one kind of separator. Groups of two are used in India. */
const WHOLE_NUMBER_PATTERN = /^\d+$|^\d{1,3}([,.'’٬\s])(\d{2,3}\1)*\d{3}$/;

/** Arabic-Indic, Persian and full-width digits. In each range, zero is at a multiple of 16. */
const NON_ASCII_DIGIT_PATTERN = /[٠-٩۰-۹０-９]/g;

/** Reads "18204", "18,204", "18 204" and "18.204" as 18204. Returns null for any other text. */
function parseWholeNumber(text: string): number | null {
  const asciiText = text
    .trim()
    .replace(NON_ASCII_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
  return WHOLE_NUMBER_PATTERN.test(asciiText) ? Number(asciiText.replace(/\D/g, '')) : null;
}

function defineWholeNumber(maxValue: number, message: string) {
  return z
    .union([z.string(), z.number(), z.null()])
    .transform((value) => {
      if (typeof value !== 'string') {
        return value;
      }
      return value.trim() === '' ? null : (parseWholeNumber(value) ?? NaN);
    })
    .pipe(z.int(message).min(0, message).max(maxValue, message).nullable());
}

/** Accepts the form's values and also its own output. */
export const stageFieldsSchema = z.object({
  odometerReading: defineWholeNumber(MAX_ODOMETER_READING, 'Enter a whole number, like 18204.'),
  odometerUnit: z.enum(ODOMETER_UNITS),
  energyLevelPercent: defineWholeNumber(100, 'Enter a whole number from 0 to 100.'),
  handoverMethod: z.enum(HANDOVER_METHODS).nullable(),
  note: noteSchema,
});

export type StageFieldsInput = z.input<typeof stageFieldsSchema>;
export type StageFields = z.output<typeof stageFieldsSchema>;

export function toStageFormValues(record: RentalRecord, stageKind: StageKind) {
  const stage = record.stages[stageKind];
  return {
    odometerReading: String(stage.odometerReading ?? ''),
    odometerUnit: record.rental.odometerUnit,
    energyLevelPercent: String(stage.energyLevelPercent ?? ''),
    handoverMethod: stage.handoverMethod,
    note: stage.note ?? '',
  } satisfies StageFieldsInput;
}
