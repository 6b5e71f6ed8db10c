import type { Weekday } from './days';

/** The phone's regional settings. Lanyard's words, month names included, are English. */
export type Locale = {
  firstWeekday: Weekday;
  /** "16 September" rather than "September 16". */
  dayFirst: boolean;
  uses24HourClock: boolean;
  /** An ISO 3166 country code. */
  region: string | null;
};
