import type { PhotoDestination } from '../domain/photoTarget';
import type { Photo } from '../domain/types';

/** A path that stays valid when the app's directories move, unless `root` is `absolute`. */
export interface StoredPath {
  root: 'evidence' | 'cache' | 'absolute';
  path: string;
}

/** The fields of a photo that are known before its original is stored. */
export type PhotoDraft = Pick<
  Photo,
  | 'source'
  | 'mimeType'
  | 'byteLength'
  | 'capturedAt'
  | 'utcOffsetMinutes'
  | 'timeSource'
  | 'savedAt'
  | 'fileModifiedAt'
  | 'lat'
  | 'lon'
  | 'accuracyM'
  | 'hasEmbeddedLocation'
  | 'width'
  | 'height'
  | 'orientation'
>;

/** Everything that launch recovery needs to complete an interrupted save. */
export interface PendingSave extends PhotoDestination {
  photoId: string;
  /** The camera's or the picker's copy. */
  sourcePath: StoredPath;
  draft: PhotoDraft;
}
