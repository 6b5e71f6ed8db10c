import { useSave } from './mutation';
import { createQueryHook } from './query';
import { saveSettings } from '../actions/settings';
import type { Settings } from '../core/settings/settings';
import { readSettings } from '../db/settings';

export const useSettings = createQueryHook(['settings', 'autoMode'], ({ db }) => readSettings(db));

export function useSaveSettings(): (change: Partial<Settings>) => boolean {
  const save = useSave();
  return (change) => save((services) => saveSettings(services, change));
}
