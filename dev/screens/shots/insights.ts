import { EMPTY, type Shot } from './common';
import { scrollTo, tap } from '../../pageActions';

export const INSIGHTS_SHOTS: Shot[] = [
  { name: 'insights-weekly', query: 'target=weekly', steps: [tap('Insights'), tap('Year')] },
  {
    name: 'insights-rolling',
    query: 'target=rolling',
    steps: [tap('Insights'), scrollTo('Office days per week')],
  },
  { name: 'insights', steps: [tap('Insights')] },
  { name: 'insights-foot', steps: [tap('Insights'), scrollTo('Work patterns')] },
  { name: 'insights-empty', query: EMPTY, steps: [tap('Insights')] },
  {
    name: 'insights-year',
    query: 'now=2026-12-16T09:00Z',
    steps: [tap('Insights'), tap('Year'), scrollTo('Office days per month')],
  },
];
