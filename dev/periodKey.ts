import { yearOf } from '../src/core/time/days';
import { shiftPeriod, type Period } from '../src/core/time/periods';

/** Reads `2026-09`, `2026-Q3` or `2026`. */
export function parsePeriodKey(key: string): Period | null {
  if (/^\d{4}-(0[1-9]|1[0-2])$/.test(key)) return { type: 'month', first: key };
  const first = `${yearOf(key)}-01`;
  if (/^\d{4}-Q[1-4]$/.test(key))
    return shiftPeriod({ type: 'quarter', first }, Number(key.at(-1)) - 1);
  return /^\d{4}$/.test(key) ? { type: 'year', first } : null;
}
