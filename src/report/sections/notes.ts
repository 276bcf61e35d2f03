import { STAGE_LABELS } from '../../domain/labels';
import { STAGE_KINDS } from '../../domain/types';
import type { ReportContext } from '../context';
import { createTextLines } from '../layout/textBoxes';
import { createRowTitle, type Section } from '../parts/headings';
import { createNoteBlocks, NOTE_INDENT } from '../parts/noteBlocks';
import { CONTENT_WIDTH, TEXT_STYLES } from '../theme';

export function createNotesSection({ model, fonts }: ReportContext): Section {
  const blocks = STAGE_KINDS.flatMap((stageKind) => {
    const { note } = model.record.stages[stageKind];
    if (!note) {
      return [];
    }
    const title = `${STAGE_LABELS[stageKind]} note`;
    const lines = createTextLines(fonts, note, TEXT_STYLES.body, CONTENT_WIDTH - NOTE_INDENT);
    return [createRowTitle(fonts, title), ...createNoteBlocks(fonts, title, [{ x: 0, lines }])];
  });
  return { title: 'Renter’s notes', blocks };
}
