import { tryBookkeeping } from './bookkeeping';
import { commit } from './commit';
import type { Services } from './services';
import { readClock } from '../core/time/clock';
import { daysBetween } from '../core/time/days';
import { countLoggedSince } from '../db/loggedDays';
import { readMetadata, writeMetadata } from '../db/metadata';

const LOGGED_DAYS_AT_RISK = 20;
const DAYS_BETWEEN_OFFERS = 31;

export function recordBackup(services: Services, madeAt: string): void {
  tryBookkeeping(services, () => writeMetadata(services.db, 'lastBackupAt', madeAt));
  services.changes.announce('backup');
}

/** A stored date in the future came from a wrong clock, and is ignored. */
export function shouldOfferBackup({ db, clock }: Services): boolean {
  const { today, timestamp } = readClock(clock);
  const answeredOn = readMetadata(db, 'backupOfferAnsweredOn');
  if (answeredOn && answeredOn <= today && daysBetween(answeredOn, today) < DAYS_BETWEEN_OFFERS)
    return false;

  const lastBackupAt = readMetadata(db, 'lastBackupAt');
  const since = lastBackupAt && lastBackupAt <= timestamp ? lastBackupAt : null;
  return countLoggedSince(db, since) >= LOGGED_DAYS_AT_RISK;
}

export function dismissBackupOffer(services: Services): void {
  const { today } = readClock(services.clock);
  commit(services, 'backup', (tx) => writeMetadata(tx, 'backupOfferAnsweredOn', today));
}
