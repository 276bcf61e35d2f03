import { clock } from '../../src/native/clock';

afterEach(() => jest.useRealTimers());

test.each([
  [-330, 330],
  [480, -480],
  [0, 0],
])('converts a getTimezoneOffset of %d to %d minutes east of UTC', (offset, expectedMinutes) => {
  expect(clock.getUtcOffsetMinutes({ getTimezoneOffset: () => offset })).toBe(expectedMinutes);
});

test('sleep resolves only after its duration', async () => {
  jest.useFakeTimers();
  const onResolved = jest.fn();
  void clock.sleep(15_000).then(onResolved);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onResolved).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResolved).toHaveBeenCalled();
});
