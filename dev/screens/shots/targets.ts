import { EMPTY, type Shot } from './common';
import { tap, type, type Step } from '../../pageActions';

const RING = /^September: /;
const countedOver = (choice: string): Step[] => [
  tap(RING),
  tap(/^Counted over, /),
  tap(choice),
  tap('Days'),
];

export const TARGET_SHOTS: Shot[] = [
  { name: 'targets', steps: [tap(RING)] },
  { name: 'targets-error', query: EMPTY, steps: [tap(RING), type('Office days', '25')] },
  { name: 'targets-counted-over', steps: [tap(RING), tap(/^Counted over, /)] },
  { name: 'targets-week', steps: [...countedOver('Week'), tap('3')] },
  { name: 'targets-quarter', steps: [...countedOver('Quarter'), tap('39')] },
  {
    name: 'targets-replace',
    steps: [
      ...[RING, 'Next month', '60%', 'Save target'].map(tap),
      ...countedOver('Week'),
      tap('3'),
      tap('Save target'),
    ],
  },
  { name: 'targets-rolling', query: 'target=rolling', steps: [tap(/^Best 8 of 12: /)] },
];
