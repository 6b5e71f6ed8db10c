import { targetFrom } from '../../dev/sample/targets';
import { awayUntil, openApp, openCalendar } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { planOn } from '../helpers/records';
import { control, controls, holdAndDrag, tap, text } from '../helpers/user';

const WED_AND_THU = { usualDays: [3, 4], repeatUsualDays: true };

async function openUsualDays(stored = {}) {
  const phone = await openApp(stored);
  await tap('Settings', /^Usual office days/);
  return phone;
}

const openWithUsualDays = (stored = {}) => openCalendar({ settings: WED_AND_THU, ...stored });

describe('choosing usual days', () => {
  test('the first choice turns on Repeat every week', async () => {
    await openUsualDays();

    await tap('Tuesday');

    expect(control('Repeat every week')).toBeChecked();
  });

  test('someone who had usual days without it keeps it off, even after choosing afresh', async () => {
    await openUsualDays({ settings: { usualDays: [2] } });

    await tap('Tuesday', 'Wednesday');

    expect(control('Repeat every week')).not.toBeChecked();
  });

  test('weekend days and weekly days off are not offered', async () => {
    await openUsualDays({
      daysOff: [{ from: '2026-01-01', weekdays: [5], everyOtherWeek: '2026-09-14' }],
    });

    const offered = controls(/^\w+day$/).map(({ props }) => props.accessibilityLabel);

    expect(offered).toEqual(['Monday', 'Tuesday', 'Wednesday', 'Thursday']);
  });

  test('one that has become a weekend day is no longer listed or planned', async () => {
    await openWithUsualDays({ settings: { ...WED_AND_THU, weekendDays: [4, 5] } });

    expect(control('Office every Wed')).toBeOnTheScreen();
    expect(control('Thursday 17 September, Weekend')).toBeOnTheScreen();
  });
});

describe('with Repeat every week', () => {
  test('usual days from today on are planned, round holidays and leave', async () => {
    await openWithUsualDays({
      holidays: [{ date: '2026-09-23', name: 'Closed' }],
      plans: [planOn('2026-09-24', 'leave')],
    });

    await tap('Share plan');

    expect(text('In the office in September: Wed 16, Thu 17, Wed 30')).toBeOnTheScreen();
  });

  test('Today shows the plan, also after an Undo, and stores none', async () => {
    const phone = await openApp({ settings: WED_AND_THU });

    await tap('WFH', 'Undo');

    expect(text('Office planned · not logged yet')).toBeOnTheScreen();
    expect(rowsOf(phone, 'plans')).toEqual([]);
  });

  test('a usual day that passes unlogged counts for nothing', async () => {
    const phone = await openApp({ settings: WED_AND_THU });

    await awayUntil(phone, '2026-09-17T09:00+01:00');

    expect(control(/^September: 0 office days, 4 planned/)).toBeOnTheScreen();
  });

  test('a WFH plan overrides a usual day, until it is cleared', async () => {
    await openWithUsualDays();

    await tap(/^Thursday 17 September/, 'Plan WFH');
    await tap('Thursday 17 September, Planned WFH', 'Clear plan');

    expect(control('Thursday 17 September, Planned, repeats every week')).toBeOnTheScreen();
  });

  test('the day sheet doesn’t offer to clear a plan that would stay', async () => {
    await openWithUsualDays({ plans: [planOn('2026-09-17')] });

    await tap(/^Thursday 17 September/);

    expect(controls('Clear plan')).toEqual([]);
  });

  test('clearing only usual days says how to skip one', async () => {
    await openWithUsualDays();

    await tap('Select', /^Thursday 17 September/, 'Clear');

    expect(text('A usual day repeats every week. Plan WFH to skip it.')).toBeOnTheScreen();
  });

  test('clearing a week says that its usual days stay', async () => {
    await openWithUsualDays({ plans: [planOn('2026-09-21')] });
    await holdAndDrag(/^Monday 21 September/, /^Friday 25 September/);

    await tap('Clear');

    expect(text('Mon 21 Sep cleared. Skipped 2: repeats every week')).toBeOnTheScreen();
  });

  test('Plan it for me adds only what the usual days leave to do', async () => {
    const phone = await openWithUsualDays({ targets: [targetFrom('2026-09-01', 'days', 7)] });

    await tap('Plan it for me');

    expect(rowsOf(phone, 'plans')).toHaveLength(2);
  });

  test('turning it off leaves only the stored plans', async () => {
    await openWithUsualDays({ plans: [planOn('2026-09-17')] });

    await tap('Office every Wed, Thu', 'Repeat every week', 'Back');

    expect(controls(/, Planned/)).toEqual([control('Thursday 17 September, Planned')]);
  });
});
