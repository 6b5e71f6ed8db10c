import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';

import { AmountCard } from './AmountCard';
import { DaysOptions } from './DaysOptions';
import { LaterPeriodsSwitch } from './LaterPeriodsSwitch';
import { MeaningCard } from './MeaningCard';
import { NewScheduleNote } from './NewScheduleNote';
import { ReplaceDialog } from './ReplaceDialog';
import { ScheduleGroup } from './ScheduleGroup';
import { Button } from '../../../components/UI/buttons/Button';
import { DiscardGuard } from '../../../components/UI/forms/DiscardGuard';
import { RadioGroup } from '../../../components/UI/forms/RadioGroup';
import { Pager } from '../../../components/UI/layout/Pager';
import { Screen } from '../../../components/UI/layout/Screen';
import {
  amountDraftOf,
  amountOf,
  maxDaysIn,
  type AmountDraft,
} from '../../../core/targets/amountDraft';
import {
  parseLength,
  scheduleDraftOf,
  type ScheduleDraft,
} from '../../../core/targets/scheduleDraft';
import { isMonthly, type TargetAmount } from '../../../core/targets/types';
import type { Day } from '../../../core/time/days';
import { sliceDays } from '../../../core/time/ranges';
import { fullDate } from '../../../core/wording/dates';
import { intervalNoun, intervalTitle } from '../../../core/wording/targets';
import type { Query } from '../../../state/query';
import { useLocale } from '../../../state/stores';
import { useSaveTarget, type TargetsData } from '../../../state/targets';

const TYPES = [
  { value: 'days', label: 'Days' },
  { value: 'percent', label: 'Percent' },
] as const;

type Props = {
  data: TargetsData;
  query: Query;
  /** Null until the user changes how the target is counted. */
  chosen: ScheduleDraft | null;
  thisPeriodOnly: boolean;
  onChoose: (draft: ScheduleDraft) => void;
  onShowDay: (day: Day) => void;
};

export function TargetForm({
  data,
  query,
  chosen,
  thisPeriodOnly,
  onChoose,
  onShowDay,
}: Props): ReactElement {
  const { today, schedule, interval, stored, isNewSchedule, laterTargets, untargetedSince } = data;
  const locale = useLocale();
  const saveTarget = useSaveTarget();
  const [edits, setEdits] = useState<Partial<AmountDraft>>({});
  const [carryChoice, setCarryChoice] = useState(thisPeriodOnly ? false : null);
  const [triedToSave, setTriedToSave] = useState(false);
  const [isConfirming, setConfirming] = useState(false);
  const [isDone, setDone] = useState(false);

  const scheduleDraft = chosen ?? scheduleDraftOf(schedule, today, locale.firstWeekday);
  const limits = { schedule, maxDays: maxDaysIn(schedule, sliceDays(data.days, interval)) };
  const unedited = amountDraftOf(stored, limits);
  const draft = { ...unedited, ...edits };
  const amount = parseLength(scheduleDraft).ok ? amountOf(draft, limits) : null;
  const carries = carryChoice ?? interval.last >= today;
  const scope = carries ? 'untilNext' : 'onePeriod';

  const handleEdit = (change: Partial<AmountDraft>): void =>
    setEdits({ ...edits, type: draft.type, ...change });

  function store(saved: TargetAmount | null): void {
    setConfirming(false);
    setDone(saveTarget({ schedule, amount: saved, scope: isNewSchedule ? 'replaceLater' : scope }));
  }

  function handleSave(): void {
    setTriedToSave(true);
    if (!amount) return;
    if (isNewSchedule && laterTargets.length > 0) setConfirming(true);
    else store(amount);
  }

  function handleStartFrom(day: Day): void {
    setEdits(draft);
    setCarryChoice(true);
    onShowDay(day);
  }

  return (
    <Screen
      title="Targets"
      query={query}
      footer={<Button label="Save target" onPress={handleSave} />}
    >
      <Pager
        title={intervalTitle(schedule.unit, interval, locale)}
        unit={intervalNoun(schedule)}
        onStep={(direction) => onShowDay(direction > 0 ? data.next : data.previous)}
      />
      <ScheduleGroup draft={scheduleDraft} today={today} onChange={onChoose} />
      {isNewSchedule && <NewScheduleNote shown={data} today={today} />}
      <RadioGroup
        label="Target type"
        options={TYPES}
        value={draft.type}
        onChange={(type) => handleEdit({ type })}
      />
      <AmountCard
        draft={draft}
        limits={limits}
        showsEmptyError={triedToSave}
        onChange={handleEdit}
      />
      {draft.type === 'days' && (chosen || !isMonthly(schedule) || unedited.timeOffCounts) && (
        <DaysOptions draft={draft} schedule={schedule} onChange={handleEdit} />
      )}
      <MeaningCard data={data} target={amount && { ...schedule, ...amount }} />
      {!isNewSchedule && (
        <LaterPeriodsSwitch shown={data} carries={carries} onChange={setCarryChoice} />
      )}
      {untargetedSince && (
        <Button
          label={`Start from your first entry, ${fullDate(untargetedSince, locale, 'abbreviated')}`}
          look="plain"
          small
          onPress={() => handleStartFrom(untargetedSince)}
        />
      )}
      {stored && !isNewSchedule && (
        <Button label="Remove target" look="plain" hue="danger" onPress={() => store(null)} />
      )}
      {isConfirming && (
        <ReplaceDialog
          targets={laterTargets}
          onReplace={() => store(amount)}
          onCancel={() => setConfirming(false)}
        />
      )}
      <DiscardGuard
        hasChanges={!isEqual(draft, { ...unedited, type: draft.type })}
        isDone={isDone}
      />
    </Screen>
  );
}
