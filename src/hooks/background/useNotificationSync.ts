import type { Topic } from '../../actions/changes';
import { useNotificationStore } from '../../state/stores';
import { useOnChange } from '../useOnChange';
import { useOnForeground } from '../useOnForeground';

const SCHEDULES: Topic[] = ['reminders', 'salary', 'focus', 'settings'];
const ATTENDANCE: Topic[] = ['attendance'];

export function useNotificationSync(): void {
  const sync = useNotificationStore((state) => state.sync);
  const syncCheckIn = useNotificationStore((state) => state.syncCheckIn);

  useOnForeground(() => sync('renew'));
  useOnChange(SCHEDULES, () => sync('changes'));
  // Only the check-in depends on attendance, and a log tap must stay cheap.
  useOnChange(ATTENDANCE, syncCheckIn);
}
