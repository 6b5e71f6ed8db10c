import { parseTarget, stepTarget } from './draft';

const parse = (type, text) => parseTarget({ type, text }, { month: '2026-09', workingDays: 22 });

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
  expect(parse(type, text).value).toEqual({ type, value });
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
  ['percent', '37,5', 1, '40'],
  ['percent', '40', -1, '35'],
  ['percent', '100', 1, '100'],
])('stepping %s from “%s” by %i gives %s', (type, text, direction, stepped) => {
  expect(stepTarget({ type, text }, direction, 22).text).toBe(stepped);
});
