import { z } from 'zod';

import { AppError } from '../../domain/errors/AppError';
import {
  FORMAT_VERSION,
  type Manifest,
  manifestSchema,
} from '../../evidence/package/manifestSchema';
import { MANIFEST_JSON_PATH } from '../../evidence/package/packageLayout';
import { findContradictions } from './manifestConsistency';
import type { PackageProblem } from './types';

/** One wrong field can repeat in hundreds of photos, and a few examples name the cause. */
const MAX_REPORTED_REASONS = 5;

const versionSchema = z.object({ formatVersion: z.int().positive() });

export interface ParsedManifest {
  /** Null unless it has the right shape and its entries agree with each other. */
  manifest: Manifest | null;
  problems: PackageProblem[];
}

/** Throws an AppError for a manifest that belongs to another program or to a newer format. */
export function parseManifest(bytes: Uint8Array | null): ParsedManifest {
  const json = bytes ? parseJson(bytes) : undefined;
  if (json === undefined) {
    return rejectManifest(['It can’t be read.']);
  }
  assertSupportedFormat(json);

  const result = manifestSchema.safeParse(json);
  if (!result.success) {
    return rejectManifest(
      result.error.issues.map(({ path }) => `“${z.core.toDotPath(path)}” is missing or not valid.`),
    );
  }
  const contradictions = findContradictions(result.data);
  return contradictions.length > 0
    ? rejectManifest(contradictions)
    : { manifest: result.data, problems: [] };
}

/** Undefined if `bytes` are not JSON. */
function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

function assertSupportedFormat(json: unknown): void {
  const formatVersion = versionSchema.safeParse(json).data?.formatVersion;
  if (formatVersion === undefined) {
    throw new AppError('packageForeign', `${MANIFEST_JSON_PATH} has no formatVersion`);
  }
  if (formatVersion > FORMAT_VERSION) {
    const message = `formatVersion is ${formatVersion}; the newest supported is ${FORMAT_VERSION}`;
    throw new AppError('packageTooNew', message);
  }
}

function rejectManifest(reasons: string[]): ParsedManifest {
  const problems = reasons
    .slice(0, MAX_REPORTED_REASONS)
    .map((reason) => ({ path: MANIFEST_JSON_PATH, reason }));
  return { manifest: null, problems };
}
