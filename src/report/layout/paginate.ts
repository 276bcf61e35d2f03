import { CONTENT_HEIGHT } from '../theme';
import type { Block, Page } from './types';

/** The limit of many claim portals. */
const TARGET_PAGE_COUNT = 20;
/** Lets three large landscape photos share a page. */
const DEFAULT_MIN_SCALE = 0.77;
/** Tried in turn when the default gives too many pages. */
const COMPACT_MIN_SCALES = [0.65, 0.5, 0.35];

function sumBy(blocks: Block[], getValue: (block: Block) => number): number {
  return blocks.reduce((sum, block) => sum + getValue(block), 0);
}

/** How much shorter `block` may become. */
function getShrinkLimit({ height, minHeight }: Block, minScale: number): number {
  return minHeight === undefined ? 0 : Math.max(0, height - Math.max(minHeight, height * minScale));
}

/** The height of `blocks` at the top of a page, before any shrinks. */
function measureBlocks(blocks: Block[]): number {
  return (
    sumBy(blocks, ({ height, marginTop = 0 }) => height + marginTop) - (blocks[0]?.marginTop ?? 0)
  );
}

/** Splits `blocks` wherever a page break is allowed. */
function groupBlocks(blocks: Block[]): Block[][] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1)?.isKeptWithNext) {
      lastGroup.push(block);
    } else {
      groups.push([block]);
    }
  }
  return groups;
}

function fitsOnPage(blocks: Block[], minScale: number): boolean {
  const shrinkLimit = sumBy(blocks, (block) => getShrinkLimit(block, minScale));
  return measureBlocks(blocks) - shrinkLimit <= CONTENT_HEIGHT;
}

/** Positions one page's blocks. Any excess height is shared among those that can shrink. */
function placeBlocks(blocks: Block[], minScale: number): Page {
  const excessHeight = Math.max(0, measureBlocks(blocks) - CONTENT_HEIGHT);
  const shrinkLimit = sumBy(blocks, (block) => getShrinkLimit(block, minScale));
  const shrinkRatio = shrinkLimit === 0 ? 0 : excessHeight / shrinkLimit;
  let bottom = 0;
  return blocks.map((block, index) => {
    const y = index === 0 ? 0 : bottom + (block.marginTop ?? 0);
    const height = block.height - shrinkRatio * getShrinkLimit(block, minScale);
    bottom = y + height;
    return { block, y, height };
  });
}

function fillPages(groups: Block[][], minScale: number): Page[] {
  const pages: Block[][] = [];
  for (const group of groups) {
    const lastPage = pages.at(-1);
    const continuationHeader = group[0]?.continuationHeader;
    // Photos shrink to make room for another photo, never for more text.
    const isShrinkable = group.some(({ minHeight }) => minHeight !== undefined);
    if (lastPage && fitsOnPage([...lastPage, ...group], isShrinkable ? minScale : 1)) {
      lastPage.push(...group);
    } else {
      pages.push(continuationHeader ? [continuationHeader, ...group] : [...group]);
    }
  }
  return pages.map((blocks) => placeBlocks(blocks, minScale));
}

/** Breaks `blocks` into pages, with smaller photos if that brings the report down to 20 pages. */
export function paginate(blocks: Block[]): Page[] {
  const groups = groupBlocks(blocks);
  for (const minScale of [DEFAULT_MIN_SCALE, ...COMPACT_MIN_SCALES]) {
    const pages = fillPages(groups, minScale);
    if (pages.length <= TARGET_PAGE_COUNT) {
      return pages;
    }
  }
  return fillPages(groups, DEFAULT_MIN_SCALE);
}
