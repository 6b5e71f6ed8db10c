import { tryBookkeeping } from './bookkeeping';
import { commit } from './commit';
import type { Services } from './services';
import type { TargetChange } from '../core/targets/carryForward';
import { currentMonth } from '../core/time/clock';
import { writeMetadata } from '../db/metadata';
import { saveTarget } from '../db/targets';

export function changeTarget(services: Services, change: TargetChange): void {
  commit(services, 'attendance', (tx) => saveTarget(tx, change, currentMonth(services.clock)));
}

export function markHolidayHintSeen(services: Services): void {
  tryBookkeeping(services, () =>
    commit(services, 'hints', (tx) => writeMetadata(tx, 'holidayHintSeen', true)),
  );
}
