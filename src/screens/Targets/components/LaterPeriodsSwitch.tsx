import type { ReactElement } from 'react';

import { Group } from '../../../components/UI/layout/Group';
import { SwitchRow } from '../../../components/UI/layout/Row';
import type { ShownPeriod } from '../../../core/targets/shownPeriod';
import type { StoredTarget } from '../../../core/targets/types';
import { dayOfMonth, monthOf } from '../../../core/time/days';
import type { Locale } from '../../../core/time/locale';
import { fullDate, monthTitle } from '../../../core/wording/dates';
import { intervalNoun, ruleText } from '../../../core/wording/targets';
import { useLocale } from '../../../state/stores';

type Props = {
  shown: ShownPeriod;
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

export function LaterPeriodsSwitch({ shown, carries, onChange }: Props): ReactElement {
  const locale = useLocale();
  return (
    <Group>
      <SwitchRow
        icon="repeat"
        label={`Use for later ${intervalNoun(shown.schedule)}s`}
        hint={shown.nextLasting && carries ? untilText(shown.nextLasting, locale) : undefined}
        value={carries}
        onChange={onChange}
      />
    </Group>
  );
}
