import { syncGeofence } from '../../actions/autoMode';
import type { Topic } from '../../actions/changes';
import { NO_LOCATION } from '../../state/autoMode';
import { useRunAsync } from '../../state/mutation';
import { useOnChange } from '../useOnChange';
import { useOnForeground } from '../useOnForeground';

const TOPICS: Topic[] = ['autoMode'];

export function useGeofenceSync(): void {
  const run = useRunAsync();
  const sync = (): Promise<boolean> => run(NO_LOCATION, syncGeofence);

  useOnForeground(sync);
  useOnChange(TOPICS, sync);
}
