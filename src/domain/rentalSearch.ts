import { remove as removeAccents } from 'remove-accents';

import type { Rental } from './types';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s\-·.]/g;

function normalizeSearchText(text: string): string {
  const decomposed = text.toLowerCase().normalize('NFKD').replace(COMBINING_MARKS, '');
  // Letters such as "ø" and "đ" have no decomposition.
  return removeAccents(decomposed).replace(SEPARATORS, '');
}

/** Whether each word of `query` occurs in the label, plate, company or agreement number. */
export function matchesSearch(rental: Rental, query: string): boolean {
  const { vehicleLabel, plate, company, agreementNumber } = rental;
  const searchText = normalizeSearchText([vehicleLabel, plate, company, agreementNumber].join('|'));
  return query.split(/\s+/).every((word) => searchText.includes(normalizeSearchText(word)));
}
