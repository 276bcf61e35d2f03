import type { SerializedError } from '@reduxjs/toolkit';

import { type Failure, toFailure } from '../domain/errors/AppError';

/** The `error` of any query or mutation result. */
export type QueryError = Failure | SerializedError;

export function getUserMessage(error: QueryError): string {
  return 'userMessage' in error ? error.userMessage : toFailure(error).userMessage;
}
