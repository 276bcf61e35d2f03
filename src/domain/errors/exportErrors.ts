export const EXPORT_ERROR_TEXT = {
  rentalLocked: 'Unlock this rental to export the full package.',
};
