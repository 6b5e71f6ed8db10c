import { normalizeForSearch } from '../../input/normalize';
import type { Ask, Option } from '../questions';
import { quote } from '../text';
import type { DayContent, FileStatus } from '../types';

export type Meaning = DayContent | 'noStatus' | 'skippedWord';

/** "On-site", "on site" and "Onsite." are one word. */
export function wordKey(text: string): string {
  return normalizeForSearch(text).replace(/[ ._–—-]/g, '');
}

/** Looks a cell up in lists of words, each list written with commas. */
export function dictionary<Value>(lists: [Value, string][]): (cell: string) => Value | undefined {
  const values = new Map(
    lists.flatMap(([value, words]) => words.split(',').map((word) => [wordKey(word), value])),
  );
  return (cell) => (cell === '' ? undefined : values.get(wordKey(cell)));
}

// "Holiday", "Off" and "Out" are missing on purpose: they mean different things to different people.
export const knownMeaning = dictionary<Meaning>([
  [
    { status: 'office' },
    `office, in, in office, in the office, at office, at the office, office day, on site,
     in person, WFO, work from office, working from office`,
  ],
  [{ status: 'office', kind: 'otherSite' }, 'other site'],
  [
    { status: 'wfh' },
    `home, at home, WFH, work from home, working from home, worked from home, home office,
     home working, remote, remotely, remote work, remote working, telework`,
  ],
  [
    { status: 'leave' },
    'leave, on leave, annual leave, paid leave, booked leave, vacation, PTO, paid time off, AL, A/L',
  ],
  [{ status: 'leave', kind: 'sick' }, 'sick, sick leave, sick day, off sick, sickness'],
  [{ status: 'holiday' }, 'bank holiday, public holiday, national holiday, federal holiday'],
  [{ status: 'dayOff' }, 'non-working day'],
  [{ status: 'office', isPlan: true }, 'planned office'],
  [{ status: 'wfh', isPlan: true }, 'planned WFH'],
  ['noStatus', '-, n/a, not logged, weekend'],
]);

export function isStatusWord(cell = ''): boolean {
  return typeof knownMeaning(cell) === 'object';
}

const MEANINGS: Option<FileStatus | 'skip'>[] = [
  { value: 'office', label: 'Office' },
  { value: 'wfh', label: 'WFH' },
  { value: 'leave', label: 'Leave' },
  { value: 'holiday', label: 'Public holiday' },
  { value: 'dayOff', label: 'Day off' },
  { value: 'skip', label: 'Skip' },
];

/** A word counts as skipped until its question is answered. */
export function askMeaning(word: string, ask: Ask): Meaning {
  const status = ask({
    id: `word:${wordKey(word)}`,
    text: `What does ${quote(word)} mean?`,
    options: MEANINGS,
  });
  return status === undefined || status === 'skip' ? 'skippedWord' : { status };
}

/** Whether a leave request, or a badge at a door, went through. */
export const isApproval = dictionary([
  [true, 'approved, accepted, confirmed, taken, granted, access granted'],
  [
    false,
    `pending, requested, submitted, awaiting approval, pending approval, draft, rejected, declined,
     denied, access denied, refused, not approved, cancelled, canceled, withdrawn`,
  ],
]);
