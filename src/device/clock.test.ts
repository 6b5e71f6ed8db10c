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
