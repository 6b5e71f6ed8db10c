import { nextFrame, useBusyTask } from './mutation';
import { createQueryHook } from './query';
import { useNotificationStore, useSessionStore, useSnackbarStore } from './stores';
import { importBackup, shareBackup, type ImportMode } from '../actions/backup';
import type { Backup } from '../core/backup/format';
import { PART_LABELS } from '../core/wording/backupParts';
import { countRows, type ListName } from '../db/backup';

export type { ImportMode };

const LISTS = [
  'entries',
  'plans',
  'targets',
  'holidays',
  'notes',
  'reminders',
  'coffeeDays',
  'focusSessions',
  'secrets',
] as const;

export type PhoneCount = { name: ListName; label: string; onPhone: number };

export const useRecordCounts = createQueryHook(['attendance', 'secrets'], ({ db }): PhoneCount[] =>
  LISTS.map((name) => ({ name, label: PART_LABELS[name], onPhone: countRows(db, name) })),
);

type BackupActions = {
  isBusy: boolean;
  share: (withSecrets: boolean) => Promise<boolean>;
  restore: (backup: Backup, mode: ImportMode) => Promise<boolean>;
};

export function useBackupActions(): BackupActions {
  const { isBusy, run } = useBusyTask();
  const show = useSnackbarStore((state) => state.show);
  const leaveOnboarding = useSessionStore((state) => state.leaveOnboarding);
  const requestPermission = useNotificationStore((state) => state.requestPermission);

  return {
    isBusy,
    share: (withSecrets) =>
      run('Couldn’t export. Your records are unchanged.', async (services) => {
        await nextFrame();
        await shareBackup(services, withSecrets);
      }),
    restore: (backup, mode) =>
      run('Couldn’t import. Nothing was changed.', async (services) => {
        await nextFrame();
        await importBackup(services, backup, mode);
        void requestPermission();
        show({ message: 'Backup imported', tone: 'done' });
        leaveOnboarding([]);
      }),
  };
}
