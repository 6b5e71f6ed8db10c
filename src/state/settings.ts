import type { Settings } from '../core/records';
import { readSettings, updateSettings } from '../db/settings';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { write } from './base/write';

type SettingsState = LiveView<Settings> & { setTheme: (theme: Settings['theme']) => boolean };

export const useSettings = defineStore<SettingsState>((tools) => {
  const { db } = tools.services;
  return {
    ...liveView(tools, ['settings'], () => readSettings(db)),
    setTheme: (theme) => write(tools, 'settings', () => updateSettings(db, { theme })),
  };
});
