import type { ReactElement } from 'react';

import { StatusButtons } from '../../../components/days/StatusButtons';
import { IconText } from '../../../components/UI/IconText';
import type { CalendarDay } from '../../../core/attendance/calendar';
import { WEEKEND_MESSAGE } from '../../../core/attendance/dayRules';
import { useDayActions } from '../../../state/days';
import { useIsShortScreen } from '../useIsShortScreen';

export function LogButtons({ today }: { today: CalendarDay }): ReactElement {
  const { logToday } = useDayActions();
  const isShort = useIsShortScreen();
  const isWeekend = today.kind === 'weekend';
  return (
    <>
      {isWeekend && <IconText icon="moon" text={WEEKEND_MESSAGE} centered />}
      <StatusButtons entry={today.entry} onPick={logToday} disabled={isWeekend} compact={isShort} />
    </>
  );
}
