import { equalBytes } from '@noble/curves/utils.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { id_contentType, id_messageDigest } from '@peculiar/asn1-cms';
import {
  id_aa_signingCertificate,
  id_aa_signingCertificateV2,
  SigningCertificate,
  SigningCertificateV2,
} from '@peculiar/asn1-ess';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import { id_ct_tstInfo } from '@peculiar/asn1-tsp';
import { Certificate, type Name } from '@peculiar/asn1-x509';
import { fromBER, ObjectIdentifier } from 'asn1js';

import { getDigestAlgorithm, isSignatureValid } from './signatureAlgorithms';
import { TimestampError } from './TimestampError';
import type { TimestampToken } from './timestampResponse';

const COMMON_NAME_OID = '2.5.4.3';
const ORGANIZATION_NAME_OID = '2.5.4.10';
const MAX_SIGNER_NAME_LENGTH = 200;

/** RFC 2634 identifies the signer's certificate by SHA-1, and RFC 5035 by any digest. */
const CERTIFICATE_DIGESTS = [sha1, sha256, sha384, sha512];

/**
 * Verifies the token against the signer certificate that it embeds, and returns that certificate's
 * subject. It builds no chain to a root, so the name is only what the certificate states.
 */
export function verifyTokenSignature(token: TimestampToken): { signerName: string } {
  const { subject, subjectPublicKeyInfo } = getSignerCertificate(token).tbsCertificate;
  const { signature, digestAlgorithm, signatureAlgorithm } = token.signerInfo;
  const signedAttributes = {
    message: token.encodedSignedAttributes,
    signature: new Uint8Array(signature.buffer),
    digestAlgorithmOid: digestAlgorithm.algorithm,
    signatureAlgorithmOid: signatureAlgorithm.algorithm,
  };
  if (!isTstInfoSigned(token) || !isSignatureValid(signedAttributes, subjectPublicKeyInfo)) {
    throw new TimestampError('badSignature');
  }
  return { signerName: describeSubject(subject) };
}

function findSignedAttribute(token: TimestampToken, oid: string): ArrayBuffer | undefined {
  return token.signerInfo.signedAttrs?.find(({ attrType }) => attrType === oid)?.attrValues[0];
}

/** The signature covers only the attributes, which must therefore name this exact TSTInfo. */
function isTstInfoSigned(token: TimestampToken): boolean {
  const encodedContentType = findSignedAttribute(token, id_contentType);
  const encodedDigest = findSignedAttribute(token, id_messageDigest);
  if (!encodedContentType || !encodedDigest) {
    return false;
  }
  const contentType = fromBER(encodedContentType).result;
  const signedDigest = new Uint8Array(AsnConvert.parse(encodedDigest, OctetString).buffer);
  const { computeDigest } = getDigestAlgorithm(token.signerInfo.digestAlgorithm.algorithm);
  return (
    contentType instanceof ObjectIdentifier &&
    contentType.getValue() === id_ct_tstInfo &&
    equalBytes(signedDigest, computeDigest(token.encodedTstInfo))
  );
}

/** Selects by the signed certificate digest, so an edited or substituted certificate never matches. */
function getSignerCertificate(token: TimestampToken): Certificate {
  const signedDigest = getSignerCertificateDigest(token);
  const computeDigest = CERTIFICATE_DIGESTS.find(
    ({ outputLen }) => outputLen === signedDigest.length,
  );
  const encodedCertificate = token.encodedCertificates.find(
    (candidate) => computeDigest && equalBytes(computeDigest(candidate), signedDigest),
  );
  if (!encodedCertificate) {
    throw new TimestampError('missingCertificate');
  }
  return AsnConvert.parse(encodedCertificate, Certificate);
}

function getSignerCertificateDigest(token: TimestampToken): Uint8Array {
  const version2 = findSignedAttribute(token, id_aa_signingCertificateV2);
  const version1 = findSignedAttribute(token, id_aa_signingCertificate);
  const attribute = version2
    ? AsnConvert.parse(version2, SigningCertificateV2)
    : version1 && AsnConvert.parse(version1, SigningCertificate);
  const signerCertificateId = attribute?.certs[0];
  if (!signerCertificateId) {
    throw new TimestampError('malformed');
  }
  return new Uint8Array(signerCertificateId.certHash.buffer);
}

/** The common name and the organisation, for example "www.freetsa.org, Free TSA". */
function describeSubject(subject: Name): string {
  const attributes = Array.from(subject).flatMap((relativeName) => Array.from(relativeName));
  const names = [COMMON_NAME_OID, ORGANIZATION_NAME_OID].map((oid) =>
    attributes.find(({ type }) => type === oid)?.value.toString(),
  );
  return names.filter(Boolean).join(', ').slice(0, MAX_SIGNER_NAME_LENGTH) || 'an unnamed signer';
}
