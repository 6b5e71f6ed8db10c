import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Services } from '../../actions/services';
import type { Locale } from '../../core/time/locale';

export function createLocaleStore({ lifecycle, readLocale }: Services): StoreApi<Locale> {
  const store = createStore(() => readLocale());
  // Android keeps the app running while the user changes region in the system settings.
  lifecycle.onForeground(() => {
    const locale = readLocale();
    if (!shallow(locale, store.getState())) store.setState(locale);
  });
  return store;
}
