import { stageFieldsSchema } from '../../src/domain/stageFields';

const { odometerReading, energyLevelPercent } = stageFieldsSchema.shape;

test.each([
  '18204',
  '18,204',
  '18 204',
  '18.204',
  '18\u202f204',
  '18’204',
  ' 018204 ',
  '١٨٢٠٤',
  18204,
])('the odometer reading %j is 18204', (value) => {
  expect(odometerReading.parse(value)).toBe(18204);
});

test('Indian digit grouping is read', () => {
  expect(odometerReading.parse('1,18,204')).toBe(118204);
});

test.each(['18204.5', '18.20', '18,204.500', '-5', '1e3', '18 km', '10000000', 1.5])(
  'the odometer reading %j is refused and not guessed at',
  (value) => {
    expect(odometerReading.safeParse(value).error.issues).toMatchObject([
      { message: 'Enter a whole number, like 18204.' },
    ]);
  },
);

test.each([
  [' ', null],
  ['0', 0],
  ['100', 100],
])('the energy level %j is %j', (value, expected) => {
  expect(energyLevelPercent.parse(value)).toBe(expected);
});

test('an energy level above 100 is refused', () => {
  expect(energyLevelPercent.safeParse('101').success).toBe(false);
});
