import { commit } from './commit';
import type { Services } from './services';
import { readMetadata, writeMetadata } from '../db/metadata';
import { readChangedSettings, readSettings } from '../db/settings';

/** Someone who has chosen a list, even one since removed, needs no offer. */
export function shouldOfferHolidays({ db }: Services): boolean {
  if (readMetadata(db, 'holidayHintSeen') || readSettings(db).holidayList) return false;
  return !readChangedSettings(db).has('holidayList');
}

export function dismissHolidayOffer(services: Services): void {
  commit(services, 'hints', (tx) => writeMetadata(tx, 'holidayHintSeen', true));
}
