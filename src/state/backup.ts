import { nextFrame, useBusyTask } from './mutation';
import { createQueryHook } from './query';
import { useNotificationStore, useSessionStore, useSnackbarStore } from './stores';
import {
  importBackup,
  previewMerge,
  readBackup,
  shareBackup,
  type ImportMode,
} from '../actions/backup';
import type { Backup } from '../core/backup/format';
import type { MergePreviews } from '../core/backup/preview';
import { UserError } from '../core/input/errors';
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
export type Picked =
  | { backup: Backup; previews: MergePreviews; refusal?: never }
  | { backup?: never; refusal: string };

export const useRecordCounts = createQueryHook(['attendance', 'secrets'], ({ db }): PhoneCount[] =>
  LISTS.map((name) => ({ name, label: PART_LABELS[name], onPhone: countRows(db, name) })),
);

type BackupActions = {
  isBusy: boolean;
  share: (withSecrets: boolean) => Promise<boolean>;
  /** The file goes straight to the screen, so that its secrets leave memory when that closes. */
  pick: (onPicked: (picked: Picked) => void) => Promise<boolean>;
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
    pick: (onPicked) =>
      run('Couldn’t open the file.', async (services) => {
        await nextFrame();
        const file = await services.files.pick();
        if (!file) return;
        try {
          const backup = await readBackup(services, file);
          onPicked({ backup, previews: previewMerge(services, backup) });
        } catch (error) {
          if (!(error instanceof UserError)) throw error;
          onPicked({ refusal: error.message });
        }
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
