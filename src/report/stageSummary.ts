import { formatCoordinates, formatCount, formatNumber } from '../domain/format';
import { HANDOVER_LABELS } from '../domain/labels';
import {
  countGuidedShots,
  getMainPhotoSet,
  getSetPhotos,
  getStagePhotoSets,
  isAddendum,
  isDeleted,
} from '../domain/rentalRecord';
import { getSlot, GUIDED_SLOT_KEYS, type SlotGroup } from '../domain/slots';
import type { Photo, RentalRecord, StageKind } from '../domain/types';
import { describeMissingLocation, findLocatedPhoto, type ReportModel } from './reportModel';
import {
  describeSignature,
  describeTimestamp,
  formatCaptureSpan,
  REPORT_LOCALE,
} from './reportText';

export interface SummaryValue {
  text: string;
  detail?: string | null;
}

/** One row of the first page's table. A null value was not recorded for that stage. */
export interface SummaryRow {
  label: string;
  values: Record<StageKind, SummaryValue | null>;
}

type DescribeStage = (stageKind: StageKind) => SummaryValue | null;

const COUNTED_GROUPS: [SlotGroup, string][] = [
  ['damage', 'damage'],
  ['oftenMissed', 'extra'],
  ['paperwork', 'paperwork'],
];

function createRow(label: string, describeStage: DescribeStage): SummaryRow {
  return { label, values: { pickup: describeStage('pickup'), return: describeStage('return') } };
}

function hasValue({ values }: SummaryRow): boolean {
  return values.pickup !== null || values.return !== null;
}

function getMainPhotos(record: RentalRecord, stageKind: StageKind): Photo[] {
  return getSetPhotos(record, getMainPhotoSet(record, stageKind).id);
}

/** Imports are left out, because their times come from the files and not from the device's clock. */
function describeCaptureSpan(record: RentalRecord, stageKind: StageKind): SummaryValue {
  const { status } = record.stages[stageKind];
  if (status === 'notStarted') {
    return { text: 'Not started' };
  }
  const cameraPhotos = getMainPhotos(record, stageKind)
    .filter(({ source }) => source === 'camera')
    .sort((first, second) => Date.parse(first.capturedAt) - Date.parse(second.capturedAt));
  const [first] = cameraPhotos;
  const last = cameraPhotos.at(-1);
  return {
    text: first && last ? formatCaptureSpan(first, last) : 'No photo taken in the app',
    detail: status === 'inProgress' ? 'Not finished' : null,
  };
}

function describeStageTimestamp(record: RentalRecord, stageKind: StageKind): SummaryValue | null {
  const photoSet = getMainPhotoSet(record, stageKind);
  return record.stages[stageKind].status === 'notStarted'
    ? null
    : { text: describeTimestamp(record, photoSet), detail: describeSignature(record, photoSet) };
}

function describePhotoCounts(record: RentalRecord, stageKind: StageKind): SummaryValue {
  const photos = getMainPhotos(record, stageKind).filter((photo) => !isDeleted(photo));
  const groups = photos.map(({ slotKey }) => getSlot(slotKey, record.rental.powerType).group);
  const groupCounts = COUNTED_GROUPS.flatMap(([group, label]) => {
    const count = groups.filter((photoGroup) => photoGroup === group).length;
    return count > 0 ? [`${count} ${label}`] : [];
  });
  const guidedCount = `${countGuidedShots(record, stageKind)} of ${GUIDED_SLOT_KEYS.length}`;
  const importedCount = photos.filter(({ source }) => source === 'imported').length;
  return {
    text: [guidedCount, ...groupCounts].join(', '),
    detail: importedCount > 0 ? `${importedCount} of these imported` : null,
  };
}

function describeAddenda(record: RentalRecord, stageKind: StageKind): SummaryValue | null {
  const photoCount = getStagePhotoSets(record, stageKind)
    .filter(isAddendum)
    .flatMap(({ id }) => getSetPhotos(record, id)).length;
  return photoCount > 0 ? { text: formatCount(photoCount, 'photo') } : null;
}

function describeLocation(model: ReportModel, stageKind: StageKind): SummaryValue {
  const photo = findLocatedPhoto(getMainPhotos(model.record, stageKind));
  if (!photo) {
    return { text: describeMissingLocation(model) };
  }
  const detail = photo.source === 'imported' ? 'From an imported photo' : null;
  return { text: formatCoordinates(photo), detail };
}

/** When and where each stage was photographed, and how much of it. */
export function listEvidenceRows(model: ReportModel): SummaryRow[] {
  const { record } = model;
  return [
    createRow('Photographed (phone’s clock)', (stage) => describeCaptureSpan(record, stage)),
    createRow('Independent timestamp', (stage) => describeStageTimestamp(record, stage)),
    createRow('Photos', (stage) => describePhotoCounts(record, stage)),
    createRow('Added after finishing', (stage) => describeAddenda(record, stage)),
    createRow('Location', (stage) => describeLocation(model, stage)),
  ].filter(hasValue);
}

function formatDistance({ rental }: RentalRecord, distance: number): string {
  return `${formatNumber(distance, REPORT_LOCALE)} ${rental.odometerUnit}`;
}

function describeDistanceDriven(record: RentalRecord): SummaryValue | null {
  const start = record.stages.pickup.odometerReading;
  const end = record.stages.return.odometerReading;
  if (start === null || end === null) {
    return null;
  }
  return {
    text: end < start ? 'Return reading is below pickup' : formatDistance(record, end - start),
  };
}

/** What the renter typed about each stage. A row without any value is left out. */
export function listReadingRows({ record }: ReportModel): SummaryRow[] {
  const { stages, rental } = record;
  const energyLabel = getSlot('energy_level', rental.powerType).label;
  return [
    createRow('Odometer (typed)', (stage) => {
      const reading = stages[stage].odometerReading;
      return reading === null ? null : { text: formatDistance(record, reading) };
    }),
    { label: 'Distance driven', values: { pickup: null, return: describeDistanceDriven(record) } },
    createRow(`${energyLabel} (typed)`, (stage) => {
      const percent = stages[stage].energyLevelPercent;
      return percent === null ? null : { text: `${percent}%` };
    }),
    createRow('Handover', (stage) => {
      const method = stages[stage].handoverMethod;
      return method && { text: HANDOVER_LABELS[method] };
    }),
  ].filter(hasValue);
}
