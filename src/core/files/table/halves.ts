import { isStatus, type DayContent, type Skipped } from '../types';

/** What a row says of its days, or why it is skipped. */
export type RowResult = DayContent | Pick<Skipped, 'cause' | 'text'>;

/** One status is the whole day, and two are its halves, in the order given. */
export function joinHalves(parts: DayContent[]): RowResult {
  const [first] = parts;
  if (!first) return { cause: 'noStatus' };
  if (parts.length === 1) return first;

  const statuses = [...new Set(parts.map(({ status }) => status))];
  const halves = statuses.filter(isStatus);
  if (statuses.length > 1 && (statuses.length > 2 || halves.length < 2))
    return { cause: 'tooManyMarks' };
  return {
    ...first,
    otherHalf: halves[1],
    kind: parts.find(({ kind }) => kind)?.kind,
    homeHours: parts.find(({ homeHours }) => homeHours)?.homeHours,
  };
}
