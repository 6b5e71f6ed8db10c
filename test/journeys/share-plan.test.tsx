import ICAL from 'ical.js';

import { awayUntil, kill, openApp } from '../helpers/app';
import { expectLoggedErrors } from '../helpers/phone';
import { entryOn, planOn } from '../helpers/records';
import { controls, tap, text } from '../helpers/user';

// Today is Wednesday 16 September 2026.
const OFFICE = [planOn('2026-09-17', 'office'), planOn('2026-09-22', 'office')];
const LEAVE = ['24', '25', '28'].map((day) => planOn(`2026-09-${day}`, 'leave'));

async function shareCalendar(phone) {
  await tap('Calendar', 'Share plan', /^Calendar file/);
  const calendar = ICAL.Component.fromString(phone.files.shared.at(-1).content);
  return calendar
    .getAllSubcomponents('vevent')
    .map((event) =>
      Object.fromEntries(
        event.getAllProperties().map((field) => [field.name, String(field.getFirstValue())]),
      ),
    );
}

test('the text names the month’s coming office days', async () => {
  const plans = [...OFFICE, ...LEAVE, planOn('2026-09-18', 'wfh'), planOn('2026-10-01', 'office')];
  const phone = await openApp({ plans, entries: [entryOn('2026-09-15', 'office')] });

  await tap('Calendar', 'Share plan', /^Text for a chat/);

  expect(phone.files.sharedTexts).toEqual(['In the office in September: Thu 17, Tue 22']);
});

test('an office day is an all-day event that leaves the time free', async () => {
  const [event] = await shareCalendar(await openApp({ plans: OFFICE }));

  expect(event).toMatchObject({
    summary: 'In the office',
    dtstart: '2026-09-17',
    dtend: '2026-09-18',
    transp: 'TRANSPARENT',
  });
});

test('leave on both sides of a weekend is one event', async () => {
  expect(await shareCalendar(await openApp({ plans: LEAVE }))).toMatchObject([
    { summary: 'On leave', dtstart: '2026-09-24', dtend: '2026-09-29' },
  ]);
});

test('an event keeps its UID, also once the leave has begun', async () => {
  const phone = await openApp({ plans: LEAVE });
  const [{ uid }] = await shareCalendar(phone);

  await awayUntil(phone, '2026-09-25T09:00Z');

  expect(await shareCalendar(phone)).toMatchObject([{ uid }]);
});

test('another phone gives the same day another UID', async () => {
  const phone = await openApp({ plans: OFFICE });
  const [mine] = await shareCalendar(phone);
  await kill(phone);

  const [theirs] = await shareCalendar(await openApp({ plans: OFFICE }));

  expect(theirs.uid).not.toBe(mine.uid);
});

test('a month with nothing to come has nothing to share', async () => {
  await openApp({ entries: [entryOn('2026-09-15', 'office')] });

  await tap('Calendar');

  expect(controls('Share plan')).toHaveLength(0);
});

test('a share sheet that fails says so', async () => {
  const phone = await openApp({ plans: OFFICE });
  expectLoggedErrors();
  phone.files.shareText = () => Promise.reject(new Error('No activity'));

  await tap('Calendar', 'Share plan', /^Text for a chat/);

  expect(text('Couldn’t share your plan.')).toBeOnTheScreen();
});
