import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BadgeCard } from './components/BadgeCard';
import { HomeDaysLine } from './components/HomeDaysLine';
import { LogButtons } from './components/LogButtons';
import { StatusBanner } from './components/StatusBanner';
import { TodayPrompt } from './components/TodayPrompt';
import { WeekCard } from './components/WeekCard';
import { useIsShortScreen } from './useIsShortScreen';
import { Screen } from '../../components/UI/layout/Screen';
import { adviceUnder } from '../../core/today/prompts';
import { dayTitle } from '../../core/wording/dates';
import { useLocale, useSessionStore } from '../../state/stores';
import { usePrompt, useToday } from '../../state/today';

export default function TodayScreen(): ReactElement {
  const locale = useLocale();
  const isShort = useIsShortScreen();
  const query = useToday(useSessionStore((state) => state.checkInDay));
  const prompt = usePrompt(query.data);
  if (!query.data) return <Screen title="Today" query={query} />;

  const { today, week, standing, catchUp, earlierDates, homeDays } = query.data;
  return (
    <Screen
      title={dayTitle(today.date, locale)}
      query={query}
      footer={<LogButtons today={today} />}
    >
      <View style={[styles.cards, isShort && styles.close]}>
        <StatusBanner today={today} />
        {prompt && <TodayPrompt prompt={prompt} catchUp={catchUp} earlierDates={earlierDates} />}
        <BadgeCard standing={standing} advice={adviceUnder(prompt, standing, locale)} />
        {homeDays && <HomeDaysLine homeDays={homeDays} />}
        <WeekCard week={week} today={today.date} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: 12 },
  close: { gap: 8 },
});
