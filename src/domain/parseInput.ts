import { z } from 'zod';

import { AppError } from './errors/AppError';

/** Parses a service's input. The failure names each invalid field but none of the renter's text. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  errorCode: 'invalidInput' | 'noteTooLong' = 'invalidInput',
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new AppError(errorCode, z.prettifyError(result.error));
  }
  return result.data;
}
