import type { Coordinates, StageKind } from '../domain/types';
import type { MapImageProvider, MapMarker } from '../platform/mapImageProvider';
import { clampLatitude, getViewport, MAP_SIZE, toPixelPosition } from './mapboxViewport';

const STATIC_IMAGES_URL = 'https://api.mapbox.com/styles/v1/mapbox/streets-v12/static';

/** The pickup pin is the larger, so it still shows when the car is returned to the same spot. */
const PIN_STYLES: Record<StageKind, string> = {
  pickup: 'pin-l-p+c37b1e',
  return: 'pin-s-r+112552',
};

/** Keeps the URL well below Mapbox's limit of 8,192 characters. */
const MAX_PIN_COUNT = 100;
const MIN_CELL_SIZE = 8;

/** Keeps one marker a stage in each grid cell, with larger cells until the pins fit the URL. */
function mergeMarkers(markers: MapMarker[], zoom: number, cellSize = MIN_CELL_SIZE): MapMarker[] {
  const getCellKey = (marker: MapMarker) => {
    const { x, y } = toPixelPosition(marker, zoom);
    return `${marker.stageKind}|${Math.floor(x / cellSize)}|${Math.floor(y / cellSize)}`;
  };
  const merged = [...new Map(markers.map((marker) => [getCellKey(marker), marker])).values()];
  return merged.length <= MAX_PIN_COUNT ? merged : mergeMarkers(markers, zoom, cellSize * 2);
}

function formatPosition({ lat, lon }: Coordinates): string {
  return `${lon.toFixed(5)},${clampLatitude(lat).toFixed(5)}`;
}

function getMapImageUrl(markers: MapMarker[], accessToken: string): string {
  const viewport = getViewport(markers);
  const pins = mergeMarkers(markers, viewport.zoom)
    .map((marker) => `${PIN_STYLES[marker.stageKind]}(${formatPosition(marker)})`)
    .join(',');
  const view = `${formatPosition(viewport)},${viewport.zoom.toFixed(2)}`;
  const size = `${MAP_SIZE.width}x${MAP_SIZE.height}@2x`;
  return `${STATIC_IMAGES_URL}/${pins}/${view}/${size}?access_token=${encodeURIComponent(accessToken)}`;
}

/** Mapbox draws its logo and the OpenStreetMap attribution on the image by default. */
export function createMapboxImageProvider(accessToken: string): MapImageProvider {
  return {
    async fetchMapImage(markers, signal) {
      const response = await fetch(getMapImageUrl(markers, accessToken), {
        signal,
        credentials: 'omit',
      });
      if (!response.ok) {
        throw new Error(`Mapbox Static Images responded with HTTP ${response.status}`);
      }
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
