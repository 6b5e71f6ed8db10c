import type { ReactElement } from 'react';

import { IconText } from '../../../components/UI/IconText';
import { passesLimit, type HomeDayUse } from '../../../core/attendance/homeDayLimit';
import { homeDaysUsedText } from '../../../core/wording/homeDays';

export function HomeDaysLine({ homeDays }: { homeDays: HomeDayUse }): ReactElement {
  const isOver = passesLimit(homeDays);
  return (
    <IconText
      icon={isOver ? 'warning' : 'home'}
      tone={isOver ? 'warning' : 'muted'}
      text={homeDaysUsedText(homeDays)}
      centered
    />
  );
}
