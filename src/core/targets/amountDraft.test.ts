import { commonDays, parseValue, stepValue } from './amountDraft';
import { MONTHLY } from './types';
import { BEST_8_OF_12, QUARTERLY, WEEKLY } from '../../../dev/sample/targets';

const SEPTEMBER = { ...MONTHLY, from: '2026-09-01' };
const parse = (type, text, schedule = {}, maxDays = 22) =>
  parseValue({ type, [type]: text }, { schedule: { ...SEPTEMBER, ...schedule }, maxDays });

test.each([
  ['days', ' 22 ', 22],
  ['days', '08', 8],
  ['percent', '1', 1],
  ['percent', '100', 100],
  ['percent', '37,5', 37.5],
  ['percent', '33.33', 33.33],
  ['percent', ' 60 % ', 60],
  ['percent', '60.', 60],
])('%s typed as “%s” is %d', (type, text, value) => {
  expect(parse(type, text).value).toBe(value);
});

test.each(['', '0', '23', '2.5', '-3', '1e1', 'ten'])('“%s” days is refused', (text) => {
  expect(parse('days', text).error).toBe('Enter 1 to 22, September’s working days.');
});

test.each(['', '0.5', '100.01', '140', '-5', '4,0,0'])('“%s” percent is refused', (text) => {
  expect(parse('percent', text).error).toBe('Enter a percentage from 1 to 100.');
});

test('a third decimal is refused by name', () => {
  expect(parse('percent', '33.333').error).toBe('Use at most two decimals.');
});

test.each([
  ['days', '', 1, '1'],
  ['days', '22', 1, '22'],
  ['days', '1', -1, '1'],
  ['days', '2,5', -1, '2'],
  ['percent', '37,5', 1, '40'],
  ['percent', '40', -1, '35'],
  ['percent', '100', 1, '100'],
])('stepping %s from “%s” by %i gives %s', (type, text, direction, stepped) => {
  expect(stepValue({ type, [type]: text }, direction, 22)).toBe(stepped);
});

test.each([
  ['2.5', 2.5],
  [' 2,5 ', 2.5],
  ['3.0', 3],
  ['.5', 0.5],
])('an average typed as “%s” is %d', (text, value) => {
  expect(parse('days', text, BEST_8_OF_12, 5).value).toBe(value);
});

test.each(['', '.', '0', '2.25', '5.5', '1e0'])('an average of “%s” is refused', (text) => {
  expect(parse('days', text, BEST_8_OF_12, 5).error).toBe(
    'Enter 0.5 to 5 days a week, in whole or half days.',
  );
});

test.each([
  ['month', {}, [4, 8, 10, 12, 16]],
  ['week', WEEKLY, [1, 2, 3, 4, 5]],
  ['quarter', QUARTERLY, [13, 26, 33, 39, 52]],
])('the common targets for a %s', (_name, schedule, days) => {
  expect(commonDays({ ...SEPTEMBER, ...schedule })).toEqual(days);
});
