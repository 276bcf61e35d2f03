import { EXPORT_ERROR_TEXT } from './exportErrors';
import { PACKAGE_ERROR_TEXT } from './packageErrors';
import { PURCHASE_ERROR_TEXT } from './purchaseErrors';
import { RENTAL_ERROR_TEXT } from './rentalErrors';

const ERROR_TEXT = {
  ...RENTAL_ERROR_TEXT,
  ...EXPORT_ERROR_TEXT,
  ...PACKAGE_ERROR_TEXT,
  ...PURCHASE_ERROR_TEXT,
  storageFull: 'This phone is out of storage. Free up some space and try again.',
  unexpected: 'Something went wrong. Nothing you saved was lost. Try again.',
};

export type ErrorCode = keyof typeof ERROR_TEXT;

/** An expected failure. `code` selects the text that the renter reads; `message` is technical. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** A serialisable description of any thrown value. */
export interface Failure {
  code: ErrorCode;
  userMessage: string;
  technicalMessage: string;
}

export function toFailure(error: unknown): Failure {
  const code = error instanceof AppError ? error.code : 'unexpected';
  return {
    code,
    userMessage: ERROR_TEXT[code],
    technicalMessage: error instanceof Error ? error.message : String(error),
  };
}
