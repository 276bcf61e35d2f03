import type { Coordinates, StageKind } from '../domain/types';

export interface MapMarker extends Coordinates {
  stageKind: StageKind;
}

export interface MapImageProvider {
  /** One request for a PNG that shows every marker. Rejects on any error or when `signal` aborts. */
  fetchMapImage(markers: MapMarker[], signal: AbortSignal): Promise<Uint8Array>;
}
