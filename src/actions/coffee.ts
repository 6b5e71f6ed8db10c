import { commit } from './commit';
import type { Services } from './services';
import { readClock } from '../core/time/clock';
import { addCups } from '../db/coffee';

export function addCupsToday(services: Services, change: number): void {
  commit(services, 'coffee', (tx) => addCups(tx, readClock(services.clock).today, change));
}
