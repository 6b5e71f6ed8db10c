import { launch } from '../actions/launch';
import { completeOnboarding } from '../actions/onboarding';
import { readClock } from '../core/clock';
import type { Settings, Target } from '../core/records';
import { Refusal } from '../core/refusal';
import { writeFlag } from '../kv/flags';
import { defineStore, type StoreDefinition } from './base/defineStore';
import { write } from './base/write';
import type { Alert } from '../core/notifications/alert';

const UNREADABLE = 'Your records could not be opened. They are unchanged.';

type Destination = 'Office' | Alert['opens'];

type SessionState = {
  phase: 'starting' | 'onboarding' | 'ready';
  /** Why the app could not start. */
  failure: string | null;
  /** The tab to open on. It is used once. */
  lastTab: string | null;
  /** A screen to open as soon as the tabs are up. */
  destination: Destination | null;
  start: () => Promise<void>;
  finishOnboarding: (mode: Settings['mode'], target: Target | null) => void;
  setDestination: (destination: Destination | null) => void;
  /** For a restored backup, which brings its own settings. */
  leaveOnboarding: () => void;
  returnToOnboarding: () => void;
  rememberTab: (name: string) => void;
};

export const sessionStore: StoreDefinition<SessionState> = (tools) => {
  const { services, set } = tools;

  return {
    phase: 'starting',
    failure: null,
    lastTab: null,
    destination: null,
    setDestination: (destination) => set({ destination }),
    async start() {
      // After a remount the records are open already, but the views may be a day old.
      if (tools.get().phase !== 'starting') return services.changes.announceAll();
      try {
        const { onboarded, lastTab } = await launch(services);
        set({ phase: onboarded ? 'ready' : 'onboarding', lastTab, failure: null });
      } catch (error) {
        services.logError(error);
        set({ failure: error instanceof Refusal ? error.message : UNREADABLE });
      }
    },
    finishOnboarding(mode, target) {
      const saved = write(tools, 'settings', () => completeOnboarding(services, mode, target));
      // Auto needs an office and permission, so the app starts in Manual and leads there.
      if (saved) set({ phase: 'ready', destination: mode === 'auto' ? 'Office' : null });
    },
    leaveOnboarding: () => set({ phase: 'ready' }),
    returnToOnboarding: () => set({ phase: 'onboarding', lastTab: null }),
    rememberTab(name) {
      if (tools.get().lastTab !== null) set({ lastTab: null });
      const day = readClock(services.clock).today;
      writeFlag(services.flags, 'lastTab', { name, day }).catch(services.logError);
    },
  };
};

export const useSession = defineStore(sessionStore);
