import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { readPhoneLocale } from './locale';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
  Weekday: { MONDAY: 2 },
}));

function phoneSays(languageTag, { regionCode = languageTag.slice(3), ...calendar } = {}) {
  const languageCode = languageTag.slice(0, 2);
  jest.mocked(getLocales).mockReturnValue([{ languageTag, languageCode, regionCode }]);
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

test('American English in the British Region puts the day first, on iOS only', () => {
  phoneSays('en-US', { regionCode: 'GB' });

  expect(readPhoneLocale().dayFirst).toBe(Platform.OS === 'ios');
});

test('British English in the American Region puts the month first, on iOS only', () => {
  phoneSays('en-GB', { regionCode: 'US' });

  expect(readPhoneLocale().dayFirst).toBe(Platform.OS !== 'ios');
});

test.each(['AQ', null])(
  'the Region %s has no date order, so the language’s stands',
  (regionCode) => {
    phoneSays('en-GB', { regionCode });

    expect(readPhoneLocale().dayFirst).toBe(true);
  },
);

test('reading the same locale again builds no formatter', () => {
  phoneSays('fr-FR');
  readPhoneLocale();
  const build = jest.spyOn(Intl, 'DateTimeFormat');

  readPhoneLocale();

  expect(build).not.toHaveBeenCalled();
});
