import { act } from '@testing-library/react-native';

import { OFFICE } from '../../dev/sample';
import { simulateEnter, simulateExit } from '../../dev/standIns/location';

export const AUTO = { settings: { mode: 'auto' }, offices: [OFFICE] };
export const AT_THE_OFFICE = { lat: OFFICE.lat, lon: OFFICE.lon, accuracyM: 20 };
export const AT_HOME = { lat: 53.42, lon: -2.23, accuracyM: 20 };

/** An event that follows a registration, and one that iOS held until launch. */
export const REPEATED = { mayBeRepeat: true, mayBeOld: false };
export const HELD = { mayBeRepeat: true, mayBeOld: true };

const METRES_A_DEGREE = 111_300;

export function northOfTheOffice(metres: number, accuracyM = 20) {
  return { lat: OFFICE.lat + metres / METRES_A_DEGREE, lon: OFFICE.lon, accuracyM };
}

/** Lets the task's wait for a position run out. */
export async function runTask(task: () => Promise<unknown>) {
  await act(() => Promise.all([task(), jest.advanceTimersByTimeAsync(15_000)]));
}

export const enter = (phone, event?) => runTask(() => simulateEnter(phone, event));
export const exit = (phone, event?) => runTask(() => simulateExit(phone, event));
