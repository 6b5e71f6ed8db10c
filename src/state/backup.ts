import { autoModeStore } from './autoMode';
import {
  importBackup,
  previewMerge,
  readBackup,
  shareBackup,
  type ImportMode,
} from '../actions/backup';
import type { Backup } from '../core/backup/format';
import type { MergePreviews } from '../core/backup/preview';
import { Refusal } from '../core/refusal';
import { PART_LABELS } from '../core/wording/backupParts';
import { countRows, type ListName } from '../db/everything';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { attemptBlocking } from './base/write';
import { notificationsStore } from './notifications';
import { sessionStore } from './session';
import { snackbarStore } from './snackbar';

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

type BackupState = LiveView<PhoneCount[]> & {
  isBusy: boolean;
  share: (withSecrets: boolean) => Promise<boolean>;
  /** The file goes to the screen, not the store, so that its secrets leave memory with it. */
  pick: (onPicked: (picked: Picked) => void) => Promise<boolean>;
  restore: (backup: Backup, mode: ImportMode) => Promise<boolean>;
};

export const useBackup = defineStore<BackupState>((tools) => {
  const { services, storeOf } = tools;

  return {
    ...liveView(tools, [], () =>
      LISTS.map((name) => ({
        name,
        label: PART_LABELS[name],
        onPhone: countRows(services.db, name),
      })),
    ),
    isBusy: false,
    share: (withSecrets) =>
      attemptBlocking(tools, 'Couldn’t export. Your records are unchanged.', () =>
        shareBackup(services, withSecrets),
      ),
    pick: (onPicked) =>
      attemptBlocking(tools, 'Couldn’t open the file.', async () => {
        const file = await services.files.pick();
        if (!file) return;
        try {
          const backup = await readBackup(services, file);
          onPicked({ backup, previews: previewMerge(services, backup) });
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          onPicked({ refusal: error.message });
        }
      }),
    restore: (backup, mode) =>
      attemptBlocking(tools, 'Couldn’t import. Nothing was changed.', async () => {
        await importBackup(services, backup, mode);
        services.changes.announceAll();
        void storeOf(notificationsStore).getState().requestPermission();
        void storeOf(autoModeStore).getState().sync();
        storeOf(snackbarStore).getState().show({ message: 'Backup imported', tone: 'done' });
        storeOf(sessionStore).getState().leaveOnboarding();
      }),
  };
});
