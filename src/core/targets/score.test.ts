import * as fc from 'fast-check';

import { shareOfDays } from './score';

test.each([
  [28, 7],
  [56, 14],
])('%i percent of 25 days requires exactly %i', (value, required) => {
  expect(shareOfDays(value, 25)).toBe(required);
});

test('a percent target requires the fewest days that reach it', () => {
  return fc.assert(
    fc.property(fc.integer({ min: 100, max: 10_000 }), fc.nat(31), (hundredths, days) => {
      const required = Math.ceil(shareOfDays(hundredths / 100, days));

      expect(required * 10_000).toBeGreaterThanOrEqual(hundredths * days);
      expect((required - 1) * 10_000).toBeLessThan(hundredths * days);
    }),
    { numRuns: 2000 },
  );
});
