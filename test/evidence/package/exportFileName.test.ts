import fc from 'fast-check';

import { getExportFileName } from '../../../src/evidence/package/exportFileName';

const getName = (vehicleLabel, plate = null) =>
  getExportFileName({ vehicleLabel, plate }, '2026-10-12', 'evidence');

test('the name holds the vehicle, the plate, the date and the subject', () => {
  expect(getName('Blue SUV', 'KX26 TRN')).toBe('Scuffproof-Blue-SUV-KX26-TRN-2026-10-12-evidence');
});

test('accents are dropped from their letters', () => {
  expect(getName('Citroën Škoda')).toBe('Scuffproof-Citroen-Skoda-2026-10-12-evidence');
});

test('letters without a decomposition are transliterated', () => {
  expect(getName('Rød Weiß')).toBe('Scuffproof-Rod-Weiss-2026-10-12-evidence');
});

test('a label without Latin letters is left out', () => {
  expect(getName('白色轿车 🚗')).toBe('Scuffproof-2026-10-12-evidence');
});

test('path separators and dots are removed', () => {
  expect(getName('../A\\B: "C"?')).toBe('Scuffproof-A-B-C-2026-10-12-evidence');
});

test('a label that normalisation expands still gives a short name', () => {
  expect(getName('Ⅷ'.repeat(60)).length).toBeLessThan(120);
});

test('any label gives only letters, digits and single hyphens', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60 }), (label) => {
      expect(getName(label)).toMatch(/^Scuffproof(-[A-Za-z0-9]+)+$/);
    }),
    { seed: 1 },
  );
});
