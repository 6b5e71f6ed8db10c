import type { OfficeLocation } from '../auto/coordinates';
import type { StoredHolidayList } from '../holidays/types';
import type { Time } from '../time/clock';
import type { Day, Weekday } from '../time/days';

export type Settings = {
  mode: 'manual' | 'auto';
  weekendDays: Weekday[];
  coffeeLimit: number | null;
  reportName: string | null;
  holidayList: StoredHolidayList | null;
  usualDays: Weekday[];
  repeatUsualDays: boolean;
  /** What logging WFH stamps on a day. Null while home hours are off. */
  usualHomeHours: number | null;
  /** The most home days allowed in a calendar year. */
  homeDayLimit: number | null;
  /** Today stops asking about this day and those before it. */
  catchUpDismissedAt: Day | null;
  checkIn: boolean;
  checkInTime: Time;
  theme: 'system' | 'light' | 'dark';
};

export const DEFAULT_SETTINGS: Settings = {
  mode: 'manual',
  weekendDays: [0, 6],
  reportName: null,
  coffeeLimit: null,
  holidayList: null,
  usualDays: [],
  repeatUsualDays: false,
  usualHomeHours: null,
  homeDayLimit: null,
  catchUpDismissedAt: null,
  checkIn: false,
  checkInTime: '17:00',
  theme: 'system',
};

/** Auto mode needs an office. */
export function isModeAllowed(mode: Settings['mode'], office: OfficeLocation | null): boolean {
  return mode === 'manual' || office !== null;
}

export function usableSettings(settings: Settings, office: OfficeLocation | null): Settings {
  return isModeAllowed(settings.mode, office) ? settings : { ...settings, mode: 'manual' };
}
