import type { ReactElement } from 'react';


import { AutoNoticeBanner } from './components/AutoNoticeBanner';
import { BackupOffer } from './components/BackupOffer';
import { BadgeCard } from './components/BadgeCard';
import { CatchUp } from './components/CatchUp';
import { HomeDaysLine } from './components/HomeDaysLine';
import { LogButtons } from './components/LogButtons';
import { StatusBanner } from './components/StatusBanner';
import { WeekCard } from './components/WeekCard';
import { Screen } from '../../components/UI/layout/Screen';
import { dayTitle } from '../../core/wording/dates';
import { useLocale, useSessionStore } from '../../state/stores';
import { useDismissCatchUp, useToday } from '../../state/today';

export default function TodayScreen(): ReactElement {
  const locale = useLocale();
  const query = useToday(useSessionStore((state) => state.checkInDay));
  const dismissCatchUp = useDismissCatchUp();
  if (!query.data) return <Screen title="Today" query={query} />;

  const { today, week, standing, missedDay } = query.data;
  return (
    <Screen
      title={dayTitle(today.date, locale)}
      query={query}
      footer={<LogButtons today={today} />}
    >
      <AutoNoticeBanner />
      <StatusBanner today={today} />
      {missedDay && <CatchUp date={missedDay} onDismiss={dismissCatchUp} />}
      <BackupOffer />
      <BadgeCard standing={standing} />
      <HomeDaysLine />
      <WeekCard week={week} today={today.date} />
    </Screen>
  );
}
