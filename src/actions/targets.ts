import { readAttendance } from './attendance';
import { commit, type Undoable } from './commit';
import type { Services } from './services';
import { autoPlanRange, datesToPlan } from '../core/targets/autoPlan';
import { applyTargetChange, type TargetChange } from '../core/targets/changes';
import type { StoredTarget } from '../core/targets/types';
import { readClock } from '../core/time/clock';
import type { Day } from '../core/time/days';
import { readSettings } from '../db/settings';
import { readTargets, replaceTargets } from '../db/targets';

export function changeTarget(services: Services, change: TargetChange): Undoable {
  const before = readTargets(services.db);
  const store = (targets: StoredTarget[]): void =>
    commit(services, 'attendance', (tx) => replaceTargets(tx, targets));
  store(applyTargetChange(before, change));
  return { undo: () => store(before) };
}

/** The office days that "Plan it for me" would add. */
export function readDatesToPlan({ db, clock }: Services): Day[] {
  const { today } = readClock(clock);
  return datesToPlan(readAttendance(db, autoPlanRange(today), today), readSettings(db).usualDays);
}
