import { defineStore } from './base/defineStore';
import { write } from './base/write';
import { createQueryHook } from './query';
import { dismissBackupOffer, shouldOfferBackup } from '../actions/backupStatus';
import { readMemo } from '../db/memos';

export const useLastBackupAt = createQueryHook(['backup'], ({ db }) =>
  readMemo(db, 'lastBackupAt'),
);

// It ignores attendance, so that a log tap costs nothing. The next return to the app catches up.
export const useShouldOfferBackup = createQueryHook(['backup'], shouldOfferBackup);

export const useBackupOffer = defineStore<{ dismiss: () => void }>((tools) => ({
  dismiss: () => write(tools, 'backup', () => dismissBackupOffer(tools.services)),
}));
