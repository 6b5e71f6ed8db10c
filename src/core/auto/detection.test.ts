import { proximityOf } from './detection';
import { OFFICE } from '../../../dev/sample';
import { northOfTheOffice } from '../../../test/helpers/auto';

test.each([
  [190, 20, 0, 'inside'],
  [215, 5, 0, 'unknown'],
  [440, 50, 0, 'unknown'],
  [460, 50, 0, 'outside'],
  [690, 300, 0, 'unknown'],
  [710, 300, 0, 'outside'],
  [0, 101, 0, 'unknown'],
  [0, -1, 0, 'unknown'],
  [5000, -1, 0, 'unknown'],
  [5000, 20, 121, 'unknown'],
])(
  '%i m from a 200 m office, give or take %i m, %i s ago, is %s',
  (metres, accuracyM, age, where) => {
    const position = { ...northOfTheOffice(metres, accuracyM), takenAt: 0 };

    expect(proximityOf(position, OFFICE, new Date(age * 1000))).toBe(where);
  },
);
