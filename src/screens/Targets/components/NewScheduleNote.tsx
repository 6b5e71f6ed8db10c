import type { ReactElement } from 'react';

import { IconText } from '../../../components/UI/IconText';
import type { ShownPeriod } from '../../../core/targets/shownPeriod';
import type { Day } from '../../../core/time/days';
import { fullDate } from '../../../core/wording/dates';
import { intervalTitle } from '../../../core/wording/targets';
import { useLocale } from '../../../state/stores';

/** Says when a new way of counting starts, and what it does to the target before it. */
export function NewScheduleNote({
  shown,
  today,
}: {
  shown: ShownPeriod;
  today: Day;
}): ReactElement {
  const { interval, cutsInto } = shown;
  const locale = useLocale();
  const sentences = [
    `This holds from ${fullDate(interval.first, locale)} on.`,
    interval.first > today && 'Step back to start it earlier.',
    cutsInto &&
      `Your earlier target gets no verdict for ${intervalTitle(cutsInto.target.unit, cutsInto.interval, locale)}.`,
  ];
  return <IconText icon="information-circle-outline" text={sentences.filter(Boolean).join(' ')} />;
}
