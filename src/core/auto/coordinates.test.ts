import { parseCoordinates, pointText } from './coordinates';

test.each([
  '53.481, -2.237',
  ' 53.481 −2.237 ',
  '(53.481,-2.237)',
  '53,481, -2,237',
  '53,481; -2,237',
  '53.481° N, 2.237° W',
  '53°28\'51.6"N 2°14\'13.2"W',
])('reads %s', (text) => {
  expect(pointText(parseCoordinates(text))).toBe('53.48100, -2.23700');
});

test('keeps the sign of an angle under one degree', () => {
  expect(parseCoordinates('-0.18, -78.47')).toEqual({ lat: -0.18, lon: -78.47 });
});

test.each(['', 'Paris', '10115', '53,48', '91, 10', '10, 181'])('refuses “%s”', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
