import { getSectionAnchor } from '../context';
import { createPanel, createRule, stackBoxes } from '../layout/boxes';
import { createText } from '../layout/textBoxes';
import type { Block, Box } from '../layout/types';
import type { FontSet } from '../text/fontSet';
import { COLORS, CONTENT_WIDTH, TEXT_STYLES } from '../theme';

/** A titled part of the report. One without blocks is left out. */
export interface Section {
  title: string;
  introduction?: string;
  blocks: Block[];
}

const SECTION_MARGIN = 20;
const INTRODUCTION_MARGIN = 3;
const ROW_MARGIN = 9;
const TAG_PANEL = { paddingX: 4, paddingY: 0, radius: 3, stroke: COLORS.navy, fill: COLORS.white };

export function createSectionBlocks(fonts: FontSet, section: Section): Block[] {
  const { title, introduction, blocks } = section;
  const heading = stackBoxes(
    [
      createText(fonts, title, TEXT_STYLES.heading),
      createRule(CONTENT_WIDTH, COLORS.navy, 1),
      introduction !== undefined && createText(fonts, introduction, TEXT_STYLES.secondary),
    ],
    4,
  );
  return [
    {
      ...heading,
      height: heading.height + (introduction === undefined ? 0 : INTRODUCTION_MARGIN),
      marginTop: SECTION_MARGIN,
      isKeptWithNext: true,
      bookmark: title,
      anchors: [getSectionAnchor(title)],
    },
    ...blocks,
  ];
}

/** The title of what follows it, which always stays on the same page. */
export function toRowTitle(title: Box): Block {
  return { ...title, marginTop: ROW_MARGIN, isKeptWithNext: true };
}

export function createRowTitle(fonts: FontSet, title: string): Block {
  return toRowTitle(createText(fonts, title, TEXT_STYLES.subheading));
}

export function createContinuationHeader(fonts: FontSet, title: string): Block {
  const header = createText(fonts, `${title} (continued)`, TEXT_STYLES.subheading);
  return { ...header, height: header.height + 4 };
}

/** An outlined label, which stands out in greyscale too. */
export function createTag(fonts: FontSet, label: string): Box {
  return createPanel(createText(fonts, label, TEXT_STYLES.tag), TAG_PANEL);
}
