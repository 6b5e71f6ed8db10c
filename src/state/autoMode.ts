import {
  removeOffice,
  requestAutoMode,
  setMode,
  startAutoSetup,
  syncGeofence,
} from '../actions/autoMode';
import type { Arrival, AutoNotice, Detection } from '../core/auto/detection';
import type { OfficeLocation } from '../core/records';
import { readMemo, writeMemo } from '../db/memos';
import { readOffice, replaceOffice } from '../db/office';
import { readSettings } from '../db/settings';
import { defineStore, type StoreDefinition } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { attempt, write } from './base/write';

const NO_LOCATION = 'Couldn’t reach the phone’s location service.';

export type AutoView = {
  isOn: boolean;
  office: OfficeLocation | null;
  notice: AutoNotice | null;
  lastDetection: Detection | null;
  lastArrival: Arrival | null;
};

type AutoModeState = LiveView<AutoView> & {
  sync: () => Promise<unknown>;
  startSetup: () => boolean;
  turnOn: () => Promise<void>;
  turnOff: () => boolean;
  dismissNotice: () => void;
  openPhoneSettings: () => void;
  saveOffice: (office: OfficeLocation) => boolean;
  removeOffice: () => boolean;
};

export const autoModeStore: StoreDefinition<AutoModeState> = (tools) => {
  const { services } = tools;
  const { db } = services;
  const sync = (): Promise<boolean> => attempt(tools, NO_LOCATION, () => syncGeofence(services));

  function change(work: () => void): boolean {
    const saved = write(tools, 'settings', work);
    if (saved) void sync();
    return saved;
  }

  return {
    ...liveView(tools, ['auto', 'settings'], () => ({
      isOn: readSettings(db).mode === 'auto',
      office: readOffice(db),
      notice: readMemo(db, 'autoNotice'),
      lastDetection: readMemo(db, 'lastDetection'),
      lastArrival: readMemo(db, 'lastArrival'),
    })),
    sync,
    startSetup: () => write(tools, 'auto', () => startAutoSetup(db)),
    async turnOn() {
      if (await attempt(tools, NO_LOCATION, () => requestAutoMode(services))) await sync();
    },
    turnOff: () => change(() => setMode(db, 'manual')),
    dismissNotice: () => write(tools, 'auto', () => writeMemo(db, 'autoNotice', null)),
    openPhoneSettings: () =>
      attempt(tools, 'Couldn’t open the phone’s settings.', services.systemUi.openSettings),
    saveOffice: (office) => change(() => replaceOffice(db, office)),
    removeOffice: () => change(() => removeOffice(services)),
  };
};

export const useAutoMode = defineStore(autoModeStore);
