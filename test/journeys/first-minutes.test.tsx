import { install, relaunch } from '../helpers/app';
import { loggedDays, rowsOf } from '../helpers/phone';
import { control, tap, text } from '../helpers/user';

const HOLIDAY_OFFER = 'Add your country’s public holidays?';
const ADD_ENGLAND = ['Add', /^Region/, 'England', 'Save holidays'];

async function installOn(day: string, target = '50% a month') {
  const phone = await install({ now: `${day}T09:00Z` });
  await tap(target, 'Get started');
  return phone;
}

describe('an install in mid-month', () => {
  test('is offered the earlier days, and is not told that it is behind', async () => {
    await installOn('2026-09-21');

    expect(text('14 earlier days are not logged')).toBeOnTheScreen();
    expect(text('Up to 11 more office days needed')).toBeOnTheScreen();
  });

  test('is offered only the days of its running period', async () => {
    await installOn('2026-09-16', '3 days a week');

    expect(text('2 earlier days are not logged')).toBeOnTheScreen();
  });

  test('is still offered them once today is logged', async () => {
    await installOn('2026-09-16');

    await tap('Office');

    expect(text('11 earlier days are not logged')).toBeOnTheScreen();
  });

  test('has nothing to log until the user says something', async () => {
    await installOn('2026-09-16');

    await tap('Fill in');

    expect(control('Log these days')).toBeDisabled();
  });

  test('fills them from the usual days, which also plan the rest of the month', async () => {
    await installOn('2026-09-16');

    await tap('Fill in', 'Tuesday', 'Wednesday', 'Thursday', 'Log 7 Office, 4 WFH');

    expect(control(/^September: 7 of 11 office days, 7 planned/)).toBeOnTheScreen();
  });

  test('can correct a day, or leave it out, before anything is logged', async () => {
    const phone = await installOn('2026-09-04');
    await tap('Fill in', 'Tuesday', 'Wednesday 2 September, WFH');

    await tap('Thursday 3 September, WFH', 'Thursday 3 September, Leave', 'Log 1 Office, 1 Leave');

    expect(loggedDays(phone)).toEqual(['09-01 office', '09-02 leave']);
  });

  test('takes them all back with one Undo', async () => {
    const phone = await installOn('2026-09-16');

    await tap('Fill in', 'Tuesday', 'Log 3 Office, 8 WFH', 'Undo');

    expect(loggedDays(phone)).toEqual([]);
  });

  test('can add the holidays on the way, so that none is logged as work', async () => {
    const phone = await installOn('2027-01-06');

    await tap('Fill in', 'Tuesday', ...ADD_ENGLAND, 'Log 1 Office, 1 WFH');

    expect(loggedDays(phone)).toEqual(['01-04 wfh', '01-05 office']);
  });

  test('that declines can still fill them from the advice, if the target needs them', async () => {
    await installOn('2026-09-21');

    await tap(/^Dismiss/, 'Fill in the earlier days', 'Monday');

    expect(control('Log 2 Office, 12 WFH')).toBeEnabled();
  });
});

describe('the offer of public holidays', () => {
  test('leads to the list of the phone’s own country', async () => {
    const phone = await installOn('2026-12-01');

    await tap(...ADD_ENGLAND);

    expect(rowsOf(phone, 'settings')).toMatchObject([{ holidayList: { country: 'GB' } }]);
    expect(text('Tuesday 1 December')).toBeOnTheScreen();
  });

  test.each([
    ['dismissed', [/^Dismiss/]],
    ['opened', ['Add', 'Back']],
  ])('is not made again once it was %s', async (_, taps) => {
    const phone = await installOn('2026-12-01');
    expect(text(HOLIDAY_OFFER)).toBeOnTheScreen();

    await tap(...taps);
    await relaunch(phone);

    expect(text(HOLIDAY_OFFER)).toBeNull();
  });
});
