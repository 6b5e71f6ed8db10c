import * as fc from 'fast-check';

import { hoursText, parseHours, sumHours } from './homeHours';

test.each(['7.6', '7,6', '7:36', ' 7.60 ', '07:36'])('“%s” is 7.6 hours', (typed) => {
  expect(parseHours(typed).value).toBe(7.6);
});

test.each(['24', '24:00'])('“%s” is allowed', (typed) => {
  expect(parseHours(typed).value).toBe(24);
});

test.each(['24.01', '24:01', '76'])('“%s” is more than a day holds', (typed) => {
  expect(parseHours(typed).error).toBe('Enter at most 24 hours.');
});

test.each(['7:6', '7:60', '-1', '1e1', '7.6.1', '.', 'seven'])('“%s” is refused', (typed) => {
  expect(parseHours(typed).error).toBe('Enter hours such as 7.6 or 7:36.');
});

test.each([
  [[7.6, 7.6, 7.6], 22.8],
  [[22 / 3, 22 / 3, 22 / 3], 22],
  [[1.005], 1.01],
])('%j adds up to %d', (hours, total) => {
  expect(sumHours(hours)).toBe(total);
});

test('any whole number of minutes is shown in a form that reads back the same', () =>
  fc.assert(
    fc.property(fc.nat(24 * 60), (minutes) => {
      expect(parseHours(hoursText(minutes / 60)).value).toBe(minutes / 60);
    }),
  ));
