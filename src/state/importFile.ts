import { nextFrame, useBusyTask } from './mutation';
import { useServices } from './services';
import { previewMerge } from '../actions/backup';
import { readPickedFile } from '../actions/pickedFile';
import type { Backup } from '../core/backup/format';
import type { MergePreviews } from '../core/backup/preview';
import { Refusal } from '../core/files/refusals';
import { parseSource, type DaySource } from '../core/files/source';
import { UserError } from '../core/input/errors';
import { invalid, valid, type Parsed } from '../core/input/parsed';

export type Picked =
  | { type: 'backup'; backup: Backup; previews: MergePreviews }
  | { type: 'days'; source: DaySource }
  | { type: 'refused'; message: string };

type FilePicker = {
  isBusy: boolean;
  /** The file goes straight to the screen, so that its secrets leave memory when that closes. */
  pick: (onPicked: (picked: Picked) => void) => Promise<boolean>;
};

export function useFilePicker(): FilePicker {
  const { isBusy, run } = useBusyTask();
  return {
    isBusy,
    pick: (onPicked) =>
      run('Couldn’t open the file.', async (services) => {
        await nextFrame();
        const file = await services.files.pick();
        if (!file) return;
        try {
          const { backup, source } = await readPickedFile(services, file);
          if (source) onPicked({ type: 'days', source });
          else onPicked({ type: 'backup', backup, previews: previewMerge(services, backup) });
        } catch (error) {
          if (!(error instanceof UserError)) throw error;
          onPicked({ type: 'refused', message: error.message });
        }
      }),
  };
}

export function useParsePasted(): (text: string) => Parsed<DaySource> {
  const { clock } = useServices();
  return (text) => {
    if (text.trim() === '')
      return invalid('Copy the rows in your spreadsheet, then paste them here.');
    try {
      return valid(parseSource(text, clock));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return invalid(`Text not recognized: ${error.explanation}`);
    }
  };
}
