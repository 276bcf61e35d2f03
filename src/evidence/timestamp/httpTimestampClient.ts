import { concatBytes } from '@noble/hashes/utils.js';

import type { TimestampClient } from '../../platform/timestampClient';
import { createTimestampClient } from './createTimestampClient';
import { TimestampError } from './TimestampError';
import { MAX_TIMESTAMP_RESPONSE_BYTES, TIMESTAMP_TIMEOUT_MS } from './timestampLimits';

/** An RFC 3161 client that posts to `url`. */
export function createHttpTimestampClient(
  url: string,
  timeoutMs = TIMESTAMP_TIMEOUT_MS,
): TimestampClient {
  return createTimestampClient(new URL(url).hostname, (request) =>
    postRequest(url, request, timeoutMs),
  );
}

async function postRequest(
  url: string,
  request: Uint8Array<ArrayBuffer>,
  timeoutMs: number,
): Promise<Uint8Array | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/timestamp-query',
        Accept: 'application/timestamp-reply',
      },
      body: request,
      // A cookie would let the authority link one renter's requests.
      credentials: 'omit',
      signal: controller.signal,
    });
    if (!response.ok) {
      throw new TimestampError('httpError', { detail: `HTTP ${response.status}` });
    }
    return await readLimitedBody(response);
  } catch (error) {
    if (error instanceof TimestampError) {
      // Stops the download of a body that will not be read.
      controller.abort();
      throw error;
    }
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** On the phone the global `fetch` is Expo's, which streams response bodies. */
async function readLimitedBody({ body }: Response): Promise<Uint8Array> {
  if (!body) {
    throw new TimestampError('malformed');
  }
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  let byteLength = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    byteLength += result.value.byteLength;
    if (byteLength > MAX_TIMESTAMP_RESPONSE_BYTES) {
      throw new TimestampError('tooLarge');
    }
    chunks.push(result.value);
  }
  return concatBytes(...chunks);
}
