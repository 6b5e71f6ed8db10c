import { EMPTY, LONG, type Shot } from './common';
import { tap, type } from '../../pageActions';

export const AUTO_SHOTS: Shot[] = [
  { name: 'auto-arrived', query: 'data=arrived' },
  { name: 'auto-day', query: 'data=visited', steps: [tap(/^Tuesday 15 September/)] },
  { name: 'auto-on-leave', query: 'data=visited' },
  {
    name: 'auto-unfinished',
    query: EMPTY,
    steps: [tap('Settings'), tap(/^Mode/), tap('Auto'), tap('Back'), tap('Today')],
  },
  { name: 'auto-revoked', query: 'data=revoked' },
  { name: 'auto-mode', query: EMPTY, steps: [tap('Settings'), tap(/^Mode/)] },
  { name: 'auto-setup', steps: [tap('Settings'), tap(/^Mode/), tap('Auto')] },
  { name: 'office', steps: [tap('Settings'), tap(/^Office location/)] },
  {
    name: 'office-search',
    query: EMPTY,
    steps: [tap('Settings'), tap(/^Office location/), type('Search', 'springf')],
  },
  {
    name: 'office-address',
    query: EMPTY,
    steps: [tap('Settings'), tap(/^Office location/), type('Search', '55 2nd Street')],
  },
  {
    name: 'office-long-name',
    steps: [tap('Settings'), tap(/^Office location/), type('Name', LONG), tap('Save office')],
  },
];
