import type { DamageMarkDetail } from '../../domain/damageMarks';
import { describeDamageMark } from '../../domain/labels';
import { ZONES } from '../../domain/zones';
import { getMarkAnchor, type ReportContext } from '../context';
import { joinBoxes } from '../layout/boxes';
import { createText } from '../layout/textBoxes';
import type { Block } from '../layout/types';
import { createContinuationHeader, createTag, type Section, toRowTitle } from '../parts/headings';
import { createLargePhoto } from '../parts/largePhoto';
import { createMarkBadge } from '../parts/markBadge';
import { createPhotoRow } from '../parts/photoRow';
import { LISTED_LABEL } from '../reportText';
import { TEXT_STYLES } from '../theme';

/** `paired` sets a mark's pickup and return photos side by side. Any other photo is shown large. */
type DamageLayout = 'paired' | 'large';

const BADGE_RADIUS = 8;

function createMarkTitle({ fonts }: ReportContext, mark: DamageMarkDetail): Block {
  const title = joinBoxes(
    [
      createMarkBadge(fonts, mark, BADGE_RADIUS),
      createText(fonts, ZONES[mark.zone].label, TEXT_STYLES.subheading),
      createText(fonts, mark.originLabel, TEXT_STYLES.secondary),
      mark.isListedOnCheckOutSheet && createTag(fonts, LISTED_LABEL),
    ],
    7,
  );
  return { ...toRowTitle(title), marginTop: 12, anchors: [getMarkAnchor(mark.id)] };
}

function createMarkBlocks(
  context: ReportContext,
  mark: DamageMarkDetail,
  layout: DamageLayout,
): Block[] {
  const title = describeDamageMark(mark);
  const { pickup: pickupPhotos, return: returnPhotos, addendum: addendumPhotos } = mark.photos;
  const pairs = pickupPhotos.flatMap((pickupPhoto, index) => {
    const returnPhoto = returnPhotos[index];
    return layout === 'paired' && returnPhoto ? [[pickupPhoto, returnPhoto]] : [];
  });
  const unpairedPhotos = [
    ...pickupPhotos.slice(pairs.length),
    ...returnPhotos.slice(pairs.length),
    ...addendumPhotos,
  ];
  const continuationHeader = createContinuationHeader(context.fonts, title);
  const photoBlocks = [
    ...pairs.flatMap((pair) => createPhotoRow(context, title, pair)),
    ...unpairedPhotos.flatMap((photo) => createLargePhoto(context, title, photo)),
  ];
  return [
    createMarkTitle(context, mark),
    ...photoBlocks.map((block) => ({ ...block, continuationHeader })),
  ];
}

export function createDamageSection(
  context: ReportContext,
  marks: DamageMarkDetail[],
  layout: DamageLayout,
): Section {
  return {
    title: 'Damage',
    blocks: marks.flatMap((mark) => createMarkBlocks(context, mark, layout)),
  };
}
