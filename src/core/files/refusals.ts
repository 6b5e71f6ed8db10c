import { UserError } from '../input/errors';
import { daysBetween } from '../time/days';
import type { DayRange } from '../time/ranges';

const MAX_BYTES = 5 * 1024 * 1024;
export const MAX_DAYS = 50_000;

/** Why nothing in a table or a calendar can be imported, and what to do about it. */
export class Refusal extends UserError {
  /** The message without its opening, which would be wrong for pasted rows. */
  readonly explanation: string;

  constructor(cause: string, wayOut: string) {
    super(`File not recognized: ${cause}. ${wayOut}.`);
    this.explanation = `${cause}. ${wayOut}.`;
  }
}

export function assertSize(bytes: number): void {
  if (bytes > MAX_BYTES) throw new Refusal('it is over 5 MB', 'Import a few years at a time');
}

export function tooManyDays(): Refusal {
  return new Refusal(
    'it covers over 50,000 days',
    'Check its dates, or import a few years at a time',
  );
}

/** A single day that comes many times, as in a badge log, counts once. */
export function assertDayCount(ranges: DayRange[]): void {
  const singleDays = new Set<string>();
  let daysInRuns = 0;
  for (const { first, last } of ranges) {
    if (first === last) singleDays.add(first);
    else daysInRuns += daysBetween(first, last) + 1;
    if (singleDays.size + daysInRuns > MAX_DAYS) throw tooManyDays();
  }
}
