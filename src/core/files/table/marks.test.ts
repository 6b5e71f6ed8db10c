import { readHours } from './marks';
import { sumHours } from '../../attendance/homeHours';

test.each(['7.5', '7,5', '7.5h', '7.5 hours', '7:30', '07:30:00'])(
  '%j is seven and a half hours',
  (cell) => {
    expect(readHours(cell)).toBe(7.5);
  },
);

test('three days of 7:20 add up to 22 hours, as they do when typed', () => {
  expect(sumHours(['7:20', '7:20', '7:20'].map(readHours))).toBe(22);
});
