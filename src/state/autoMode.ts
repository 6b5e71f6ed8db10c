import { useRunAsync, useSave } from './mutation';
import { createQueryHook } from './query';
import {
  removeOffice,
  requestAutoMode,
  saveOffice,
  setAutoNotice,
  setMode,
} from '../actions/autoMode';
import type { OfficeLocation } from '../core/auto/coordinates';
import type { AutoNotice } from '../core/auto/detection';
import { readMetadata } from '../db/metadata';
import { readOffice } from '../db/office';
import { readSettings } from '../db/settings';

export const NO_LOCATION = 'Couldn’t reach the phone’s location service.';

export type AutoModeData = {
  isOn: boolean;
  office: OfficeLocation | null;
  notice: AutoNotice | null;
};

export const useAutoMode = createQueryHook(['autoMode', 'detection'], ({ db }): AutoModeData => ({
  isOn: readSettings(db).mode === 'auto',
  office: readOffice(db),
  notice: readMetadata(db, 'autoNotice'),
}));

/** Null in Manual mode. */
export const useLastDetection = createQueryHook(['autoMode', 'detection'], ({ db }) =>
  readSettings(db).mode === 'auto'
    ? {
        lastDetection: readMetadata(db, 'lastDetection'),
        lastArrival: readMetadata(db, 'lastArrival'),
      }
    : null,
);

type AutoModeActions = {
  /** Manual stays on until set-up ends, and Today says so if the user never gets there. */
  startSetup: () => boolean;
  turnOn: () => Promise<boolean>;
  turnOff: () => boolean;
  dismissNotice: () => void;
  openPhoneSettings: () => void;
  saveOffice: (office: OfficeLocation) => boolean;
  removeOffice: () => boolean;
};

export function useAutoModeActions(): AutoModeActions {
  const save = useSave();
  const run = useRunAsync();
  return {
    startSetup: () => save((services) => setMode(services, 'manual', 'setupUnfinished')),
    turnOn: () => run(NO_LOCATION, requestAutoMode),
    turnOff: () => save((services) => setMode(services, 'manual')),
    dismissNotice: () => save((services) => setAutoNotice(services, null)),
    openPhoneSettings: () =>
      run('Couldn’t open the phone’s settings.', ({ systemUi }) => systemUi.openSettings()),
    saveOffice: (office) => save((services) => saveOffice(services, office)),
    removeOffice: () => save(removeOffice),
  };
}
