import { EMPTY, type Shot } from './common';
import { scrollTo, tap, type } from '../../pageActions';

const DETAILED = 'data=detailed';
const REPORT = [tap('Insights'), tap('Export PDF')];

export const REPORT_SHOTS: Shot[] = [
  { name: 'report', steps: REPORT },
  { name: 'report-empty', query: EMPTY, steps: REPORT },
  { name: 'report-target', query: DETAILED, steps: [...REPORT, tap('Target')] },
  { name: 'report-plan', query: DETAILED, steps: [...REPORT, tap('Next month')] },
  {
    name: 'report-dates-error',
    query: DETAILED,
    steps: [...REPORT, tap('Dates'), tap(/^First day/), type('First day', '2020-01-01')],
  },
  {
    name: 'report-tax-year',
    query: DETAILED,
    steps: [...REPORT, tap('Dates'), tap(/^A year from/), tap('July to June')],
  },
  {
    name: 'report-notes',
    query: DETAILED,
    steps: [...REPORT, tap('Previous month'), tap(/^Forgot badge/), scrollTo('Name on the report')],
  },
  { name: 'report-days', query: DETAILED, steps: [...REPORT, scrollTo('Day by day')] },
];
