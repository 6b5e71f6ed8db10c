import type { Settings } from '../core/records';
import { readSettings, updateSettings } from '../db/settings';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { write } from './base/write';

type SettingsState = LiveView<Settings> & { update: (change: Partial<Settings>) => boolean };

export const useSettings = defineStore<SettingsState>((tools) => {
  const { db } = tools.services;
  return {
    ...liveView(tools, ['settings'], () => readSettings(db)),
    update: (change) => write(tools, 'settings', () => updateSettings(db, change)),
  };
});
