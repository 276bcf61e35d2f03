import { id_sha256 } from '@peculiar/asn1-rsa';

import type { Instant } from '../../domain/types';
import { TimestampError } from './TimestampError';
import { parseTimestampResponse } from './timestampResponse';
import { verifyTokenSignature } from './tokenSignature';

export interface VerifiedTimestamp {
  genTime: Instant;
  /** As the signer's certificate states it. Nothing here establishes that the signer is trusted. */
  signerName: string;
}

/**
 * Checks a DER `TimeStampResp` for its status, imprint, nonce and signature, and throws only
 * TimestampError. Omit `nonce` for a stored response, whose request no longer exists.
 */
export function verifyTimestampResponse(
  response: Uint8Array,
  expected: { manifestHash: string; nonce?: string },
): VerifiedTimestamp {
  try {
    const token = parseTimestampResponse(response);
    if (token.imprintAlgorithmOid !== id_sha256 || token.imprint !== expected.manifestHash) {
      throw new TimestampError('wrongImprint');
    }
    if (expected.nonce !== undefined && token.nonce !== expected.nonce) {
      throw new TimestampError('wrongNonce');
    }
    return { genTime: token.genTime, ...verifyTokenSignature(token) };
  } catch (error) {
    // The ASN.1 and key parsers throw plain errors on bytes that they cannot decode.
    throw error instanceof TimestampError
      ? error
      : new TimestampError('malformed', { cause: error });
  }
}
