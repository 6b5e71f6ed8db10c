import { whereabouts } from './detection';
import { OFFICE } from '../../../dev/sample';

const METRES_A_DEGREE = 111_300;

test.each([
  [190, 20, 0, 'inside'],
  [215, 5, 0, 'edge'],
  [440, 50, 0, 'edge'],
  [460, 50, 0, 'outside'],
  [0, 101, 0, 'unknown'],
  [0, -1, 0, 'unknown'],
  [5000, 20, 121, 'unknown'],
])(
  '%i m from a 200 m office, give or take %i m, %i s ago, is %s',
  (metres, accuracyM, age, where) => {
    const position = {
      lat: OFFICE.lat + metres / METRES_A_DEGREE,
      lon: OFFICE.lon,
      accuracyM,
      takenAt: 0,
    };

    expect(whereabouts(position, OFFICE, new Date(age * 1000))).toBe(where);
  },
);
