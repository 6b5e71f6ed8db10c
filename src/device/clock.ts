import { getCalendars } from 'expo-localization';

import type { Clock } from '../core/time/clock';

const readEngineZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

let lastZone: string | undefined;

export const phoneClock: Clock = {
  now: () => new Date(),
  timeZone() {
    const zone = getCalendars()[0].timeZone ?? readEngineZone();
    // Hermes on iOS accepts an alias such as "US/Pacific" only once it has read that name as its
    // default zone. Reading it is slow, so it is done once for each change of zone.
    if (zone !== lastZone) readEngineZone();
    lastZone = zone;
    return zone;
  },
};
