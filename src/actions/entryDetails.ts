import isEqual from 'fast-deep-equal';

import { editDays, type Edit } from './editDays';
import type { Services } from './services';
import { withFittingDetails, withStatuses, type EntryDetails } from '../core/attendance/details';
import type { DayEntry, Status } from '../core/attendance/types';
import type { Day } from '../core/time/days';
import { updateEntries } from '../db/entries';

/** Gives a logged day a second status, or with null makes it whole again. */
export function setOtherHalf(services: Services, date: Day, otherHalf: Status | null): Edit {
  return editDays(services, [date], {
    isNeeded: ({ entry }) => entry !== undefined && entry.otherHalf !== otherHalf,
    statusOf: () => otherHalf,
    apply(tx, [day], now, { usualHomeHours }) {
      if (!day?.entry) return;
      updateEntries(tx, [date], withStatuses(day.entry, { otherHalf }, usualHomeHours), now);
    },
  });
}

/** The entry keeps its source, and the day on which it was recorded. */
export function setEntryDetails(services: Services, date: Day, details: EntryDetails): Edit {
  const edited = (entry: DayEntry): DayEntry => withFittingDetails({ ...entry, ...details });
  return editDays(services, [date], {
    isNeeded: ({ entry }) => entry !== undefined && !isEqual(edited(entry), entry),
    apply(tx, [day], now) {
      if (!day?.entry) return;
      const { note, kind, homeHours } = edited(day.entry);
      updateEntries(tx, [date], { note, kind, homeHours }, now);
    },
  });
}
