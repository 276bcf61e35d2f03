import { rentalFieldsSchema, toRentalFormValues } from '../../src/domain/rentalFields';

const FORM_VALUES = { ...toRentalFormValues(), vehicleLabel: ' Estate ' };

test('text is trimmed and blank fields become null', () => {
  expect(rentalFieldsSchema.parse({ ...FORM_VALUES, company: '  ', plannedReturn: '' })).toEqual({
    vehicleLabel: 'Estate',
    plate: null,
    company: null,
    pickupPlace: null,
    agreementNumber: null,
    renterName: null,
    plannedReturn: null,
    powerType: 'fuel',
  });
});

test('the schema accepts its own output', () => {
  const fields = rentalFieldsSchema.parse({ ...FORM_VALUES, plannedReturn: '2028-02-29' });

  expect(rentalFieldsSchema.parse(fields)).toEqual(fields);
});

test('a label of 60 and a plate of 15 characters are accepted', () => {
  const values = { vehicleLabel: 'a'.repeat(60), plate: 'B'.repeat(15) };

  expect(rentalFieldsSchema.parse(values)).toMatchObject(values);
});

test.each([
  ['vehicleLabel', '   ', 'Enter a name for the car.'],
  ['vehicleLabel', 'a'.repeat(61), 'Use at most 60 characters.'],
  ['plate', 'B'.repeat(16), 'Use at most 15 characters.'],
  ['plannedReturn', '2027-02-29', 'Choose a valid date.'],
])('%s %j is refused with a message for the renter', (field, value, message) => {
  const { error } = rentalFieldsSchema.safeParse({ ...FORM_VALUES, [field]: value });

  expect(error.issues).toMatchObject([{ path: [field], message }]);
});
