import { EMPTY, PART_TIME, type Shot } from './common';
import { holdAndDrag, scrollTo, tap } from '../../pageActions';

export const CALENDAR_SHOTS: Shot[] = [
  {
    name: 'calendar-repeating-day',
    query: 'data=missed',
    steps: [tap('Calendar'), tap(/^Thursday 17 /)],
  },
  { name: 'calendar', steps: [tap('Calendar')] },
  { name: 'calendar-empty', query: EMPTY, steps: [tap('Calendar'), tap('Previous month')] },
  { name: 'calendar-past-day', steps: [tap('Calendar'), tap(/^Monday 7 September/)] },
  {
    name: 'calendar-next-day',
    query: 'data=missed',
    steps: [tap('Calendar'), tap(/^Monday 14 September/), tap('Office')],
  },
  { name: 'calendar-future-day', steps: [tap('Calendar'), tap(/^Wednesday 23 September/)] },
  { name: 'calendar-weekly', query: 'target=weekly', steps: [tap('Calendar')] },
  {
    name: 'calendar-quarterly',
    query: 'target=quarterly',
    steps: [tap('Calendar'), scrollTo('Plan it for me')],
  },
  { name: 'calendar-part-time', query: PART_TIME, steps: [tap('Calendar')] },
  {
    name: 'calendar-half-day',
    query: PART_TIME,
    steps: [tap('Calendar'), tap(/^Tuesday 15 September/), tap('Half day'), tap('Sick')],
  },
  {
    name: 'calendar-day-off',
    query: PART_TIME,
    steps: [tap('Calendar'), tap(/^Friday 18 September/)],
  },
  {
    name: 'calendar-over-limit',
    query: PART_TIME,
    steps: [
      tap('Calendar'),
      tap('Next month'),
      tap('Select Mondays'),
      tap('Select Tuesdays'),
      tap('Select Wednesdays'),
      tap('Select Thursdays'),
      tap('Plan WFH'),
    ],
  },
  { name: 'calendar-share', steps: [tap('Calendar'), tap('Share plan')] },
  {
    name: 'calendar-selection',
    steps: [tap('Calendar'), holdAndDrag(/^Monday 14 September/, /^Friday 18 September/)],
  },
];
