// The zustand stores, for what is not in the database.
import { useStore, type StoreApi } from 'zustand';

import { useServices } from '../services';
import { createLocaleStore } from './locale';
import { createNotificationStore, type NotificationState } from './notifications';
import { createPinStore, type PinState } from './pin';
import { createSessionStore, type SessionState } from './session';
import { createSnackbarStore, type SnackbarState } from './snackbar';
import type { Services } from '../../actions/services';
import type { Locale } from '../../core/time/locale';

type Stores = {
  locale: StoreApi<Locale>;
  notifications: StoreApi<NotificationState>;
  pin: StoreApi<PinState>;
  session: StoreApi<SessionState>;
  snackbar: StoreApi<SnackbarState>;
};

function createStores(services: Services): Stores {
  const snackbar = createSnackbarStore(services);
  const { showError } = snackbar.getState();
  return {
    locale: createLocaleStore(services),
    notifications: createNotificationStore(services, showError),
    pin: createPinStore(services, showError),
    session: createSessionStore(services),
    snackbar,
  };
}

// Not React state: Android remounts the whole tree when its text size or language changes.
const storesByServices = new WeakMap<Services, Stores>();

function storesFor(services: Services): Stores {
  const stores = storesByServices.get(services) ?? createStores(services);
  storesByServices.set(services, stores);
  return stores;
}

export function useLocale(): Locale {
  return useStore(storesFor(useServices()).locale);
}

export function useNotificationStore<Slice>(selector: (state: NotificationState) => Slice): Slice {
  return useStore(storesFor(useServices()).notifications, selector);
}

export function usePinStore<Slice>(selector: (state: PinState) => Slice): Slice {
  return useStore(storesFor(useServices()).pin, selector);
}

export function useSessionStore<Slice>(selector: (state: SessionState) => Slice): Slice {
  return useStore(storesFor(useServices()).session, selector);
}

export function useSnackbarStore<Slice>(selector: (state: SnackbarState) => Slice): Slice {
  return useStore(storesFor(useServices()).snackbar, selector);
}
