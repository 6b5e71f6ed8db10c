import type { ReactElement } from 'react';

import { STATUS_LOOKS } from '../../../components/days/dayLooks';
import { Banner, type BannerProps } from '../../../components/UI/Banner';
import type { CalendarDay, DayKind } from '../../../core/calendar';

const BANNERS: Record<Exclude<DayKind, 'weekend'>, BannerProps> = {
  office: { ...STATUS_LOOKS.office, title: 'Office today' },
  wfh: { ...STATUS_LOOKS.wfh, title: 'Working from home today' },
  leave: { ...STATUS_LOOKS.leave, title: 'On leave today' },
  bookedLeave: { icon: 'airplane-outline', hue: 'accent', title: 'Leave booked for today' },
  planned: { icon: 'business-outline', hue: 'slate', title: 'Office planned · not logged yet' },
  open: { icon: 'time-outline', hue: 'slate', title: 'Not logged yet' },
  unlogged: { icon: 'time-outline', hue: 'slate', title: 'Not logged yet' },
  holiday: { icon: 'flag', hue: 'slate', title: 'Holiday today' },
};

export function StatusBanner({ today }: { today: CalendarDay }): ReactElement | null {
  if (today.kind === 'weekend') return null;
  return <Banner {...BANNERS[today.kind]} detail={today.holiday?.name} />;
}
