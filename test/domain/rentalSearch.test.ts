import { matchesSearch } from '../../src/domain/rentalSearch';

const rental = {
  vehicleLabel: 'Škoda Octavia',
  plate: 'KX26 TRN',
  company: 'Tromsø Biluthyrning Đà Nẵng',
  agreementNumber: 'RA-88412',
  pickupPlace: 'Lisbon',
};

test.each([
  ['the label without its accent', 'skoda'],
  ['the plate without its space', 'kx26trn'],
  ['the plate with other spaces', 'K X 2 6'],
  ['a letter that has no decomposition', 'TROMSO'],
  ['stacked accents', 'da nang'],
  ['the agreement number without its hyphen', 'ra88412'],
  ['words from two fields', 'trn octavia'],
])('matches %s', (_description, query) => {
  expect(matchesSearch(rental, query)).toBe(true);
});

test.each([
  ['a word that is absent', 'skoda fabia'],
  ['text that spans two fields', 'octaviakx'],
  ['a regular expression', 'sk.*a'],
])('does not match %s', (_description, query) => {
  expect(matchesSearch(rental, query)).toBe(false);
});
