import type { Instant } from '../domain/types';

export type TimestampResult =
  /** `response` is the verified DER `TimeStampResp`: the content of a `.tsr` file. */
  | { outcome: 'granted'; response: Uint8Array; genTime: Instant }
  /** The authority refused, or its reply is not a valid token for the request. */
  | { outcome: 'failed'; message: string }
  /** A network error or a timeout. */
  | { outcome: 'unreachable' };

export interface TimestampClient {
  /** The authority's host name. */
  readonly authority: string;
  requestTimestamp(manifestHash: string): Promise<TimestampResult>;
}
