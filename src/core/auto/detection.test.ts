import { whereabouts } from './detection';
import { OFFICE } from '../../../dev/sample';

const METRES_A_DEGREE = 111_300;

test.each([
  [190, 20, 0, 'inside'],
  [240, 50, 0, 'edge'],
  [260, 50, 0, 'outside'],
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
