import { p256, p384, p521 } from '@noble/curves/nist.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import {
  id_rsaEncryption,
  id_RSASSA_PSS,
  id_sha256,
  id_sha384,
  id_sha512,
  RSAPublicKey,
} from '@peculiar/asn1-rsa';
import { AsnConvert } from '@peculiar/asn1-schema';
import type { SubjectPublicKeyInfo } from '@peculiar/asn1-x509';
import { fromBER, ObjectIdentifier } from 'asn1js';
import { PKCS1_SHA256, PKCS1_SHA384, PKCS1_SHA512 } from 'micro-rsa-dsa-dh/rsa.js';

import { TimestampError } from './TimestampError';

const DIGEST_ALGORITHMS = new Map([
  [id_sha256, { computeDigest: sha256, rsaScheme: PKCS1_SHA256 }],
  [id_sha384, { computeDigest: sha384, rsaScheme: PKCS1_SHA384 }],
  [id_sha512, { computeDigest: sha512, rsaScheme: PKCS1_SHA512 }],
]);

const CURVES = new Map([
  ['1.2.840.10045.3.1.7', p256],
  ['1.3.132.0.34', p384],
  ['1.3.132.0.35', p521],
]);

export interface SignedMessage {
  message: Uint8Array;
  signature: Uint8Array;
  digestAlgorithmOid: string;
  signatureAlgorithmOid: string;
}

export function getDigestAlgorithm(oid: string) {
  const algorithm = DIGEST_ALGORITHMS.get(oid);
  if (!algorithm) {
    throw new TimestampError('unsupportedAlgorithm', { detail: oid });
  }
  return algorithm;
}

/** Supports RSASSA-PKCS1-v1_5 and ECDSA on the NIST curves, in JavaScript: Hermes has no WebCrypto. */
export function isSignatureValid(signed: SignedMessage, publicKey: SubjectPublicKeyInfo): boolean {
  if (signed.signatureAlgorithmOid === id_RSASSA_PSS) {
    throw new TimestampError('unsupportedAlgorithm', { detail: 'RSA-PSS' });
  }
  return publicKey.algorithm.algorithm === id_rsaEncryption
    ? isRsaSignatureValid(signed, publicKey)
    : isEcdsaSignatureValid(signed, publicKey);
}

function isRsaSignatureValid(signed: SignedMessage, publicKey: SubjectPublicKeyInfo): boolean {
  const { modulus, publicExponent } = AsnConvert.parse(publicKey.subjectPublicKey, RSAPublicKey);
  const key = {
    n: bytesToNumberBE(new Uint8Array(modulus)),
    e: bytesToNumberBE(new Uint8Array(publicExponent)),
  };
  const { rsaScheme } = getDigestAlgorithm(signed.digestAlgorithmOid);
  return rsaScheme.verify(key, signed.message, signed.signature);
}

function isEcdsaSignatureValid(signed: SignedMessage, publicKey: SubjectPublicKeyInfo): boolean {
  const digest = getDigestAlgorithm(signed.digestAlgorithmOid).computeDigest(signed.message);
  const point = new Uint8Array(publicKey.subjectPublicKey);
  // CMS allows either value of s, and real authorities emit both.
  const options = { format: 'der', prehash: false, lowS: false } as const;
  return getCurve(publicKey).verify(signed.signature, digest, point, options);
}

function getCurve({ algorithm }: SubjectPublicKeyInfo) {
  const parameters = algorithm.parameters && fromBER(algorithm.parameters).result;
  const oid = parameters instanceof ObjectIdentifier ? parameters.getValue() : algorithm.algorithm;
  const curve = CURVES.get(oid);
  if (!curve) {
    throw new TimestampError('unsupportedAlgorithm', { detail: oid });
  }
  return curve;
}
