import type { TimestampClient } from '../../platform/timestampClient';
import { TimestampError } from './TimestampError';

/**
 * Delivers a DER `TimeStampReq` and resolves to the reply, or to null if the authority is
 * unreachable. Rejects with a TimestampError if the reply is unacceptable.
 */
export type TimestampTransport = (request: Uint8Array<ArrayBuffer>) => Promise<Uint8Array | null>;

/** The RFC 3161 exchange, independent of how the bytes travel. */
export function createTimestampClient(
  authority: string,
  sendRequest: TimestampTransport,
): TimestampClient {
  return {
    authority,
    async requestTimestamp(manifestHash) {
      // Loaded on first use, to keep ASN.1 and curve setup out of the launch.
      const { createNonce, encodeTimestampRequest } = await import('./timestampRequest');
      const { verifyTimestampResponse } = await import('./verifyTimestampResponse');

      const request = { manifestHash, nonce: createNonce() };
      try {
        const response = await sendRequest(encodeTimestampRequest(request));
        if (!response) {
          return { outcome: 'unreachable' };
        }
        const { genTime } = verifyTimestampResponse(response, request);
        return { outcome: 'granted', response, genTime };
      } catch (error) {
        if (error instanceof TimestampError) {
          return { outcome: 'failed', message: error.message };
        }
        throw error;
      }
    },
  };
}
