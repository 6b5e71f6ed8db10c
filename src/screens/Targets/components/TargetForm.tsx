import { useState, type ReactElement } from 'react';

import { AmountCard } from './AmountCard';
import { HolidayHint } from './HolidayHint';
import { MeaningCard } from './MeaningCard';
import { TARGET_TYPES } from '../../../components/targets/targetInputs';
import { Button } from '../../../components/UI/buttons/Button';
import { DiscardGuard } from '../../../components/UI/forms/DiscardGuard';
import { RadioGroup } from '../../../components/UI/forms/RadioGroup';
import { IconText } from '../../../components/UI/IconText';
import { Group } from '../../../components/UI/layout/Group';
import { Pager } from '../../../components/UI/layout/Pager';
import { SwitchRow } from '../../../components/UI/layout/Row';
import { Screen } from '../../../components/UI/layout/Screen';
import { draftOf, parseTarget, type TargetDraft } from '../../../core/targets/draft';
import { judgePeriod } from '../../../core/targets/judge';
import type { Target } from '../../../core/targets/types';
import { monthOf, shiftMonth, type Month } from '../../../core/time/days';
import { monthName, monthTitle } from '../../../core/wording/dates';
import type { Query } from '../../../state/query';
import { useSaveTarget, type TargetsData } from '../../../state/targets';

type Props = {
  data: TargetsData;
  query: Query;
  thisMonthOnly: boolean;
  onShowMonth: (month: Month) => void;
};

export function TargetForm({
  data: { today, month, summary, carriesUntil, hintsAtHolidays },
  query,
  thisMonthOnly,
  onShowMonth,
}: Props): ReactElement {
  const saveTarget = useSaveTarget();
  const { range, counts, periods } = summary;
  const stored = { month, target: periods[0]?.target ?? null, workingDays: counts.workingDays };
  const [edited, setDraft] = useState<TargetDraft | null>(null);
  const [isDone, setDone] = useState(false);
  const [carryForward, setCarryForward] = useState(!thisMonthOnly);
  const [triedToSave, setTriedToSave] = useState(false);

  const draft = edited ?? draftOf(stored);
  const parsed = parseTarget(draft, stored);
  const preview = parsed.ok ? judgePeriod({ target: parsed.value, range }, counts, today) : null;
  const error = triedToSave || draft.text !== '' ? parsed.error : undefined;

  function store(target: Target | null): void {
    setDone(saveTarget({ month, target, carryForward }));
  }

  function handleSave(): void {
    setTriedToSave(true);
    if (parsed.ok) store(parsed.value);
  }

  return (
    <Screen
      title="Targets"
      query={query}
      footer={<Button label="Save target" onPress={handleSave} />}
    >
      <Pager
        title={monthTitle(month)}
        unit="month"
        onStep={(direction) => onShowMonth(shiftMonth(month, direction))}
      />
      <RadioGroup
        label="Target type"
        options={TARGET_TYPES}
        value={draft.type}
        onChange={(type) => setDraft(type === draft.type ? draft : draftOf(stored, type))}
      />
      <AmountCard
        draft={draft}
        onChange={setDraft}
        error={error}
        workingDays={counts.workingDays}
      />
      <MeaningCard counts={counts} period={preview} />
      {hintsAtHolidays && <HolidayHint />}
      {month < monthOf(today) ? (
        <IconText
          icon="information-circle-outline"
          text={`This changes ${monthName(month)} only.`}
        />
      ) : (
        <Group>
          <SwitchRow
            icon="repeat"
            label="Use for later months"
            hint={
              carriesUntil
                ? `Until ${monthTitle(carriesUntil)}, which has its own setting.`
                : undefined
            }
            value={carryForward}
            onChange={setCarryForward}
          />
        </Group>
      )}
      {stored.target && (
        <Button label="Remove target" look="plain" hue="danger" onPress={() => store(null)} />
      )}
      <DiscardGuard hasChanges={draft.text !== draftOf(stored, draft.type).text} isDone={isDone} />
    </Screen>
  );
}
