import type { ReportModel } from './reportModel';
import type { FontSet } from './text/fontSet';

/** What every part and section of a report is laid out from. */
export interface ReportContext {
  model: ReportModel;
  fonts: FontSet;
}

// Anchors name the places that page references point to.

export function getPhotoAnchor(photoId: string): string {
  return `photo:${photoId}`;
}

export function getMarkAnchor(damageMarkId: string): string {
  return `mark:${damageMarkId}`;
}

export function getHashAnchor(photoId: string): string {
  return `hash:${photoId}`;
}

export function getSectionAnchor(title: string): string {
  return `section:${title}`;
}

/** The image key of the map. A photo's image key is its id. */
export const MAP_IMAGE_KEY = 'map';
