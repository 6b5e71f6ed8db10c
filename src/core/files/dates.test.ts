import { readDate } from './dates';

test.each([
  '2026-03-17',
  '2026/3/17',
  '2026.03.17',
  '20260317',
  '2026-Mar-17',
  '17/03/2026',
  '17.3.26',
  '17. 3. 2026',
  '17-03-2026',
  '17 March 2026',
  '17th of March, 2026',
  '17-Mar-26',
  '17MAR2026',
  'Mar. 17, 2026',
  'March 17th 2026',
  'Tue 17/03/2026',
  'Tuesday, March 17, 2026',
  'Tues. 17 Mar 2026',
  '2026-03-17 (Tue)',
  '17\u00a0Mar\u00a02026',
  '2026-03-17 08:52',
  '17/03/2026, 8:52\u202fAM',
  '17.03.2026 08.52',
  'Mar 17, 2026 at 9am',
  '2026-03-17T23:40:00-08:00',
  '2026-03-17T00:10:00.000Z',
  '2026-03-17 23:40 PST',
  '2026-03-17 00:10 Australia/Sydney',
  'Tue Mar 17 2026 00:10:00 GMT+1300 (New Zealand Daylight Time)',
])('%j is 17 March 2026', (text) => {
  expect(readDate(text).dmy).toBe('2026-03-17');
});

test.each([
  '2026-02-30',
  '29 Feb 2026',
  '13/13/2026',
  '0/3/2026',
  '17/03/0226',
  '17/03/226',
  '17 March',
  'March 2026',
  '17/03',
  '46098',
  '08:52:10',
  'Week 12 2026',
  'Added 17 Mar 2026',
  '17/03/2026 - 20/03/2026',
  '17.03.26 - 20.03.26',
  '17-20 March 2026',
])('%j is no date', (text) => {
  expect(readDate(text)).toBeNull();
});

test('a date in digits is read both ways', () => {
  expect(readDate('3/4/2026')).toMatchObject({ dmy: '2026-04-03', mdy: '2026-03-04' });
});
