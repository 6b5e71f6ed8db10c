import type { ReportChoices } from '../../src/core/report/choices';
import type { ReportPeriod } from '../../src/core/report/period';
import { SAMPLE } from '../sample';
import { DETAILED } from '../sample/detailed';
import type { Stored } from '../sample/store';
import { BEST_8_OF_12, noTargetFrom, targetFrom, WEEKLY } from '../sample/targets';

export type ReportCase = { stored: Stored; period: ReportPeriod; choices?: ReportChoices };

export const CASES: Record<string, ReportCase> = {
  month: {
    stored: DETAILED,
    period: { type: 'month', first: '2026-08' },
    choices: { noteDates: ['2026-08-04'], showsLeaveKinds: false },
  },
  'month-running': { stored: SAMPLE, period: { type: 'month', first: '2026-09' } },
  'quarter-of-weeks': { stored: DETAILED, period: { type: 'quarter', first: '2026-07' } },
  'best-8-of-12': {
    stored: { ...DETAILED, targets: [targetFrom('2026-01-05', 'days', 3, BEST_8_OF_12)] },
    period: { type: 'target', first: '2026-06-29', last: '2026-09-20' },
  },
  'july-to-june': {
    stored: { ...DETAILED, targets: [targetFrom('2025-09-01', 'percent', 50)] },
    period: { type: 'year', first: '2025-07' },
  },
  'year-running': { stored: SAMPLE, period: { type: 'year', first: '2026-01' } },
  'changing-targets': {
    stored: {
      ...DETAILED,
      targets: [
        targetFrom('2026-01-01', 'percent', 60),
        targetFrom('2026-06-15', 'days', 3, WEEKLY),
        noTargetFrom('2026-07-06'),
      ],
    },
    period: { type: 'dates', first: '2026-05-20', last: '2026-07-15' },
  },
  plan: { stored: DETAILED, period: { type: 'month', first: '2026-10' } },
  empty: { stored: {}, period: { type: 'quarter', first: '2026-01' } },
};
