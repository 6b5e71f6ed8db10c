import { EMPTY, PART_TIME, NEGLECTED, LONG, type Shot } from './common';
import { scrollTo, tap, type } from '../../pageActions';

const FIRST_LAUNCH = [tap('50% a month'), tap('Get started')];

export const TODAY_SHOTS: Shot[] = [
  { name: 'onboarding', query: 'data=fresh' },
  { name: 'today' },
  { name: 'today-empty', query: EMPTY },
  { name: 'today-undo', steps: [tap('WFH')] },
  { name: 'today-weekend', query: 'now=2026-08-29T09:00Z' },
  { name: 'today-missed', query: 'data=missed' },
  { name: 'today-auto-weekly', query: 'data=missed-auto&target=weekly' },
  { name: 'today-auto-weekend', query: 'data=missed-auto&target=rolling&now=2026-09-19T09:00Z' },
  { name: 'today-first', query: 'data=fresh', steps: FIRST_LAUNCH },
  {
    name: 'fill',
    query: 'data=fresh',
    steps: [...FIRST_LAUNCH, ...['Fill in', 'Tuesday', 'Thursday', /^Friday 4 /].map(tap)],
  },
  { name: 'today-rolling', query: 'target=rolling' },
  { name: 'today-part-time', query: PART_TIME },
  {
    name: 'today-no-backup',
    query: NEGLECTED,
    steps: [tap('Stop asking about missed days'), tap(/^Dismiss: Add your country/)],
  },
  {
    name: 'today-long-holiday',
    steps: [
      tap(/^Wednesday 16 September/),
      tap('Mark as holiday'),
      type('Holiday name', LONG),
      tap('Save holiday'),
      scrollTo('Office today'),
    ],
  },
];
