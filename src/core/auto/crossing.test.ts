import { isCrossing } from './crossing';

const WHILE_RUNNING = { mayBeRepeat: false, mayBeOld: false };
const AT_LAUNCH = { mayBeRepeat: true, mayBeOld: false };
const WHILE_CLOSED = { ...AT_LAUNCH, noRestartSince: 200 };

const NOW_INSIDE = { side: 'inside', at: 1000 };
const outsideAt = (at: number) => ({ side: 'outside', at });

test.each([
  ['is the first that a running app gets', WHILE_RUNNING, null],
  ['follows an Exit while the app runs', WHILE_RUNNING, outsideAt(500)],
  ['starts the closed app, with the fence watched since the Exit', WHILE_CLOSED, outsideAt(500)],
])('an Enter is a crossing if it %s', (_case, event, previous) => {
  expect(isCrossing(event, NOW_INSIDE, { previous, registeredAt: 100 })).toBe(true);
});

test.each([
  ['follows another Enter', WHILE_RUNNING, { side: 'inside', at: 500 }],
  ['comes as the user opens the app', AT_LAUNCH, outsideAt(500)],
  ['starts the closed app, with no earlier event', WHILE_CLOSED, null],
  ['starts the closed app, with a restart since the Exit', WHILE_CLOSED, outsideAt(150)],
  ['starts the closed app, with the clock set back since the Exit', WHILE_CLOSED, outsideAt(2000)],
])('an Enter is no crossing if it %s', (_case, event, previous) => {
  expect(isCrossing(event, NOW_INSIDE, { previous, registeredAt: 100 })).toBe(false);
});
