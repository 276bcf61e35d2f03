import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import { sha256 } from '@peculiar/asn1-rsa';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import { MessageImprint, TimeStampReq } from '@peculiar/asn1-tsp';

const NONCE_RANDOM_BYTE_COUNT = 8;

export interface TimestampRequest {
  /** SHA-256, in lowercase hex. */
  manifestHash: string;
  /** The content octets of the DER INTEGER, in lowercase hex. */
  nonce: string;
}

/** The leading 01 keeps the INTEGER positive and minimal, so an authority echoes the same octets. */
export function createNonce(): string {
  return `01${bytesToHex(randomBytes(NONCE_RANDOM_BYTE_COUNT))}`;
}

/** Encodes an RFC 3161 `TimeStampReq` that holds only the imprint, the nonce and `certReq`. */
export function encodeTimestampRequest({
  manifestHash,
  nonce,
}: TimestampRequest): Uint8Array<ArrayBuffer> {
  const request = new TimeStampReq({
    messageImprint: new MessageImprint({
      hashAlgorithm: sha256,
      hashedMessage: new OctetString(hexToBytes(manifestHash)),
    }),
    nonce: Uint8Array.from(hexToBytes(nonce)).buffer,
    certReq: true,
  });
  return new Uint8Array(AsnConvert.serialize(request));
}
