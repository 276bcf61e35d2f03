export const RENTAL_ERROR_TEXT = {
  rentalNotFound: 'This rental is no longer on this phone.',
  databaseUnreadable: 'Scuffproof couldn’t open its records. Your photos have not been touched.',
  databaseTooNew:
    'Your records were saved by a newer version of Scuffproof. Update the app to open them.',
};
