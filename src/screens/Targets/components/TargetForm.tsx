import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AmountCard } from './AmountCard';
import { HolidayHint } from './HolidayHint';
import { MeaningCard } from './MeaningCard';
import { TARGET_TYPES } from '../../../components/targets/targetInputs';
import { Button } from '../../../components/UI/Button';
import { Choices } from '../../../components/UI/Choices';
import { Group } from '../../../components/UI/Group';
import { Pager } from '../../../components/UI/Pager';
import { Remark } from '../../../components/UI/Remark';
import { SwitchRow } from '../../../components/UI/Row';
import { Screen } from '../../../components/UI/Screen';
import { monthOf, shiftMonth } from '../../../core/days';
import { monthFigures } from '../../../core/figures';
import type { Target } from '../../../core/records';
import { parseTarget, type TargetDraft } from '../../../core/targets';
import { monthName, monthTitle } from '../../../core/wording/dates';
import { useTargets, type TargetsView } from '../../../state/targets';

function draftOf(target: Target | null, type = target?.type ?? 'days'): TargetDraft {
  return { type, text: target?.type === type ? String(target.value) : '' };
}

type Props = { view: TargetsView; thisMonthOnly: boolean };

export function TargetForm({
  view: { today, records, carriesUntil, hintsAtHolidays },
  thisMonthOnly,
}: Props): ReactElement {
  const navigation = useNavigation();
  const targets = useTargets();
  const [draft, setDraft] = useState(draftOf(records.target));
  const [carryForward, setCarryForward] = useState(!thisMonthOnly);
  const [triedToSave, setTriedToSave] = useState(false);

  const { month } = records;
  const parsed = parseTarget(draft, monthFigures(records, today));
  const preview = monthFigures({ ...records, target: parsed.value ?? null }, today);
  const error = triedToSave || draft.text !== '' ? parsed.error : undefined;

  function store(target: Target | null): void {
    if (targets.save({ month, target, carryForward })) navigation.goBack();
  }

  function save(): void {
    setTriedToSave(true);
    if (parsed.ok) store(parsed.value);
  }

  return (
    <Screen title="Targets" source={targets} footer={<Button label="Save target" onPress={save} />}>
      <Pager
        title={monthTitle(month)}
        unit="month"
        onStep={(direction) => targets.showMonth(shiftMonth(month, direction))}
      />
      <Choices
        label="Target type"
        options={TARGET_TYPES}
        value={draft.type}
        onChange={(type) => setDraft(type === draft.type ? draft : draftOf(records.target, type))}
      />
      <AmountCard
        draft={draft}
        onChange={setDraft}
        error={error}
        workingDays={preview.workingDays}
      />
      <MeaningCard figures={preview} />
      {hintsAtHolidays && <HolidayHint />}
      {month < monthOf(today) ? (
        <Remark icon="information-circle-outline" text={`This changes ${monthName(month)} only.`} />
      ) : (
        <Group>
          <SwitchRow
            icon="repeat"
            label="Use for later months"
            hint={carriesUntil ? `${monthTitle(carriesUntil)} keeps its own target.` : undefined}
            value={carryForward}
            onChange={setCarryForward}
          />
        </Group>
      )}
      {records.target && (
        <Button label="Remove target" look="plain" hue="danger" onPress={() => store(null)} />
      )}
    </Screen>
  );
}
