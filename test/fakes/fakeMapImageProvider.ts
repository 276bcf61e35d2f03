import type { MapImageProvider, MapMarker } from '../../src/platform/mapImageProvider';

/** `hang` settles only when the request's signal aborts. */
export type MapBehavior = 'image' | 'error' | 'hang';

export interface FakeMapImageProvider extends MapImageProvider {
  /** The markers of each request, in order. */
  readonly requests: MapMarker[][];
}

interface FakeMapOptions {
  getBehavior?: () => MapBehavior;
  drawMap?: (markers: MapMarker[]) => Promise<Uint8Array>;
}

/** 120 × 80 pixels of one colour. */
const FAKE_MAP_PNG = Uint8Array.from(
  atob(
    'iVBORw0KGgoAAAANSUhEUgAAAHgAAABQCAMAAADlRUG7AAAAA1BMVEXf6Ng/AGzVAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAIElEQVRo3u3BMQEAAADCoPVPbQ0PoAAAAAAAAAAAAHgwJdAAAccQSrUAAAAASUVORK5CYII=',
  ),
  (character) => character.charCodeAt(0),
);

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The map request was aborted')));
  });
}

export function createFakeMapImageProvider({
  getBehavior = () => 'image',
  drawMap = async () => FAKE_MAP_PNG,
}: FakeMapOptions = {}): FakeMapImageProvider {
  const requests: MapMarker[][] = [];
  return {
    requests,
    async fetchMapImage(markers, signal) {
      requests.push(markers);
      if (signal.aborted) {
        throw new Error('The map request was aborted before it started');
      }
      switch (getBehavior()) {
        case 'image':
          return drawMap(markers);
        case 'error':
          throw new Error('The map behavior is "error"');
        case 'hang':
          return rejectOnAbort(signal);
      }
    },
  };
}
