import { wallClockAt } from './clock';

test.each([
  ['2023-03-26T22:30Z', 'Europe/Berlin', '2023-03-27', '00:30'],
  ['2026-11-02T07:30Z', 'America/Los_Angeles', '2026-11-01', '23:30'],
  ['2026-12-31T11:00Z', 'Pacific/Auckland', '2027-01-01', '00:00'],
  ['2026-09-16T18:20Z', 'Asia/Kathmandu', '2026-09-17', '00:05'],
])('%s in %s is %s at %s', (instant, zone, day, time) => {
  expect(wallClockAt(new Date(instant), zone)).toEqual({ day, time });
});
