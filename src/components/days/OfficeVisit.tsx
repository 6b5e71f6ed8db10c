import type { ReactElement } from 'react';

import type { DayEntry } from '../../core/attendance/types';
import { visitText } from '../../core/wording/detection';
import { useLocale } from '../../state/stores';
import { IconText } from '../UI/IconText';

/** Where and when Auto mode saw the user, if it did. */
export function OfficeVisit({ entry }: { entry: DayEntry }): ReactElement | null {
  const text = visitText(entry, useLocale());
  return text ? <IconText icon="location" text={text} /> : null;
}
