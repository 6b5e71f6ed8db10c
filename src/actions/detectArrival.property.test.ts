import * as fc from 'fast-check';

import { checkPresence, handleEnter, handleExit } from './detectArrival';
import {
  AT_HOME,
  AT_THE_OFFICE,
  AUTO,
  HELD,
  northOfTheOffice,
  REPEATED,
} from '../../test/helpers/auto';
import { phoneWith, rowsOf } from '../../test/helpers/phone';
import { entryOn, planOn } from '../../test/helpers/records';

const TODAY = '2026-09-16';

const anyEvents = fc.array(
  fc.record({
    handle: fc.constantFrom(handleEnter, handleExit, checkPresence),
    event: fc.constantFrom({ mayBeRepeat: false, mayBeOld: false }, REPEATED, HELD),
    fix: fc.constantFrom(AT_THE_OFFICE, northOfTheOffice(300), AT_HOME),
    minutesLater: fc.integer({ min: 0, max: 15 }),
  }),
  { minLength: 5, maxLength: 20 },
);

/** Checks the day's rows after each event of many random mornings. */
function afterEveryEvent(stored, check) {
  const property = fc.asyncProperty(anyEvents, async (events) => {
    const phone = await phoneWith({ ...AUTO, ...stored });
    for (const { handle, event, fix, minutesLater } of events) {
      phone.clock.setTime(
        new Date(phone.clock.now().getTime() + minutesLater * 60_000).toISOString(),
      );
      phone.locator.fix = fix;
      await handle(phone, event);
      check([...rowsOf(phone, 'entries'), ...rowsOf(phone, 'plans')]);
    }
  });
  return fc.assert(property, { numRuns: 20 });
}

test('no run of events changes a manual entry', () => {
  const entry = entryOn(TODAY, 'office');

  return afterEveryEvent({ entries: [entry] }, (rows) => expect(rows).toEqual([entry]));
});

test('no run of events changes booked leave', () => {
  const leave = planOn(TODAY, 'leave');

  return afterEveryEvent({ plans: [leave] }, (rows) => expect(rows).toEqual([leave]));
});

test('a planned day always has either its plan or an entry', () =>
  afterEveryEvent({ plans: [planOn(TODAY)] }, (rows) => expect(rows).toHaveLength(1)));
