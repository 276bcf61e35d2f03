import { getPhotoSet } from '../../domain/rentalRecord';
import type { MapImageProvider, MapMarker } from '../../platform/mapImageProvider';
import type { ExportJob, ExportPlan } from './exportJob';

const MAP_TIMEOUT_MS = 8_000;
/** A 5 MB report of 46 photos has about 300 KB left for the map. */
const MAP_JPEG_OPTIONS = { maxSide: 1_200, quality: 0.6 };

/** Empty unless the renter included both the location and the map. */
export function getMapMarkers({ record, options, photos }: ExportPlan): MapMarker[] {
  if (!options.isLocationIncluded || !options.isMapIncluded) {
    return [];
  }
  return photos.flatMap(({ lat, lon, photoSetId }) =>
    lat === null || lon === null
      ? []
      : [{ lat, lon, stageKind: getPhotoSet(record, photoSetId).stageKind }],
  );
}

function fetchWithTimeout(job: ExportJob, provider: MapImageProvider): Promise<Uint8Array> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  job.signal.addEventListener('abort', abort);
  void job.context.platform.clock.sleep(MAP_TIMEOUT_MS).then(abort);
  return provider.fetchMapImage(getMapMarkers(job), controller.signal);
}

// The PDF library embeds a JPEG as it is, but would decode a PNG in JavaScript.
async function convertToJpeg(job: ExportJob, png: Uint8Array): Promise<Uint8Array> {
  const { files, imageResizer } = job.context.platform;
  const pngPath = `${job.temporaryDirectory}/map.png`;
  const jpegPath = `${job.temporaryDirectory}/map.jpg`;
  await files.writeBytes(pngPath, png);
  await imageResizer.resizeToJpeg(pngPath, jpegPath, MAP_JPEG_OPTIONS);
  return files.readBytes(jpegPath);
}

/** Null if the map cannot be had, for any reason. The report then prints the coordinates alone. */
export async function fetchMapJpeg(job: ExportJob): Promise<Uint8Array | null> {
  const { mapImageProvider, network } = job.context.platform;
  try {
    if (mapImageProvider === null || !(await network.isOnline()) || job.signal.aborted) {
      return null;
    }
    return await convertToJpeg(job, await fetchWithTimeout(job, mapImageProvider));
  } catch {
    return null;
  } finally {
    job.progress.update('map', 1);
  }
}
