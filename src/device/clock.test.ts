import { getCalendars } from 'expo-localization';

import { phoneClock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test('the zone is read afresh each time', () => {
  jest
    .mocked(getCalendars)
    .mockReturnValueOnce([{ timeZone: 'Pacific/Auckland' }])
    .mockReturnValueOnce([{ timeZone: 'America/Los_Angeles' }]);

  expect([phoneClock.timeZone(), phoneClock.timeZone()]).toEqual([
    'Pacific/Auckland',
    'America/Los_Angeles',
  ]);
});

test('a phone that gives no zone falls back to the engine’s', () => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: null }]);

  expect(phoneClock.timeZone()).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
});

test('reading the same zone again builds no formatter', () => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Europe/London' }]);
  phoneClock.timeZone();
  const build = jest.spyOn(Intl, 'DateTimeFormat');

  phoneClock.timeZone();

  expect(build).not.toHaveBeenCalled();
});

test('in a new zone the engine is asked for its default, so that Hermes accepts the name', () => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'US/Pacific' }]);
  const build = jest.spyOn(Intl, 'DateTimeFormat');

  phoneClock.timeZone();

  expect(build).toHaveBeenCalledWith();
});
