import { formatCoordinates, joinLabels } from '../../domain/format';
import { describePhotoSet, describePhotoSubject } from '../../domain/labels';
import { hasCoordinates } from '../../domain/photoLocation';
import type { Photo, PhotoSet } from '../../domain/types';
import { getHashAnchor, getPhotoAnchor, type ReportContext } from '../context';
import { createPanel, placeBoxes, stackBoxes } from '../layout/boxes';
import { createPageReference, createText } from '../layout/textBoxes';
import type { Block, Box } from '../layout/types';
import { createContinuationHeader, type Section, toRowTitle } from '../parts/headings';
import { createDetailedCell, createTableRow, createTextCell } from '../parts/table';
import { describeAbsence } from '../reportModel';
import { describeFinish, describeSignature, describeTimestamp } from '../reportText';
import type { TextStyle } from '../text/types';
import { COLORS, CONTENT_WIDTH, TEXT_STYLES } from '../theme';

const INTRODUCTION =
  'Each SHA-256 fingerprint refers to the original file, not to the smaller copy printed in this ' +
  'report. Any change to a file gives a different fingerprint.';
const LOCATION_OMISSION = 'Original not in the ZIP: it holds a location';

const COLUMN_XS = [0, 116, 393, 486];
const ROW_PADDING = 1.75;
const SET_PANEL = { paddingX: 8, paddingY: 6, radius: 5, fill: COLORS.softFill };
const SET_VALUE_X = 108;

function createSetPanel({ model, fonts }: ReportContext, photoSet: PhotoSet): Box {
  const { record } = model;
  const valueWidth = CONTENT_WIDTH - SET_VALUE_X - 2 * SET_PANEL.paddingX;
  const createFact = (label: string, value: string, style: TextStyle = TEXT_STYLES.small) =>
    placeBoxes([
      { box: createText(fonts, label, TEXT_STYLES.caption) },
      { box: createText(fonts, value, style, valueWidth), x: SET_VALUE_X },
    ]);
  const timestamp = joinLabels(
    describeTimestamp(record, photoSet),
    describeSignature(record, photoSet),
  );
  const content = stackBoxes([
    createText(fonts, describePhotoSet(photoSet), TEXT_STYLES.subheading),
    createFact('Finished (phone’s clock)', describeFinish(photoSet)),
    createFact('Independent timestamp', timestamp),
    photoSet.manifestHash !== null &&
      createFact('Fingerprint of the set', photoSet.manifestHash, TEXT_STYLES.code),
  ]);
  return createPanel(content, SET_PANEL, CONTENT_WIDTH);
}

function createFingerprintRow({ model, fonts }: ReportContext, photo: Photo): Block {
  const remarks = joinLabels(
    photo.source === 'imported' && 'Imported',
    describeAbsence(model, photo),
    model.locationOmittedPhotoIds?.includes(photo.id) && LOCATION_OMISSION,
  );
  const position = hasCoordinates(photo) ? formatCoordinates(photo) : '';
  const reference = createPageReference(
    fonts,
    getPhotoAnchor(photo.id),
    TEXT_STYLES.caption,
    (pageNumber) => `p. ${pageNumber}`,
  );
  const row = createTableRow(
    COLUMN_XS,
    [
      createTextCell(fonts, describePhotoSubject(model.record, photo), TEXT_STYLES.small),
      createDetailedCell(fonts, photo.sha256, TEXT_STYLES.code, remarks),
      createTextCell(fonts, position, TEXT_STYLES.caption),
      () => reference,
    ],
    ROW_PADDING,
  );
  return { ...row, anchors: [getHashAnchor(photo.id)] };
}

/** The full hash of each of `photos`, shown or not, under its set's hash and timestamp. */
export function createFingerprintsSection(context: ReportContext, photos: Photo[]): Section {
  const blocks = context.model.record.photoSets.flatMap((photoSet) => {
    const setPhotos = photos.filter(({ photoSetId }) => photoSetId === photoSet.id);
    if (setPhotos.length === 0) {
      return [];
    }
    const title = `Fingerprints: ${describePhotoSet(photoSet)}`;
    const continuationHeader = createContinuationHeader(context.fonts, title);
    return [
      toRowTitle(createSetPanel(context, photoSet)),
      ...setPhotos.map((photo) => ({
        ...createFingerprintRow(context, photo),
        continuationHeader,
      })),
    ];
  });
  return { title: 'Fingerprints', introduction: INTRODUCTION, blocks };
}
