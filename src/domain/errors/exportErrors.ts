export const EXPORT_ERROR_TEXT = {
  rentalLocked: 'Unlock this rental to export the full package.',
  exportHasNoPhotos: 'There are no photos to export yet.',
  exportNeedsSpace:
    'This phone doesn’t have enough free space for this export. A full package needs about twice the size of its photos.',
  exportFilesRemoved: 'These files are no longer on this phone. Export again to make new ones.',
};
