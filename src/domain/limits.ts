/** Sizes are decimal, as phones display them. */
export const MEGABYTE = 1_000_000;

export const MAX_VEHICLE_LABEL_LENGTH = 60;
export const MAX_PLATE_LENGTH = 15;
export const MAX_RENTAL_FIELD_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_PHOTOS_PER_RENTAL = 500;
export const MAX_IMPORT_BYTES = 100 * MEGABYTE;
export const LOW_STORAGE_BYTES = 200 * MEGABYTE;
export const MAX_PACKAGE_ENTRIES = 2_000;
export const MAX_PACKAGE_UNPACKED_BYTES = 8_000 * MEGABYTE;
