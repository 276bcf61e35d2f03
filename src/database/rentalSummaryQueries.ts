import {
  and,
  count,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  notInArray,
  or,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { GUIDED_SLOT_KEYS, isPaperworkSlot, SLOT_KEYS, type SlotKey } from '../domain/slots';
import type { RentalSummary, StageKind } from '../domain/types';
import type { Transaction } from './database';
import { getInsertionOrder } from './insertionOrder';
import { photos, photoSets, rentals, stages } from './schema';

const COVER_SLOT_KEY: SlotKey = 'exterior_front_left';
const NO_LIMIT = Number.MAX_SAFE_INTEGER;

const pickupStage = alias(stages, 'pickup_stage');
const returnStage = alias(stages, 'return_stage');
const coverPhoto = alias(photos, 'cover_photo');

type StageAlias = typeof pickupStage | typeof returnStage;

function matchStage(stage: StageAlias, kind: StageKind) {
  return and(eq(stage.rentalId, rentals.id), eq(stage.kind, kind));
}

function selectStageSummary(tx: Transaction, stage: StageAlias) {
  const guidedShotCount = tx
    .select({ photoCount: count() })
    .from(photoSets)
    .innerJoin(photos, eq(photos.photoSetId, photoSets.id))
    .where(
      and(
        eq(photoSets.stageId, stage.id),
        eq(photoSets.addendumNumber, 0),
        inArray(photos.slotKey, GUIDED_SLOT_KEYS),
        isNull(photos.replacedAt),
        isNull(photos.deletedAt),
      ),
    );
  return {
    status: stage.status,
    startedAt: stage.startedAt,
    finishedAt: stage.finishedAt,
    utcOffsetMinutes: stage.utcOffsetMinutes,
    guidedShotCount: sql<number>`${guidedShotCount}`,
  };
}

/** The three-quarter view if there is one, otherwise the first photo. Never paperwork. */
function selectCoverPhotoId(tx: Transaction) {
  return tx
    .select({ id: photos.id })
    .from(stages)
    .innerJoin(photos, eq(photos.stageId, stages.id))
    .where(
      and(
        eq(stages.rentalId, rentals.id),
        isNotNull(photos.filePath),
        isNull(photos.replacedAt),
        notInArray(photos.slotKey, SLOT_KEYS.filter(isPaperworkSlot)),
      ),
    )
    .orderBy(desc(eq(photos.slotKey, COVER_SLOT_KEY)), getInsertionOrder(photos))
    .limit(1);
}

function selectOpenAddenda(tx: Transaction) {
  return tx
    .select({ id: photoSets.id })
    .from(photoSets)
    .where(
      and(
        or(eq(photoSets.stageId, pickupStage.id), eq(photoSets.stageId, returnStage.id)),
        gt(photoSets.addendumNumber, 0),
        isNull(photoSets.finishedAt),
      ),
    );
}

const NEWEST_FIRST = [desc(rentals.createdAt), desc(getInsertionOrder(rentals))];

/** With the limit on the outer query, SQLite would summarise every rental before it sorts them. */
function selectNewestRentalIds(tx: Transaction, limit: number) {
  return tx
    .select({ id: rentals.id })
    .from(rentals)
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

/** Newest first. One statement, whose cost depends on `limit` and not on the number of rentals. */
export async function listRentalSummaries(
  tx: Transaction,
  limit = NO_LIMIT,
): Promise<RentalSummary[]> {
  const rows = await tx
    .select({
      rental: rentals,
      pickup: selectStageSummary(tx, pickupStage),
      return: selectStageSummary(tx, returnStage),
      hasUnfinishedAddendum: sql`exists ${selectOpenAddenda(tx)}`.mapWith(Boolean),
      coverPhoto: { id: coverPhoto.id, source: coverPhoto.source },
    })
    .from(rentals)
    .innerJoin(pickupStage, matchStage(pickupStage, 'pickup'))
    .innerJoin(returnStage, matchStage(returnStage, 'return'))
    .leftJoin(coverPhoto, eq(coverPhoto.id, selectCoverPhotoId(tx)))
    .where(inArray(rentals.id, selectNewestRentalIds(tx, limit)))
    .orderBy(...NEWEST_FIRST);

  return rows.map((row) => ({
    rental: row.rental,
    stages: { pickup: row.pickup, return: row.return },
    hasUnfinishedAddendum: row.hasUnfinishedAddendum,
    coverPhoto: row.coverPhoto,
  }));
}
