import { nextFrame, useBusyTask, useSave } from './mutation';
import { createQueryHook } from './query';
import { useSnackbarStore } from './stores';
import { importDays, readImportContext } from '../actions/importDays';
import type { ImportChoices } from '../core/files/preview';
import type { FileDays } from '../core/files/types';
import { countOf } from '../core/wording/amounts';

export type { ImportContext } from '../actions/importDays';

export const useImportContext = createQueryHook(['attendance', 'settings'], readImportContext);

type DaysImport = {
  isBusy: boolean;
  store: (file: FileDays, choices: ImportChoices) => Promise<boolean>;
};

export function useImportDays(): DaysImport {
  const { isBusy, run } = useBusyTask();
  const save = useSave();
  const show = useSnackbarStore((state) => state.show);

  return {
    isBusy,
    store: (file, choices) =>
      run('Couldn’t import. Nothing was changed.', async (services) => {
        await nextFrame();
        const { imported, undo } = importDays(services, file, choices);
        const count = imported.before.length;
        const message = count > 0 ? `${countOf(count, 'day')} imported` : 'Saved, with no new days';
        show({ message, tone: 'done', undo: () => save(undo) });
      }),
  };
}
