import { useSave } from './mutation';
import { createQueryHook } from './query';
import { dismissBackupOffer, shouldOfferBackup } from '../actions/backupStatus';
import { readMetadata } from '../db/metadata';

export const useLastBackupAt = createQueryHook(['backup'], ({ db }) =>
  readMetadata(db, 'lastBackupAt'),
);

// It ignores attendance, so that a log tap costs nothing. The next return to the app catches up.
export const useShouldOfferBackup = createQueryHook(['backup'], shouldOfferBackup);

export function useDismissBackupOffer(): () => void {
  const save = useSave();
  return () => save(dismissBackupOffer);
}
