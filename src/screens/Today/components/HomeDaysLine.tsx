import type { ReactElement } from 'react';

import { ReadError } from '../../../components/UI/feedback/ReadError';
import { IconText } from '../../../components/UI/IconText';
import { passesLimit } from '../../../core/attendance/homeDayLimit';
import { homeDaysUsedText } from '../../../core/wording/homeDays';
import { useHomeDayUse } from '../../../state/homeDays';
import { useSettings } from '../../../state/settings';

export function HomeDaysLine(): ReactElement | null {
  const limit = useSettings().data?.homeDayLimit ?? null;
  const { data: homeDays, readFailed, reload } = useHomeDayUse(limit);
  if (readFailed) return <ReadError onRetry={reload} />;
  if (!homeDays) return null;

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
