import type { ReportContext } from './context';
import type { Block } from './layout/types';
import { createSectionBlocks } from './parts/headings';
import { createFirstPage, type FirstPageContent } from './sections/firstPage';

/** The first page, then each section that has content. */
export function assembleReport(context: ReportContext, content: FirstPageContent): Block[] {
  const sections = content.sections.filter(({ blocks }) => blocks.length > 0);
  return [
    ...createFirstPage(context, { ...content, sections }),
    ...sections.flatMap((section) => createSectionBlocks(context.fonts, section)),
  ];
}
