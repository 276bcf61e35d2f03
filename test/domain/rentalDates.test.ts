import { describeRentalDates } from '../../src/domain/rentalDates';

const TODAY = '2027-01-10';

function createStage(startedAt, utcOffsetMinutes = 0) {
  return { status: startedAt ? 'finished' : 'notStarted', startedAt, utcOffsetMinutes };
}

function describeDates({ pickupAt = null, returnAt = null, plannedReturn = null, offset = 0 }) {
  const stages = { pickup: createStage(pickupAt, offset), return: createStage(returnAt, offset) };
  return describeRentalDates({ rental: { plannedReturn }, stages }, TODAY, 'en-GB');
}

test.each([
  ['Not picked up yet', {}],
  ['Due back today', { plannedReturn: '2027-01-10' }],
  ['4 Jan – due back tomorrow', { pickupAt: '2027-01-04T09:00Z', plannedReturn: '2027-01-11' }],
  ['Picked up 30 Dec 2026', { pickupAt: '2026-12-30T09:00Z' }],
  ['12 Oct – 19 Oct 2026', { pickupAt: '2026-10-12T09:00Z', returnAt: '2026-10-19T09:00Z' }],
  ['12 Oct 2026', { pickupAt: '2026-10-12T09:00Z', returnAt: '2026-10-12T18:00Z' }],
])('reads "%s"', (expectedText, dates) => {
  expect(describeDates(dates)).toBe(expectedText);
});

test('dates a stage in its own UTC offset', () => {
  expect(describeDates({ pickupAt: '2027-01-04T23:30Z', offset: 540 })).toBe('Picked up 5 Jan');
});
