import { MAX_PHOTOS_PER_RENTAL } from '../../domain/limits';
import { getPhotoSetName } from '../../domain/rentalRecord';
import { STAGE_KINDS, type StageKind } from '../../domain/types';
import type {
  Manifest,
  ManifestPhoto,
  ManifestPhotoSet,
} from '../../evidence/package/manifestSchema';
import { ORIGINALS_DIRECTORY } from '../../evidence/package/packageLayout';

/** Each key describes a violation, for the renter. Its value is true if the entry obeys the rule. */
type Rules = Record<string, boolean>;

/**
 * Lists what the schema cannot see: references between entries, and states that the app never
 * produces. A manifest without contradictions can be stored as a rental.
 */
export function findContradictions(manifest: Manifest): string[] {
  const { photoSets, damageMarks, photos } = manifest;
  return [
    ...describeViolations('It', checkLists(manifest)),
    ...STAGE_KINDS.flatMap((kind) =>
      describeViolations(`The ${kind} stage`, checkStage(manifest, kind)),
    ),
    ...photoSets.flatMap((photoSet) =>
      describeViolations(`The set “${photoSet.name}”`, checkPhotoSet(photoSet)),
    ),
    ...damageMarks.flatMap((mark) =>
      describeViolations(`Damage ${mark.number}`, {
        'belongs to a set that is not listed': photoSets.some(({ name }) => name === mark.photoSet),
      }),
    ),
    ...photos.flatMap((photo, index) =>
      describeViolations(`Photo ${index + 1}`, checkPhoto(manifest, photo)),
    ),
  ];
}

function describeViolations(subject: string, rules: Rules): string[] {
  return Object.entries(rules)
    .filter(([, isObeyed]) => !isObeyed)
    .map(([violation]) => `${subject} ${violation}.`);
}

function hasUniqueValues(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

function checkLists({ photoSets, damageMarks, photos }: Manifest): Rules {
  return {
    'lists a set twice': hasUniqueValues(photoSets.map(({ name }) => name)),
    'lists a damage number twice': hasUniqueValues(damageMarks.map(({ number }) => number)),
    'lists a file twice': hasUniqueValues(photos.flatMap(({ file }) => file ?? [])),
    [`lists more than ${MAX_PHOTOS_PER_RENTAL} photos`]:
      photos.filter(({ deletedAt }) => deletedAt === null).length <= MAX_PHOTOS_PER_RENTAL,
  };
}

function checkStage({ stages, photoSets }: Manifest, kind: StageKind): Rules {
  const { status, startedAt, finishedAt, handoverMethod } = stages[kind];
  const stageSets = photoSets.filter(({ stage }) => stage === kind);
  const mainSet = stageSets.find(({ addendumNumber }) => addendumNumber === 0);
  const hasLaterSet = (photoSet: ManifestPhotoSet) =>
    stageSets.some(({ addendumNumber }) => addendumNumber > photoSet.addendumNumber);
  const isFinished = status === 'finished';
  return {
    'has no set of photos': mainSet !== undefined,
    'has times that contradict its status':
      (status === 'notStarted') === (startedAt === null) && isFinished === (finishedAt !== null),
    'and its set disagree on being finished': isFinished === Boolean(mainSet?.finishedAt),
    'has an addendum after an unfinished set': stageSets.every(
      (photoSet) => photoSet.finishedAt !== null || !hasLaterSet(photoSet),
    ),
    'has a handover, which only a return has': kind === 'return' || handoverMethod === null,
    'started before pickup was finished':
      kind === 'pickup' || status === 'notStarted' || stages.pickup.status === 'finished',
  };
}

function checkPhotoSet(photoSet: ManifestPhotoSet): Rules {
  const { name, stage, addendumNumber, finishedAt, manifestHash, timestamp } = photoSet;
  const isFinished = finishedAt !== null;
  return {
    'has a name that contradicts its stage':
      name === getPhotoSetName({ stageKind: stage, addendumNumber }),
    'must have a fingerprint and a timestamp state exactly when it is finished':
      isFinished === (manifestHash !== null) && isFinished === (timestamp !== null),
    'has a timestamp time that contradicts its status':
      (timestamp?.status === 'granted') === Boolean(timestamp?.genTime),
  };
}

function checkPhoto({ photoSets, damageMarks }: Manifest, photo: ManifestPhoto): Rules {
  const photoSet = photoSets.find(({ name }) => name === photo.photoSet);
  const mark = damageMarks.find(({ number }) => number === photo.damageMarkNumber);
  return {
    'belongs to no set of its stage': photoSet?.stage === photo.stage,
    'is filed under the other stage':
      photo.file === null || photo.file.startsWith(`${ORIGINALS_DIRECTORY}/${photo.stage}/`),
    'contradicts the list of damage':
      photo.slotKey === 'damage' ? mark?.zone === photo.zone : photo.damageMarkNumber === null,
    'must have a deletion time exactly when it was deleted':
      (photo.omittedReason === 'deleted') === (photo.deletedAt !== null),
    'has only half of a location': (photo.lat === null) === (photo.lon === null),
  };
}
