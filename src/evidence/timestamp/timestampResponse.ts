import { bytesToHex } from '@noble/hashes/utils.js';
import { type ContentInfo, id_signedData, SignedData, type SignerInfo } from '@peculiar/asn1-cms';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
  id_ct_tstInfo,
  PKIStatus,
  type PKIStatusInfo,
  TimeStampResp,
  TSTInfo,
} from '@peculiar/asn1-tsp';
import { type AsnType, Constructed, fromBER } from 'asn1js';

import type { Instant } from '../../domain/types';
import { TimestampError } from './TimestampError';

const CONTEXT_SPECIFIC_CLASS = 3;
const SET_TAG = 0x31;
const MAX_STATUS_TEXT_LENGTH = 200;

/** An RFC 3161 token whose signature has not been verified. */
export interface TimestampToken {
  imprintAlgorithmOid: string;
  /** Lowercase hex, as is `nonce`. */
  imprint: string;
  nonce: string | null;
  genTime: Instant;
  signerInfo: SignerInfo;
  /** The signature covers exact octets, so these three keep the encoding that was received. */
  encodedTstInfo: Uint8Array;
  encodedSignedAttributes: Uint8Array;
  encodedCertificates: Uint8Array[];
}

/** Parses a DER `TimeStampResp`. Throws a `refused` TimestampError unless its status is granted. */
export function parseTimestampResponse(response: Uint8Array): TimestampToken {
  const { status, timeStampToken } = AsnConvert.parse(response, TimeStampResp);
  if (status.status !== PKIStatus.granted && status.status !== PKIStatus.grantedWithMods) {
    throw new TimestampError('refused', { detail: describeStatus(status) });
  }
  if (!timeStampToken) {
    throw new TimestampError('malformed');
  }
  return parseTimestampToken(timeStampToken);
}

export function parseTimestampToken({ contentType, content }: ContentInfo): TimestampToken {
  const { encapContentInfo, signerInfos } = AsnConvert.parse(content, SignedData);
  const tstInfoOctets = encapContentInfo.eContent?.single;
  const [signerInfo] = signerInfos;
  const isTimestamp =
    contentType === id_signedData && encapContentInfo.eContentType === id_ct_tstInfo;
  if (!isTimestamp || !tstInfoOctets || !signerInfo || signerInfos.length > 1) {
    throw new TimestampError('malformed');
  }

  const { messageImprint, nonce, genTime } = AsnConvert.parse(tstInfoOctets.buffer, TSTInfo);
  return {
    imprintAlgorithmOid: messageImprint.hashAlgorithm.algorithm,
    imprint: bytesToHex(new Uint8Array(messageImprint.hashedMessage.buffer)),
    nonce: nonce ? bytesToHex(new Uint8Array(nonce)) : null,
    genTime: genTime.toISOString(),
    signerInfo,
    encodedTstInfo: new Uint8Array(tstInfoOctets.buffer),
    ...readEncodedFields(content),
  };
}

function describeStatus({ status, statusString, failInfo }: PKIStatusInfo): string {
  const text = statusString?.join(' ') || failInfo?.toJSON().join(', ') || `status ${status}`;
  return text.replace(/\s+/g, ' ').trim().slice(0, MAX_STATUS_TEXT_LENGTH);
}

/** The schema parser drops the original octets, so these fields come from the ASN.1 tree. */
function readEncodedFields(encodedSignedData: ArrayBuffer) {
  const signedData = fromBER(encodedSignedData).result;
  const [signerInfo] = getChildren(getChildren(signedData).at(-1));
  const signedAttributes = findFirstTaggedField(signerInfo);
  if (!signedAttributes) {
    throw new TimestampError('malformed');
  }

  // RFC 5652 section 5.4: the attributes are signed with the SET tag in place of their [0] tag.
  const encodedSignedAttributes = Uint8Array.from(signedAttributes.valueBeforeDecodeView);
  encodedSignedAttributes[0] = SET_TAG;
  const encodedCertificates = getChildren(findFirstTaggedField(signedData)).map(
    (certificate) => certificate.valueBeforeDecodeView,
  );
  return { encodedSignedAttributes, encodedCertificates };
}

function getChildren(node: AsnType | undefined): AsnType[] {
  return node instanceof Constructed ? node.valueBlock.value : [];
}

/** The constructed field tagged [0]: `certificates` in SignedData, `signedAttrs` in SignerInfo. */
function findFirstTaggedField(node: AsnType | undefined): AsnType | undefined {
  return getChildren(node).find(
    ({ idBlock }) =>
      idBlock.tagClass === CONTEXT_SPECIFIC_CLASS &&
      idBlock.tagNumber === 0 &&
      idBlock.isConstructed,
  );
}
