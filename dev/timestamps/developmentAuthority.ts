import { p256 } from '@noble/curves/nist.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import * as cms from '@peculiar/asn1-cms';
import { ESSCertIDv2, id_aa_signingCertificateV2, SigningCertificateV2 } from '@peculiar/asn1-ess';
import { id_sha256 } from '@peculiar/asn1-rsa';
import { AsnConvert, AsnSerializer, OctetString } from '@peculiar/asn1-schema';
import * as tsp from '@peculiar/asn1-tsp';
import { AlgorithmIdentifier, Certificate } from '@peculiar/asn1-x509';
import { ObjectIdentifier, Set as AsnSet } from 'asn1js';

import { createNonce } from '../../src/evidence/timestamp/timestampRequest';
import { SIGNER_CERTIFICATE_PEM, SIGNER_PRIVATE_KEY_HEX } from './developmentCredentials';

/** Under the arc that ITU-T X.660 reserves for examples. */
const POLICY_OID = '2.999.1';
const ECDSA_WITH_SHA256_OID = '1.2.840.10045.4.3.2';

const encodedCertificate = Uint8Array.from(
  atob(SIGNER_CERTIFICATE_PEM.replace(/-----.*-----|\s/g, '')),
  (character) => character.charCodeAt(0),
);
const certificate = AsnConvert.parse(encodedCertificate, Certificate);
const digestAlgorithm = new AlgorithmIdentifier({ algorithm: id_sha256 });

/** Answers a DER `TimeStampReq` with a granted DER `TimeStampResp`. */
export function grantRequest(request: Uint8Array, now: Date): Uint8Array {
  const { messageImprint, nonce } = AsnConvert.parse(request, tsp.TimeStampReq);
  const tstInfo = new tsp.TSTInfo({
    policy: POLICY_OID,
    messageImprint,
    serialNumber: Uint8Array.from(hexToBytes(createNonce())).buffer,
    // Whole seconds, as the default authority reports them.
    genTime: new Date(Math.floor(now.getTime() / 1_000) * 1_000),
    nonce,
  });
  const timeStampToken = new tsp.TimeStampToken({
    contentType: cms.id_signedData,
    content: AsnConvert.serialize(signTstInfo(AsnConvert.serialize(tstInfo))),
  });
  const status = new tsp.PKIStatusInfo({ status: tsp.PKIStatus.granted });
  return new Uint8Array(AsnConvert.serialize(new tsp.TimeStampResp({ status, timeStampToken })));
}

export function createRejection(statusText: string): Uint8Array {
  const status = new tsp.PKIStatusInfo({
    status: tsp.PKIStatus.rejection,
    statusString: new tsp.PKIFreeText([statusText]),
  });
  return new Uint8Array(AsnConvert.serialize(new tsp.TimeStampResp({ status })));
}

function signTstInfo(encodedTstInfo: ArrayBuffer): cms.SignedData {
  return new cms.SignedData({
    version: cms.CMSVersion.v3,
    digestAlgorithms: new cms.DigestAlgorithmIdentifiers([digestAlgorithm]),
    encapContentInfo: new cms.EncapsulatedContentInfo({
      eContentType: tsp.id_ct_tstInfo,
      eContent: new cms.EncapsulatedContent({ single: new OctetString(encodedTstInfo) }),
    }),
    certificates: new cms.CertificateSet([new cms.CertificateChoices({ certificate })]),
    signerInfos: new cms.SignerInfos([createSignerInfo(createSignedAttributes(encodedTstInfo))]),
  });
}

/** In DER order, which for these three is the order of their lengths. */
function createSignedAttributes(encodedTstInfo: ArrayBuffer): cms.Attribute[] {
  const contentType = new ObjectIdentifier({ value: tsp.id_ct_tstInfo });
  const messageDigest = new OctetString(sha256(new Uint8Array(encodedTstInfo)));
  const signingCertificate = new SigningCertificateV2({
    certs: [new ESSCertIDv2({ certHash: new OctetString(sha256(encodedCertificate)) })],
  });
  return [
    createAttribute(cms.id_contentType, contentType.toBER()),
    createAttribute(cms.id_messageDigest, AsnConvert.serialize(messageDigest)),
    createAttribute(id_aa_signingCertificateV2, AsnConvert.serialize(signingCertificate)),
  ];
}

function createAttribute(attrType: string, encodedValue: ArrayBuffer): cms.Attribute {
  return new cms.Attribute({ attrType, attrValues: [encodedValue] });
}

function createSignerInfo(signedAttrs: cms.Attribute[]): cms.SignerInfo {
  const { issuer, serialNumber } = certificate.tbsCertificate;
  const attributeSet = new AsnSet({ value: signedAttrs.map((item) => AsnSerializer.toASN(item)) });
  const message = new Uint8Array(attributeSet.toBER());
  const signature = p256.sign(message, hexToBytes(SIGNER_PRIVATE_KEY_HEX), { format: 'der' });
  return new cms.SignerInfo({
    version: cms.CMSVersion.v1,
    sid: new cms.SignerIdentifier({
      issuerAndSerialNumber: new cms.IssuerAndSerialNumber({ issuer, serialNumber }),
    }),
    digestAlgorithm,
    signedAttrs,
    signatureAlgorithm: new AlgorithmIdentifier({ algorithm: ECDSA_WITH_SHA256_OID }),
    signature: new OctetString(signature),
  });
}
