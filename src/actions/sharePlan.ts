import type { Services } from './services';
import { shareFile } from './sharing';
import { icsText, planEvents } from '../core/files/write/ics';
import { readClock } from '../core/time/clock';
import type { Month } from '../core/time/days';
import { monthRange, type DayRange } from '../core/time/ranges';
import { readDays } from '../db/days';
import { readMetadata, writeMetadata } from '../db/metadata';

/** Random, and made on first use. An exported backup leaves it out, so each phone makes its own. */
function calendarId({ db, crypto }: Services): string {
  const stored = readMetadata(db, 'calendarId');
  if (stored) return stored;
  const id = crypto.newId();
  writeMetadata(db, 'calendarId', id);
  return id;
}

export function buildPlanIcs(services: Services, range: DayRange): string {
  const now = readClock(services.clock);
  const events = planEvents(readDays(services.db, range, now.today), now.today);
  return icsText(events, calendarId(services), now);
}

export async function sharePlanIcs(services: Services, month: Month): Promise<void> {
  const build = async (): Promise<string> => buildPlanIcs(services, monthRange(month));
  await shareFile(services, `lanyard-plan-${month}.ics`, build, 'ics');
}
