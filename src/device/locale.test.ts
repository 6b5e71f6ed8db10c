import { getCalendars, getLocales } from 'expo-localization';

import { readPhoneLocale } from './locale';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
  Weekday: { MONDAY: 2 },
}));

function phoneSays(languageTag, calendar) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag, regionCode: languageTag.slice(3) }]);
  jest.mocked(getCalendars).mockReturnValue([calendar]);
}

test('an American phone', () => {
  phoneSays('en-US', { firstWeekday: 1, uses24hourClock: false });

  expect(readPhoneLocale()).toEqual({
    firstWeekday: 0,
    dayFirst: false,
    uses24HourClock: false,
    region: 'US',
  });
});

test('an Egyptian phone', () => {
  phoneSays('ar-EG', { firstWeekday: 7, uses24hourClock: false });

  expect(readPhoneLocale()).toMatchObject({ firstWeekday: 6, dayFirst: true });
});

test('a phone that doesn’t say gets Monday and the 24-hour clock', () => {
  phoneSays('de-DE', { firstWeekday: null, uses24hourClock: null });

  expect(readPhoneLocale()).toMatchObject({ firstWeekday: 1, uses24HourClock: true });
});
