import type { Calendar } from './occurrences';
import { compareDates, daysBetween, type Day } from '../../time/days';
import { STATUS_OPTIONS, type Ask } from '../questions';
import type { FileRows } from '../types';

/** Undefined until the user has said what the events are. */
export function readCalendar(
  { occurrences, skipped }: Calendar,
  untickedTitles: string[],
  ask: Ask,
): FileRows | undefined {
  if (occurrences.length === 0) return { rows: [], skipped };
  const status = ask({ id: 'status', text: 'What are these events?', options: STATUS_OPTIONS });
  if (!status) return undefined;

  const unticked = new Set(untickedTitles);
  const rows = occurrences
    .filter(({ title }) => !unticked.has(title))
    .map(({ title, ...occurrence }) => ({
      ...occurrence,
      content: { status, note: status === 'holiday' ? title : undefined },
    }));
  return { rows, skipped };
}

export type EventTitle = { title: string; first: Day; dayCount: number };

/** Each title once, in the order of its first day. */
export function listTitles({ occurrences }: Calendar): EventTitle[] {
  const titles = new Map<string, EventTitle>();
  for (const { title, range } of occurrences) {
    const { first = range.first, dayCount = 0 } = titles.get(title) ?? {};
    titles.set(title, {
      title,
      first: first < range.first ? first : range.first,
      dayCount: dayCount + daysBetween(range.first, range.last) + 1,
    });
  }
  return [...titles.values()].sort((a, b) => compareDates(a.first, b.first));
}
