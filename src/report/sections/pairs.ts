import { STAGE_LABELS } from '../../domain/labels';
import { getSlotPairs, type SlotPair } from '../../domain/photoPairs';
import { getSlot, getSlotGroupLabel, type SlotGroup } from '../../domain/slots';
import { type PowerType, STAGE_KINDS } from '../../domain/types';
import type { ReportContext } from '../context';
import type { Block } from '../layout/types';
import { createRowTitle, type Section } from '../parts/headings';
import { createPhotoRow } from '../parts/photoRow';
import { createTableRow, createTextCell } from '../parts/table';
import { NOT_CAPTURED } from '../reportText';
import { TEXT_STYLES } from '../theme';

const UNCAPTURED_COLUMN_XS = [0, 142];
const UNCAPTURED_ROW_PADDING = 3;
/** Keeps the row clear of a caption above it. */
const UNCAPTURED_ROW_MARGIN = 4;

function listPairGroups(powerType: PowerType): { title: string; groups: SlotGroup[] }[] {
  const createGroup = (group: SlotGroup) => ({
    title: getSlotGroupLabel(group, powerType),
    groups: [group],
  });
  const energyLabel = getSlotGroupLabel('energy', powerType).toLowerCase();
  return [
    ...(['exterior', 'wheels', 'glass', 'interior'] as const).map(createGroup),
    { title: `Odometer and ${energyLabel}`, groups: ['odometer', 'energy'] },
    { title: 'Other views', groups: ['oftenMissed'] },
  ];
}

/** One line in place of two empty frames. */
export function createUncapturedRow({ fonts }: ReportContext, label: string): Block {
  const row = createTableRow(
    UNCAPTURED_COLUMN_XS,
    [
      createTextCell(fonts, label, TEXT_STYLES.strong),
      createTextCell(fonts, `${NOT_CAPTURED} at pickup or return`, TEXT_STYLES.secondary),
    ],
    UNCAPTURED_ROW_PADDING,
  );
  return { ...row, marginTop: UNCAPTURED_ROW_MARGIN };
}

function createPairBlocks(context: ReportContext, pair: SlotPair): Block[] {
  const { label } = getSlot(pair.slotKey, context.model.record.rental.powerType);
  if (!pair.pickup && !pair.return) {
    return [createUncapturedRow(context, label)];
  }
  const cells = STAGE_KINDS.map((stageKind) => pair[stageKind] ?? STAGE_LABELS[stageKind]);
  return [createRowTitle(context.fonts, label), ...createPhotoRow(context, label, cells)];
}

/** One section for each group of slots, with pickup always on the left. */
export function createPairSections(context: ReportContext): Section[] {
  const { record } = context.model;
  const { powerType } = record.rental;
  const pairs = getSlotPairs(record);
  return listPairGroups(powerType).map(({ title, groups }) => ({
    title,
    blocks: pairs
      .filter(({ slotKey }) => groups.includes(getSlot(slotKey, powerType).group))
      .flatMap((pair) => createPairBlocks(context, pair)),
  }));
}
