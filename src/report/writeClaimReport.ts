import { getClaimPhotos } from '../domain/claimPhotos';
import { type ZoneKey, ZONES } from '../domain/zones';
import { assembleReport } from './assembleReport';
import type { ReportContext } from './context';
import type { Block } from './layout/types';
import { createAddendaSection } from './sections/addenda';
import { createClaimViewsSection } from './sections/claimViews';
import { createDamageSection } from './sections/damage';
import { createFingerprintsSection } from './sections/fingerprints';
import { createVerificationSection } from './sections/verification';
import { listEvidenceRows } from './stageSummary';
import type { ClaimReportInput, ReportIo } from './types';
import { writeDocument } from './writeDocument';

const TITLE = 'Answer to a damage claim';

function createClaimBlocks(context: ReportContext, zone: ZoneKey): Block[] {
  const { model } = context;
  const photos = getClaimPhotos(model.record, zone);
  const marks = model.marks.filter((mark) => mark.zone === zone);
  return assembleReport(context, {
    title: TITLE,
    summaryRows: listEvidenceRows(model),
    overview: {
      heading: `Claimed area: ${ZONES[zone].label}`,
      marks,
      highlightedZones: [zone],
      emptyText:
        'The renter marked no damage in this area. The next pages hold every photo of the views that show it.',
    },
    sections: [
      createDamageSection(context, marks, 'large'),
      createClaimViewsSection(context, zone),
      createAddendaSection(context, photos),
      createFingerprintsSection(context, photos),
      createVerificationSection(context),
    ],
  });
}

/** Writes a short PDF with every photo that shows `input.zone`. */
export function writeClaimReport(input: ClaimReportInput, io: ReportIo): Promise<void> {
  return writeDocument(input, io, TITLE, (context) => createClaimBlocks(context, input.zone));
}
