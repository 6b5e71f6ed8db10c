import type { Services } from '../actions/services';
import { within } from '../actions/within';
import type { Position } from '../core/auto/detection';
import type { Place } from '../core/auto/places';
import { Refusal } from '../core/refusal';
import { defineStore } from './base/defineStore';
import { attempt } from './base/write';

const POSITION_WAIT_MS = 20_000;
const NOT_FOUND = 'Couldn’t find your position. Check that location is on.';

/** The ways to find the office's pin. */
type OfficeFinder = {
  isOnline: boolean;
  isLocating: boolean;
  search: (query: string) => Place[];
  locate: (onFound: (position: Position) => void) => Promise<void>;
  /** A position that is still on its way is dropped. */
  stopLocating: () => void;
};

async function askForPosition({ locator }: Services): Promise<Position> {
  if (!(await locator.isSwitchedOn())) throw new Refusal(NOT_FOUND);
  if (!(await locator.requestWhileInUse()))
    throw new Refusal('Allow location for Lanyard in the phone’s settings.');
  const position = await within(POSITION_WAIT_MS, locator.position('high'));
  if (!position) throw new Refusal(NOT_FOUND);
  return position;
}

export const useOfficeFinder = defineStore<OfficeFinder>((tools) => {
  const { services, set } = tools;
  const setOnline = (isOnline: boolean): void => set({ isOnline });
  services.network.isOnline().then(setOnline, services.logError);
  services.network.onChange(setOnline);

  return {
    isOnline: true,
    isLocating: false,
    search: services.places.search,
    stopLocating: () => set({ isLocating: false }),
    async locate(onFound) {
      set({ isLocating: true });
      await attempt(tools, NOT_FOUND, async () => {
        const position = await askForPosition(services);
        if (tools.get().isLocating) onFound(position);
      });
      set({ isLocating: false });
    },
  };
});
