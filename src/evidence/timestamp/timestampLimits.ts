import { MEGABYTE } from '../../domain/limits';

/** Covers the whole exchange, including reading the response body. */
export const TIMESTAMP_TIMEOUT_MS = 20_000;

export const MAX_TIMESTAMP_RESPONSE_BYTES = MEGABYTE;

/** Sectigo, the default authority, asks for this pause between requests. */
export const TIMESTAMP_REQUEST_INTERVAL_MS = 15_000;
