import { getCalendars } from 'expo-localization';

import type { Clock } from '../core/clock';

export const phoneClock: Clock = {
  now: () => new Date(),
  timeZone() {
    // Always asked: Hermes on iOS accepts an alias such as "US/Pacific" only once it has seen
    // that name as the default zone.
    const engineZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    return getCalendars()[0].timeZone ?? engineZone;
  },
};
