import type { CalendarDay } from './calendar';
import { countDays, soFarPct } from './counts';
import type { Day } from '../time/days';

/** The office percentage that Insights and the report lead with. */
export type OfficeShare = {
  percent: number | null;
  /** False for a finished period with records throughout. Its percentage is the whole period's. */
  isPartial: boolean;
  /** The first entry's day, if the period has working days before it. */
  since: Day | null;
};

/** Leaves out days to come and days before the first entry, which would count against the user. */
export function officeShare(days: CalendarDay[], firstEntry: Day | null, today: Day): OfficeShare {
  const beganEarlier = days.some(
    ({ date, kind }) => kind === 'unlogged' && date < (firstEntry ?? today),
  );
  const isPartial = beganEarlier || days.some(({ date }) => date >= today);
  return {
    percent: isPartial ? soFarPct(days, firstEntry) : countDays(days).officePct,
    isPartial,
    since: beganEarlier && days.some(({ date }) => date === firstEntry) ? firstEntry : null,
  };
}
