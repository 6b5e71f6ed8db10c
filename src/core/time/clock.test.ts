import { wallClockAt } from './clock';
import { instantOf } from './wallTime';

test.each([
  ['2023-03-26T22:30Z', 'Europe/Berlin', '2023-03-27', '00:30'],
  ['2026-11-02T07:30Z', 'America/Los_Angeles', '2026-11-01', '23:30'],
  ['2026-12-31T11:00Z', 'Pacific/Auckland', '2027-01-01', '00:00'],
  ['2026-09-16T18:20Z', 'Asia/Kathmandu', '2026-09-17', '00:05'],
])('%s in %s is %s at %s', (instant, zone, day, time) => {
  expect(wallClockAt(new Date(instant), zone)).toEqual({ day, time });
});

test.each([
  ['an ordinary time', '2026-07-01T09:00', '2026-07-01T08:00Z'],
  ['a time just after the clocks go forward', '2026-03-29T09:00', '2026-03-29T08:00Z'],
  ['a time that the clocks skip', '2026-03-29T01:30', '2026-03-29T01:30Z'],
  ['a time that the clocks repeat', '2026-10-25T01:30', '2026-10-25T00:30Z'],
])('%s in London, %s, is %s', (_case, at, instant) => {
  expect(instantOf(at, 'Europe/London')).toBe(Date.parse(instant));
});
