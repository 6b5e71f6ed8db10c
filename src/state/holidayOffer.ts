import { useSave } from './mutation';
import { createQueryHook } from './query';
import { dismissHolidayOffer, shouldOfferHolidays } from '../actions/holidayOffer';

export const useShouldOfferHolidays = createQueryHook(['settings', 'hints'], shouldOfferHolidays);

export function useDismissHolidayOffer(): () => void {
  const save = useSave();
  return () => save(dismissHolidayOffer);
}
