import type { IconName } from '../../../components/ui';
import type { Photo } from '../../../domain/types';

/** An undo swaps the two photos, so the same control then offers the newer one back. */
export function getUndoControl(
  subject: string,
  currentPhoto: Photo | undefined,
  replacedPhoto: Photo,
): { icon: IconName; label: string; caption: string } {
  return currentPhoto && replacedPhoto.savedAt > currentPhoto.savedAt
    ? { icon: 'arrow-redo', label: `Redo replacing ${subject}`, caption: 'Redo' }
    : { icon: 'arrow-undo', label: `Undo replacing ${subject}`, caption: 'Undo' };
}
