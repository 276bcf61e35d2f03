import { STAGE_LABELS } from '../../domain/labels';
import { getSlotPairs, type SlotPair } from '../../domain/photoPairs';
import { getSlot } from '../../domain/slots';
import { STAGE_KINDS } from '../../domain/types';
import { type ZoneKey, ZONES } from '../../domain/zones';
import type { ReportContext } from '../context';
import { createText } from '../layout/textBoxes';
import type { Block } from '../layout/types';
import { createRowTitle, type Section } from '../parts/headings';
import { createLargePhoto } from '../parts/largePhoto';
import { NOT_CAPTURED } from '../reportText';
import { TEXT_STYLES } from '../theme';
import { createUncapturedRow } from './pairs';

/** Pickup above return, on one page unless a long note divides them. */
function createViewBlocks(context: ReportContext, pair: SlotPair): Block[] {
  const { model, fonts } = context;
  const { label } = getSlot(pair.slotKey, model.record.rental.powerType);
  if (!pair.pickup && !pair.return) {
    return [createUncapturedRow(context, label)];
  }
  const [pickupBlocks = [], returnBlocks = []] = STAGE_KINDS.map((stageKind): Block[] => {
    const photo = pair[stageKind];
    if (photo) {
      return createLargePhoto(context, label, photo);
    }
    const text = `${STAGE_LABELS[stageKind]}: ${NOT_CAPTURED}`;
    return [{ ...createText(fonts, text, TEXT_STYLES.secondary), marginTop: 6 }];
  });
  return [
    createRowTitle(fonts, label),
    ...pickupBlocks.map((block, index) =>
      index === 0 ? { ...block, isKeptWithNext: true } : block,
    ),
    ...returnBlocks,
  ];
}

/** The main sets' views of `zone`, clearest first. */
export function createClaimViewsSection(context: ReportContext, zone: ZoneKey): Section {
  const pairs = getSlotPairs(context.model.record);
  return {
    title: 'Views of this area',
    blocks: ZONES[zone].slotKeys
      .flatMap((slotKey) => pairs.filter((pair) => pair.slotKey === slotKey))
      .flatMap((pair) => createViewBlocks(context, pair)),
  };
}
