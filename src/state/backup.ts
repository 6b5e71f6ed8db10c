import { autoModeStore } from './autoMode';
import { importBackup, readBackup, shareBackup, type ImportMode } from '../actions/backup';
import type { Backup } from '../core/backup/format';
import { Refusal } from '../core/refusal';
import { countRows, type ListName } from '../db/everything';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { attemptBlocking } from './base/write';
import { notificationsStore } from './notifications';
import { sessionStore } from './session';
import { snackbarStore } from './snackbar';

export type { ImportMode };

const LISTS: { name: ListName; label: string }[] = [
  { name: 'entries', label: 'Logged days' },
  { name: 'plans', label: 'Plans' },
  { name: 'targets', label: 'Targets' },
  { name: 'holidays', label: 'Holidays' },
  { name: 'notes', label: 'Notes' },
  { name: 'reminders', label: 'Reminders' },
  { name: 'coffeeDays', label: 'Coffee days' },
  { name: 'focusSessions', label: 'Focus sessions' },
  { name: 'secrets', label: 'Secrets' },
];

export type PhoneCount = { name: ListName; label: string; onPhone: number };
export type Picked = { backup: Backup; refusal?: never } | { backup?: never; refusal: string };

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
      LISTS.map((list) => ({ ...list, onPhone: countRows(services.db, list.name) })),
    ),
    isBusy: false,
    share: (withSecrets) =>
      attemptBlocking(tools, 'Couldn’t export. Your records are unchanged.', () =>
        shareBackup(services, withSecrets),
      ),
    pick: (onPicked) =>
      attemptBlocking(tools, 'Couldn’t open the file picker.', async () => {
        const file = await services.files.pick();
        try {
          if (file) onPicked({ backup: await readBackup(services, file) });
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
