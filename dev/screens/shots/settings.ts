import { EMPTY, PART_TIME, NEGLECTED, type Shot } from './common';
import { scrollTo, tap } from '../../pageActions';

const NEW_WEEKEND = [tap('Settings'), tap(/^Weekend days/), tap('Friday'), tap('Save weekend')];

export const SETTINGS_SHOTS: Shot[] = [
  { name: 'settings', steps: [tap('Settings')] },
  { name: 'settings-weekend', steps: NEW_WEEKEND },
  {
    name: 'settings-weekend-next-month',
    steps: [...NEW_WEEKEND, tap('From next month'), tap(/^Weekend days/)],
  },
  { name: 'settings-days-off-empty', query: EMPTY, steps: [tap('Settings'), tap(/^Days off/)] },
  {
    name: 'settings-days-off',
    query: PART_TIME,
    steps: [
      tap('Settings'),
      tap(/^Days off/),
      tap('One day every other week'),
      scrollTo('Saved patterns'),
    ],
  },
  { name: 'settings-home', query: PART_TIME, steps: [tap('Settings'), tap(/^Home hours/)] },
  { name: 'settings-privacy', steps: [tap('Settings'), tap('Privacy')] },
  {
    name: 'settings-no-backup',
    query: NEGLECTED,
    steps: [tap('Settings'), scrollTo('Erase all data')],
  },
  { name: 'settings-erase', steps: [tap('Settings'), tap('Erase all data')] },
  {
    name: 'settings-usual-days',
    steps: [tap('Settings'), tap(/^Usual office days/), tap('Tuesday')],
  },
  {
    name: 'settings-foot',
    steps: [tap('Settings'), tap('Daily check-in'), scrollTo('Check-in time')],
  },
];
