import type { ReactElement } from 'react';

import { STATUS_LOOKS, statusIcon } from '../../../components/days/dayLooks';
import { Banner, type BannerProps } from '../../../components/UI/feedback/Banner';
import type { CalendarDay, DayKind } from '../../../core/attendance/calendar';
import type { EntryKind } from '../../../core/attendance/types';
import { isUnloggedVisit } from '../../../core/auto/detection';
import { entryText, holidayName } from '../../../core/wording/days';
import { detectionText } from '../../../core/wording/detection';
import { useLastDetection } from '../../../state/autoMode';
import { useDayActions } from '../../../state/days';
import { useLocale } from '../../../state/stores';
import { useIsShortScreen } from '../useIsShortScreen';

const BANNERS: Record<DayKind, BannerProps> = {
  office: { ...STATUS_LOOKS.office, title: 'Office today' },
  wfh: { ...STATUS_LOOKS.wfh, title: 'Working from home today' },
  leave: { ...STATUS_LOOKS.leave, title: 'On leave today' },
  bookedLeave: { icon: 'airplane-outline', hue: 'accent', title: 'Leave booked for today' },
  planned: { icon: 'business-outline', hue: 'slate', title: 'Office planned · not logged yet' },
  plannedWfh: { icon: 'home-outline', hue: 'slate', title: 'WFH planned · not logged yet' },
  open: { icon: 'time-outline', hue: 'slate', title: 'Not logged yet' },
  unlogged: { icon: 'time-outline', hue: 'slate', title: 'Not logged yet' },
  weekend: { icon: 'moon', hue: 'slate', title: 'Weekend' },
  dayOff: { icon: 'moon', hue: 'slate', title: 'Day off today' },
  holiday: { icon: 'flag', hue: 'slate', title: 'Holiday today' },
};

const ENTRY_KIND_TITLES: Record<EntryKind, string> = {
  otherSite: 'At another site today',
  travel: 'Travelling for work today',
  sick: 'Off sick today',
  other: 'On other leave today',
};

function bannerFor({ kind, entry }: CalendarDay): BannerProps {
  if (!entry) return BANNERS[kind];
  const banner = { ...BANNERS[kind], icon: statusIcon(entry.status, entry) };
  if (entry.otherHalf) return { ...banner, icon: 'contrast', title: `${entryText(entry)} today` };
  return entry.kind ? { ...banner, title: ENTRY_KIND_TITLES[entry.kind] } : banner;
}

export function StatusBanner({ today }: { today: CalendarDay }): ReactElement | null {
  const locale = useLocale();
  const isShort = useIsShortScreen();
  const auto = useLastDetection().data;
  const { logToday } = useDayActions();
  const detail = auto
    ? detectionText(today, auto.lastDetection, auto.lastArrival, locale)
    : undefined;
  // The log buttons already say that it is the weekend.
  if (today.kind === 'weekend' && !today.holiday)
    return detail ? <Banner icon="navigate" hue="slate" title={detail} compact={isShort} /> : null;

  const cameInOnLeave =
    today.kind === 'bookedLeave' && auto && isUnloggedVisit(auto.lastDetection, today.date);
  const logOffice = { label: 'Log Office instead', onPress: () => logToday('office') };
  const { title, ...look } = bannerFor(today);
  return (
    <Banner
      {...look}
      title={[title, holidayName(today)].filter(Boolean).join(' · ')}
      detail={detail}
      compact={isShort}
      action={cameInOnLeave ? logOffice : undefined}
    />
  );
}
