import { recordBackup } from './backupStatus';
import { enqueue } from './queue';
import { backupText, MAX_BYTES, type Backup } from '../core/backup/format';
import type { PhoneData } from '../core/backup/history';
import { merged, secretsToAdd } from '../core/backup/merge';
import { mergePreviews, type MergePreviews } from '../core/backup/preview';
import { UserError } from '../core/input/errors';
import { currentMonth, readClock } from '../core/time/clock';
import { isOpen, stopped } from '../core/tools/focus';
import { readUserData, replaceUserData } from '../db/backup';
import type { Database } from '../db/database';
import { listDeletions } from '../db/deletions';
import { firstEntryDate } from '../db/entries';
import { deleteAllSecrets, listSecrets, upsertSecrets, type Secret } from '../db/secrets';
import { readChangedSettings } from '../db/settings';
import { readPinStatus } from './secrets/pin';
import { openSecret, storeSecrets } from './secrets/vault';
import type { Services } from './services';
import { shareFile } from './sharing';

export type ImportMode = 'merge' | 'mergeWithDeleted' | 'replace';

export async function buildBackup(services: Services, withSecrets: boolean): Promise<string> {
  const { db, clock } = services;
  const secrets = await Promise.all(
    (withSecrets ? listSecrets(db) : []).map((secret) => openSecret(services, secret)),
  );
  return backupText({ exportedAt: clock.now().toISOString(), ...readUserData(db), secrets });
}

export async function shareBackup(services: Services, withSecrets: boolean): Promise<void> {
  const name = `lanyard-backup-${readClock(services.clock).today}.json`;
  const size = await shareFile(services, name, () => buildBackup(services, withSecrets), 'json');
  if (size > MAX_BYTES)
    throw new UserError('That file is over 50 MB, which is too large to import again.');
  recordBackup(services, services.clock.now().toISOString());
}

function readPhoneData(db: Database): PhoneData {
  return {
    ...readUserData(db),
    secrets: listSecrets(db),
    changedSettings: readChangedSettings(db),
    deletions: listDeletions(db),
  };
}

export function previewMerge({ db, clock }: Services, backup: Backup): MergePreviews {
  return mergePreviews(readPhoneData(db), backup, currentMonth(clock));
}

async function writeBackup(services: Services, backup: Backup, mode: ImportMode): Promise<void> {
  const { db, clock } = services;
  const options = { thisMonth: currentMonth(clock), restoresDeleted: mode === 'mergeWithDeleted' };
  // A timer that ran during the export does not start running here.
  const focusSessions = backup.focusSessions.map((session) =>
    isOpen(session) ? stopped(session, new Date(backup.exportedAt)) : session,
  );
  const file = { ...backup, focusSessions };

  const secrets =
    mode === 'replace'
      ? file.secrets
      : secretsToAdd({ secrets: listSecrets(db), deletions: listDeletions(db) }, file, options);

  function storeRows(secretRows: Secret[]): void {
    db.transaction((tx) => {
      replaceUserData(tx, mode === 'replace' ? file : merged(readPhoneData(tx), file, options));
      if (mode === 'replace' && secretRows.length > 0) deleteAllSecrets(tx);
      upsertSecrets(tx, secretRows);
    });
  }

  if (secrets.length === 0) return storeRows([]);
  if ((await readPinStatus(services)).state !== 'locked')
    throw new UserError('Set a PIN for the secrets first.');
  await storeSecrets(services, secrets, storeRows);
}

/** All or nothing. A file with secrets needs the caller to have passed the PIN gate. */
export function importBackup(services: Services, backup: Backup, mode: ImportMode): Promise<void> {
  return enqueue(services.db, async () => {
    const isWhollyInFile = mode === 'replace' || firstEntryDate(services.db) === null;
    await writeBackup(services, backup, mode);
    services.changes.announceAll();
    if (isWhollyInFile) recordBackup(services, backup.exportedAt);
  });
}
