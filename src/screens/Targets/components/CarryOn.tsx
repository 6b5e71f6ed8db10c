import type { ReactElement } from 'react';

import { IconText } from '../../../components/UI/IconText';
import { Group } from '../../../components/UI/layout/Group';
import { SwitchRow } from '../../../components/UI/layout/Row';
import type { ShownPeriod } from '../../../core/targets/shownPeriod';
import type { StoredTarget } from '../../../core/targets/types';
import { dayOfMonth, monthOf, type Day } from '../../../core/time/days';
import type { Locale } from '../../../core/time/locale';
import { fullDate, monthTitle } from '../../../core/wording/dates';
import { intervalNoun, intervalTitle, ruleText } from '../../../core/wording/targets';
import { useLocale } from '../../../state/stores';

type Props = {
  shown: ShownPeriod;
  today: Day;
  carries: boolean;
  onChange: (carries: boolean) => void;
};

function untilText(next: StoredTarget, locale: Locale): string {
  const when =
    dayOfMonth(next.from) === 1 ? monthTitle(monthOf(next.from)) : fullDate(next.from, locale);
  return next.type === 'none'
    ? `Until ${when}, which has no target.`
    : `Until ${when}, when ${ruleText(next)} takes over.`;
}

function startText({ interval, cutsInto }: ShownPeriod, today: Day, locale: Locale): string {
  const sentences = [`This holds from ${fullDate(interval.first, locale)} on.`];
  if (interval.first > today) sentences.push('Step back to start it earlier.');
  if (cutsInto) {
    const title = intervalTitle(cutsInto.target.unit, cutsInto.interval, locale);
    sentences.push(`Your earlier target gets no verdict for ${title}.`);
  }
  return sentences.join(' ');
}

/** Says how far a save reaches, and lets the user choose where there is a choice. */
export function CarryOn({ shown, today, carries, onChange }: Props): ReactElement {
  const locale = useLocale();
  if (shown.isNewSchedule)
    return <IconText icon="information-circle-outline" text={startText(shown, today, locale)} />;

  return (
    <Group>
      <SwitchRow
        icon="repeat"
        label={`Use for later ${intervalNoun(shown.schedule)}s`}
        hint={shown.nextCarried && carries ? untilText(shown.nextCarried, locale) : undefined}
        value={carries}
        onChange={onChange}
      />
    </Group>
  );
}
