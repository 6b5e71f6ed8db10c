import type { Services } from './services';
import { withTimeout } from './timeout';
import type { Position } from '../core/auto/detection';
import { UserError } from '../core/input/errors';

const POSITION_WAIT_MS = 20_000;
export const POSITION_NOT_FOUND = 'Couldn’t find your position. Check that location is on.';

export async function askForPosition({ locator }: Services): Promise<Position> {
  if (!(await locator.isSwitchedOn())) throw new UserError(POSITION_NOT_FOUND);
  if (!(await locator.requestWhileInUse()))
    throw new UserError('Allow location for Lanyard in the phone’s settings.');
  const position = await withTimeout(POSITION_WAIT_MS, locator.position('high'));
  if (!position) throw new UserError(POSITION_NOT_FOUND);
  return position;
}
