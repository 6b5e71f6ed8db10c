import * as fc from 'fast-check';

import { autoPlanRange, datesToPlan } from './autoPlan';
import { canBeMet, officeDaysNeeded } from './judge';
import { rangeAhead } from './standing';
import { entryOn } from '../../../test/helpers/records';
import { anySituation, attendanceOf, standingWith } from '../../../test/helpers/targets';
import { toDates, isAvailable } from '../attendance/calendar';

const RUNS = { numRuns: 300 };

/** Logs the dates as office days, and says of each period whether it is then met. */
function metAfter(dates, range, { records, today }) {
  const entries = [...records.entries, ...dates.map((date) => entryOn(date, 'office'))];
  const { periods } = attendanceOf(range, { ...records, entries }, today);
  return periods.map(({ done, required }) => done >= required);
}

function lookAhead({ records, today }, range = rangeAhead(records.targets[0], today, null)) {
  const attendance = attendanceOf(range, records, today);
  return { range, attendance, available: toDates(attendance.days.filter(isAvailable)) };
}

test('spending an available day in the office never unmeets a period', () =>
  fc.assert(
    fc.property(anySituation, fc.nat(9), (situation, count) => {
      const { range, available } = lookAhead(situation);

      const before = metAfter(available.slice(0, count), range, situation);
      const after = metAfter(available.slice(0, count + 1), range, situation);

      expect(after.filter((isMet, index) => before[index] && !isMet)).toEqual([]);
    }),
    RUNS,
  ));

test('the office days that a period needs fit into its available days only if it can be met', () =>
  fc.assert(
    fc.property(anySituation, ({ records, today }) => {
      const { period, counts } = standingWith(records, today);

      expect(officeDaysNeeded(period) <= counts.available).toBe(canBeMet(period));
    }),
    RUNS,
  ));

describe('“Plan it for me”', () => {
  function forAnyPlan(check) {
    return fc.assert(
      fc.property(anySituation, fc.subarray([1, 2, 3, 4, 5]), (situation, usualDays) => {
        const { records, today } = situation;
        const { unit, rolling } = records.targets[0];
        const ahead = lookAhead(
          situation,
          unit === 'week' || rolling ? autoPlanRange(today) : { first: today, last: today },
        );
        check({ ...ahead, situation, added: datesToPlan(ahead.attendance, usualDays) });
      }),
      RUNS,
    );
  }

  test('meets every period that can be met, if it is followed', () =>
    forAnyPlan(({ situation, range, attendance, available, added }) => {
      const planned = toDates(attendance.days.filter(({ kind }) => kind === 'planned'));

      expect(metAfter([...planned, ...added], range, situation)).toEqual(
        metAfter(available, range, situation),
      );
    }));

  test('plans only days that hold nothing yet', () =>
    forAnyPlan(({ attendance, added }) => {
      const open = toDates(attendance.days.filter(({ kind }) => kind === 'open'));

      expect(open.filter((date) => added.includes(date))).toEqual(added);
    }));
});

describe('the day to be back by', () => {
  function forAnyAdvice(check) {
    const advised = anySituation.filter(
      ({ records, today }) => standingWith(records, today).backBy !== null,
    );
    return fc.assert(
      fc.property(advised, (situation) => {
        const { range, available } = lookAhead(situation);
        const { backBy } = standingWith(situation.records, situation.today);
        check(backBy, (isOfficeDay) => metAfter(available.filter(isOfficeDay), range, situation));
      }),
    );
  }

  test('is early enough', () =>
    forAnyAdvice((backBy, metWith) =>
      expect(metWith((date) => date >= backBy)).toEqual(metWith(() => true)),
    ));

  test('is the last that is', () =>
    forAnyAdvice((backBy, metWith) =>
      expect(metWith((date) => date > backBy)).not.toEqual(metWith(() => true)),
    ));
});
