import { formatCoordinates, formatCount } from '../../domain/format';
import { describePhotoSet } from '../../domain/labels';
import { fitSize } from '../../domain/photoGeometry';
import { hasCoordinates, type LocatedPhoto } from '../../domain/photoLocation';
import { getSetPhotos } from '../../domain/rentalRecord';
import type { PhotoSet } from '../../domain/types';
import { MAP_IMAGE_KEY, type ReportContext } from '../context';
import { createText } from '../layout/textBoxes';
import type { Block } from '../layout/types';
import type { Section } from '../parts/headings';
import { drawImage } from '../parts/picture';
import { createTableRow, createTextCell } from '../parts/table';
import { describeMissingLocation, findLocatedPhoto } from '../reportModel';
import { CONTENT_WIDTH, TEXT_STYLES } from '../theme';

const MAP_CAPTION = 'P is a pickup photo and R is a return photo. © Mapbox © OpenStreetMap';
const MAP_SIZE = { width: CONTENT_WIDTH, height: (CONTENT_WIDTH * 2) / 3 };
const COLUMN_XS = [0, 142, 262];

function createMap({ fonts }: ReportContext): Block {
  const caption = createText(fonts, MAP_CAPTION, TEXT_STYLES.caption);
  const captionHeight = caption.height + 6;
  return {
    height: MAP_SIZE.height + captionHeight,
    minHeight: MAP_SIZE.height / 2,
    marginTop: 8,
    isKeptWithNext: true,
    imageKeys: [MAP_IMAGE_KEY],
    draw(canvas, x, y, height) {
      const image = canvas.getImage(MAP_IMAGE_KEY);
      if (image) {
        const size = fitSize(image, { width: CONTENT_WIDTH, height: height - captionHeight });
        drawImage(canvas, image, { ...size, x, y });
        caption.draw(canvas, x, y + size.height + 3);
      }
    },
  };
}

function describeFix({ source, accuracyM }: LocatedPhoto): string {
  if (source === 'imported') {
    return 'From an imported photo’s own data';
  }
  return accuracyM === null ? 'From the phone' : `From the phone, within ${Math.ceil(accuracyM)} m`;
}

function createSetRow({ model, fonts }: ReportContext, photoSet: PhotoSet): Block[] {
  const photos = getSetPhotos(model.record, photoSet.id);
  if (photos.length === 0) {
    return [];
  }
  const photo = findLocatedPhoto(photos);
  const coverage = `${formatCount(photos.filter(hasCoordinates).length, 'photo')} with a position`;
  const position = photo ? formatCoordinates(photo) : describeMissingLocation(model);
  return [
    createTableRow(COLUMN_XS, [
      createTextCell(fonts, describePhotoSet(photoSet), TEXT_STYLES.strong),
      createTextCell(fonts, position, TEXT_STYLES.body),
      createTextCell(
        fonts,
        photo ? `${describeFix(photo)}; ${coverage}` : '',
        TEXT_STYLES.secondary,
      ),
    ]),
  ];
}

export function createLocationSection(context: ReportContext): Section {
  const { model, fonts } = context;
  const title = 'Location';
  if (!model.record.photos.some(hasCoordinates)) {
    const text = createText(fonts, describeMissingLocation(model), TEXT_STYLES.body);
    return { title, blocks: [{ ...text, marginTop: 6 }] };
  }
  return {
    title,
    introduction:
      'Latitude and longitude of the first photo in each set. Every photo’s own position is beside its fingerprint.',
    blocks: [
      ...(model.mapJpeg ? [createMap(context)] : []),
      ...model.record.photoSets.flatMap((photoSet) => createSetRow(context, photoSet)),
    ],
  };
}
