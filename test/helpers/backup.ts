import { wait } from './app';
import { tap } from './user';

/** Taps, then lets the frame pass that long work waits for. */
export async function tapAndFinish(...names: (string | RegExp)[]) {
  await tap(...names);
  await wait(50);
}

export async function exportData(phone) {
  await tapAndFinish('Settings', /^Export data/, 'Export');
  await tap('Back');
  return phone.files.shared.at(-1).content;
}

export async function chooseFile(phone, text: string | Uint8Array | null) {
  phone.files.toPick = text;
  await tapAndFinish('Choose a file');
}

export function eraseAllData() {
  return tapAndFinish('Settings', 'Erase all data', 'Erase');
}

export const confirmImport = () => tapAndFinish(/^Import \d+ days?$/);
