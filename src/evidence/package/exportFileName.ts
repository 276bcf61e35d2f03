import { remove as removeAccents } from 'remove-accents';

import type { CalendarDate, Rental } from '../../domain/types';

/** Keeps ASCII letters and digits only, which every file system, mail client and portal accepts. */
function toAsciiWords(text: string): string[] {
  const decomposed = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  // Letters such as "ø" and "ß" have no decomposition.
  return (
    removeAccents(decomposed)
      .replaceAll('ß', 'ss')
      .match(/[A-Za-z0-9]+/g) ?? []
  );
}

// Normalisation can expand one character to several, and file systems allow 255 bytes.
const MAX_VEHICLE_NAME_LENGTH = 80;

/** For example `Scuffproof-Blue-SUV-KX26-TRN-2027-01-10-preview`, without an extension. */
export function getExportFileName(
  rental: Pick<Rental, 'vehicleLabel' | 'plate'>,
  date: CalendarDate,
  subject: string,
): string {
  const vehicleName = toAsciiWords(`${rental.vehicleLabel} ${rental.plate ?? ''}`)
    .join(' ')
    .slice(0, MAX_VEHICLE_NAME_LENGTH);
  return toAsciiWords(`Scuffproof ${vehicleName} ${date} ${subject}`).join('-');
}
