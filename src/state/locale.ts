import { shallow } from 'zustand/shallow';

import type { Locale } from '../core/locale';
import { defineStore } from './base/defineStore';

export const useLocale = defineStore<Locale>(({ services, set, get }) => {
  // Android keeps the app running while the user changes region in the system settings.
  services.lifecycle.onForeground(() => {
    const locale = services.readLocale();
    if (!shallow(locale, get())) set(locale);
  });
  return services.readLocale();
});
