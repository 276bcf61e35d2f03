export const EXPORT_ERROR_TEXT = {
  rentalLocked: 'Unlock this rental to export the full package.',
  exportHasNoPhotos: 'There are no photos to export yet.',
  exportFilesRemoved: 'These files are no longer on this phone. Export again to make new ones.',
};
