import type { ReactElement } from 'react';

import { AutoNoticeBanner } from './components/AutoNoticeBanner';
import { BackupOffer } from './components/BackupOffer';
import { BadgeCard } from './components/BadgeCard';
import { CatchUp } from './components/CatchUp';
import { LogButtons } from './components/LogButtons';
import { StatusBanner } from './components/StatusBanner';
import { WeekCard } from './components/WeekCard';
import { Screen } from '../../components/UI/Screen';
import { dayTitle } from '../../core/wording/dates';
import { useLocale } from '../../state/locale';
import { useToday } from '../../state/today';

export default function TodayScreen(): ReactElement {
  const locale = useLocale();
  const source = useToday();
  if (!source.view) return <Screen title="Today" source={source} />;

  const { today, week, period, monthCounts, missedDay } = source.view;
  return (
    <Screen
      title={dayTitle(today.date, locale)}
      source={source}
      footer={<LogButtons today={today} />}
    >
      <AutoNoticeBanner />
      <StatusBanner today={today} />
      {missedDay && <CatchUp date={missedDay} onDismiss={source.dismissCatchUp} />}
      <BackupOffer />
      <BadgeCard today={today.date} period={period} monthCounts={monthCounts} />
      <WeekCard week={week} today={today.date} />
    </Screen>
  );
}
