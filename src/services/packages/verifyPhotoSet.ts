import { describePhotoSet } from '../../domain/labels';
import { computeManifestHash } from '../../evidence/manifestText';
import type { Manifest, ManifestPhotoSet } from '../../evidence/package/manifestSchema';
import { getTokenPath, MANIFEST_JSON_PATH } from '../../evidence/package/packageLayout';
import { TimestampError } from '../../evidence/timestamp/TimestampError';
import { MAX_TIMESTAMP_RESPONSE_BYTES } from '../../evidence/timestamp/timestampLimits';
import type { ExtractedPackage } from './extractedPackage';
import type { PackageProblem, PhotoSetCheck, TimestampCheck } from './types';

interface TimestampOutcome {
  timestamp: TimestampCheck;
  problems: PackageProblem[];
}

export function describeManifestSet({ stage, addendumNumber }: ManifestPhotoSet): string {
  return describePhotoSet({ stageKind: stage, addendumNumber });
}

/** Recomputes the set's manifest hash and verifies its token against it. */
export async function verifyPhotoSet(
  extracted: ExtractedPackage,
  manifest: Manifest,
  photoSet: ManifestPhotoSet,
): Promise<{ check: PhotoSetCheck; problems: PackageProblem[] }> {
  const label = describeManifestSet(photoSet);
  const photos = manifest.photos.filter((photo) => photo.photoSet === photoSet.name);
  const manifestHash = computeManifestHash(photos);

  const { timestamp, problems } = await verifyTimestamp(extracted, photoSet, manifestHash);
  if (photoSet.manifestHash !== null && photoSet.manifestHash !== manifestHash) {
    const reason = `The photos it lists for ${label} don’t match the fingerprint of that set.`;
    problems.push({ path: MANIFEST_JSON_PATH, reason });
  }
  const { utcOffsetMinutes } = photoSet;
  return { check: { label, photoCount: photos.length, utcOffsetMinutes, timestamp }, problems };
}

async function verifyTimestamp(
  extracted: ExtractedPackage,
  photoSet: ManifestPhotoSet,
  manifestHash: string,
): Promise<TimestampOutcome> {
  const { timestamp } = photoSet;
  if (timestamp?.status !== 'granted') {
    return { timestamp: { status: timestamp?.status ?? 'unfinished' }, problems: [] };
  }
  const tokenPath = getTokenPath(photoSet.name);
  if ((await extracted.findAbsolutePath(tokenPath)) === null) {
    // `verifyFiles` reports the missing file.
    return { timestamp: { status: 'invalid' }, problems: [] };
  }

  try {
    const token = await verifyTokenFile(extracted, tokenPath, manifestHash);
    if (token.genTime !== timestamp.genTime) {
      const reason = `It dates the timestamp of ${describeManifestSet(photoSet)} ${timestamp.genTime}, but the timestamp itself says ${token.genTime}.`;
      return rejectTimestamp({ path: MANIFEST_JSON_PATH, reason });
    }
    return { timestamp: { status: 'verified', ...token }, problems: [] };
  } catch (error) {
    if (error instanceof TimestampError) {
      return rejectTimestamp({ path: tokenPath, reason: error.message });
    }
    throw error;
  }
}

async function verifyTokenFile(extracted: ExtractedPackage, path: string, manifestHash: string) {
  const response = await extracted.readBytes(path, MAX_TIMESTAMP_RESPONSE_BYTES);
  if (!response) {
    throw new TimestampError('tooLarge');
  }
  // Loaded on first use, to keep ASN.1 and curve setup out of the launch.
  const { verifyTimestampResponse } =
    await import('../../evidence/timestamp/verifyTimestampResponse');
  return verifyTimestampResponse(response, { manifestHash });
}

function rejectTimestamp(problem: PackageProblem): TimestampOutcome {
  return { timestamp: { status: 'invalid' }, problems: [problem] };
}
