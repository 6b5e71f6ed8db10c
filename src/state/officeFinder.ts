import type { Services } from '../actions/services';
import { within } from '../actions/within';
import type { Position } from '../core/auto/detection';
import type { Place } from '../core/auto/places';
import { Refusal } from '../core/refusal';
import { defineStore } from './base/defineStore';
import { snackbarStore } from './snackbar';

const POSITION_WAIT_MS = 20_000;
const NOT_FOUND = 'Couldn’t find your position. Check that location is on.';

/** The ways to find the office's pin. */
type OfficeFinder = {
  isOnline: boolean;
  isLocating: boolean;
  search: (query: string) => Place[];
  locate: (onFound: (position: Position) => void) => Promise<void>;
  /** Drops the request that is under way, whether it ends in a position or an error. */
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

export const useOfficeFinder = defineStore<OfficeFinder>(({ services, set, get, storeOf }) => {
  let awaited: Promise<Position> | null = null;
  const setOnline = (isOnline: boolean): void => set({ isOnline });
  services.network.isOnline().then(setOnline, services.logError);
  services.network.onChange(setOnline);

  return {
    isOnline: true,
    isLocating: false,
    search: services.places.search,
    stopLocating() {
      awaited = null;
      set({ isLocating: false });
    },
    async locate(onFound) {
      const request = askForPosition(services);
      awaited = request;
      set({ isLocating: true });
      try {
        const position = await request;
        if (request === awaited) onFound(position);
      } catch (error) {
        if (request === awaited) storeOf(snackbarStore).getState().showFailure(error, NOT_FOUND);
        else if (!(error instanceof Refusal)) services.logError(error);
      }
      if (request === awaited) get().stopLocating();
    },
  };
});
