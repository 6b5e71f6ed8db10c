import { act } from '@testing-library/react-native';

import { OFFICE } from '../../dev/sample';
import { simulateEnter } from '../../dev/standIns/location';

export const AUTO = { settings: { mode: 'auto' }, offices: [OFFICE] };
export const AT_THE_OFFICE = { lat: OFFICE.lat, lon: OFFICE.lon, accuracyM: 20 };
export const AT_HOME = { lat: 53.42, lon: -2.23, accuracyM: 20 };

/** Sends an Enter, and lets the wait for a position run out. */
export async function enter(phone, event?) {
  await act(() => Promise.all([simulateEnter(phone, event), jest.advanceTimersByTimeAsync(5000)]));
}
