import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useServices } from './services';
import { useSnackbarStore } from './stores';
import { askForPosition, POSITION_NOT_FOUND } from '../actions/position';
import type { Position } from '../core/auto/detection';
import { UserError } from '../core/input/errors';

type PositionRequest = {
  isLocating: boolean;
  locate: (onFound: (position: Position) => void) => Promise<void>;
  /** Drops the request that is under way, whether it ends in a position or an error. */
  stopLocating: () => void;
};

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
      if (request === awaited.current) showError(error, POSITION_NOT_FOUND);
      else if (!(error instanceof UserError)) services.logError(error);
    }
    if (request === awaited.current) stopLocating();
  }

  return { isLocating, locate, stopLocating };
}
