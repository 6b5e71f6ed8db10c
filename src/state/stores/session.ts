import { createStore, type StoreApi } from 'zustand';

import { cleanUpAfterLaunch, launch } from '../../actions/launch';
import type { Services } from '../../actions/services';
import { UserError } from '../../core/input/errors';
import type { AppNotification } from '../../core/notifications/types';
import { readClock } from '../../core/time/clock';
import type { Day } from '../../core/time/days';
import { writeFlag } from '../../kv/flags';

const UNREADABLE = 'Your records could not be opened. They are unchanged.';

export type Destination = 'Office' | 'Targets' | AppNotification['opens'];

export type SessionState = {
  phase: 'starting' | 'onboarding' | 'ready';
  /** Why the app could not start. */
  failure: string | null;
  /** The tab to open on. It is used once. */
  lastTab: string | null;
  /** Screens to open as soon as the tabs are up, the last one on top. */
  destinations: Destination[];
  /** The day of a check-in that was tapped, for Today to ask about. */
  checkInDay: Day | null;
  isCleanedUp: boolean;
  start: () => Promise<void>;
  /** Runs once in a process, however often the tree is mounted. */
  cleanUp: () => void;
  leaveOnboarding: (destinations: Destination[]) => void;
  returnToOnboarding: () => void;
  setDestinations: (destinations: Destination[]) => void;
  setCheckInDay: (day: Day | null) => void;
  rememberTab: (name: string) => void;
};

export function createSessionStore(services: Services): StoreApi<SessionState> {
  return createStore((set, get) => ({
    phase: 'starting',
    failure: null,
    lastTab: null,
    destinations: [],
    checkInDay: null,
    isCleanedUp: false,
    async start() {
      // After a remount, the records are open already.
      if (get().phase !== 'starting') return;
      try {
        const { onboarded, lastTab } = await launch(services);
        set({ phase: onboarded ? 'ready' : 'onboarding', lastTab, failure: null });
      } catch (error) {
        services.logError(error);
        set({ failure: error instanceof UserError ? error.message : UNREADABLE });
      }
    },
    cleanUp() {
      if (get().isCleanedUp) return;
      set({ isCleanedUp: true });
      cleanUpAfterLaunch(services);
    },
    leaveOnboarding: (destinations) => set({ phase: 'ready', destinations }),
    returnToOnboarding: () => set({ phase: 'onboarding', lastTab: null, checkInDay: null }),
    setDestinations: (destinations) => set({ destinations }),
    setCheckInDay: (checkInDay) => set({ checkInDay }),
    rememberTab(name) {
      set({ lastTab: null });
      const day = readClock(services.clock).today;
      writeFlag(services.flags, 'lastTab', { name, day }).catch(services.logError);
    },
  }));
}
