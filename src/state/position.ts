import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useServices } from './services';
import { useSnackbarStore } from './stores';
import type { Services } from '../actions/services';
import { withTimeout } from '../actions/timeout';
import type { Position } from '../core/auto/detection';
import { UserError } from '../core/input/errors';

const POSITION_WAIT_MS = 20_000;
const NOT_FOUND = 'Couldn’t find your position. Check that location is on.';

type PositionRequest = {
  isLocating: boolean;
  locate: (onFound: (position: Position) => void) => Promise<void>;
  /** Drops the request that is under way, whether it ends in a position or an error. */
  stopLocating: () => void;
};

async function askForPosition({ locator }: Services): Promise<Position> {
  if (!(await locator.isSwitchedOn())) throw new UserError(NOT_FOUND);
  if (!(await locator.requestWhileInUse()))
    throw new UserError('Allow location for Lanyard in the phone’s settings.');
  const position = await withTimeout(POSITION_WAIT_MS, locator.position('high'));
  if (!position) throw new UserError(NOT_FOUND);
  return position;
}

export function usePositionRequest(): PositionRequest {
  const services = useServices();
  const showError = useSnackbarStore((state) => state.showError);
  const [isLocating, setLocating] = useState(false);
  const awaited = useRef<Promise<Position> | null>(null);

  const stopLocating = useCallback(() => {
    awaited.current = null;
    setLocating(false);
  }, []);
  useFocusEffect(useCallback(() => stopLocating, [stopLocating]));

  async function locate(onFound: (position: Position) => void): Promise<void> {
    const request = askForPosition(services);
    awaited.current = request;
    setLocating(true);
    try {
      const position = await request;
      if (request === awaited.current) onFound(position);
    } catch (error) {
      if (request === awaited.current) showError(error, NOT_FOUND);
      else if (!(error instanceof UserError)) services.logError(error);
    }
    if (request === awaited.current) stopLocating();
  }

  return { isLocating, locate, stopLocating };
}
