import { assembleReport } from './assembleReport';
import type { ReportContext } from './context';
import type { Block } from './layout/types';
import { createAddendaSection } from './sections/addenda';
import { createDamageSection } from './sections/damage';
import { createFingerprintsSection } from './sections/fingerprints';
import { createLocationSection } from './sections/location';
import { createNotesSection } from './sections/notes';
import { createPairSections } from './sections/pairs';
import { createPaperworkSection } from './sections/paperwork';
import { createTimelineSection } from './sections/timeline';
import { createVerificationSection } from './sections/verification';
import { listEvidenceRows, listReadingRows } from './stageSummary';
import type { ReportInput, ReportIo } from './types';
import { writeDocument } from './writeDocument';

const TITLE = 'Vehicle condition report';

function createReportBlocks(context: ReportContext): Block[] {
  const { model } = context;
  const { record, marks } = model;
  return assembleReport(context, {
    title: TITLE,
    summaryRows: [...listEvidenceRows(model), ...listReadingRows(model)],
    overview: {
      heading: 'Damage marked by the renter',
      marks,
      highlightedZones: marks.map(({ zone }) => zone),
      emptyText: 'The renter marked no damage.',
    },
    sections: [
      createNotesSection(context),
      createDamageSection(context, marks, 'paired'),
      ...createPairSections(context),
      createAddendaSection(context, record.photos),
      createPaperworkSection(context),
      createLocationSection(context),
      createTimelineSection(context),
      createFingerprintsSection(context, record.photos),
      createVerificationSection(context),
    ],
  });
}

/** Writes the full condition report as a PDF. */
export function writeReport(input: ReportInput, io: ReportIo): Promise<void> {
  return writeDocument(input, io, TITLE, createReportBlocks);
}
