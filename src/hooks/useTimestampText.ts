import { wallClockAt } from '../core/time/clock';
import { nearTimeText } from '../core/wording/dates';
import { useServices } from '../state/services';
import { useLocale } from '../state/stores';

/** Formats a stored timestamp in the phone's current zone: "yesterday 14:10". */
export function useTimestampText(): (timestamp: string) => string {
  const { clock } = useServices();
  const locale = useLocale();
  const zone = clock.timeZone();
  const today = wallClockAt(clock.now(), zone).day;
  return (timestamp) => nearTimeText(wallClockAt(new Date(timestamp), zone), today, locale);
}
