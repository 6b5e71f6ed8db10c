import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayOffButton } from './DayOffButton';
import { DetailChips } from './DetailChips';
import { HolidayButton } from './HolidayButton';
import { HolidayForm } from './HolidayForm';
import { HoursField } from './HoursField';
import { LinkedNotes } from './LinkedNotes';
import { OfficeVisit } from './OfficeVisit';
import { StatusButtons } from './StatusButtons';
import { useDayFields } from './useDayFields';
import { useHolidayName } from './useHolidayName';
import type { CalendarDay } from '../../core/attendance/calendar';
import { isPlanOffered, whyNotSetStatus } from '../../core/attendance/dayRules';
import type { Day } from '../../core/time/days';
import { dayTitle } from '../../core/wording/dates';
import { dayStatusText } from '../../core/wording/days';
import { useAnnouncedChange } from '../../hooks/useAnnouncement';
import { useReturnOnNewDay } from '../../hooks/useReturnOnNewDay';
import { useDayActions } from '../../state/days';
import { useLocale } from '../../state/stores';
import { GUTTER } from '../../theme/tokens';
import { Button } from '../UI/buttons/Button';
import { Field } from '../UI/forms/Field';
import { IconText } from '../UI/IconText';
import { Sheet } from '../UI/overlays/Sheet';

type Props = {
  day: CalendarDay;
  today: Day;
  /** A missed day that the sheet can move on to. */
  next: CalendarDay | null;
  onOpen: (day: CalendarDay) => void;
  onClose: () => void;
};

export function DaySheet({ day, today, next, onOpen, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const edits = useDayActions();
  const fields = useDayFields(day);
  const holidayName = useHolidayName();
  const [isNamingHoliday, setNamingHoliday] = useState(false);

  const title = dayTitle(day.date, locale);
  useAnnouncedChange(title);

  const status = dayStatusText(day, day.date === today);
  const canLog = whyNotSetStatus(day, today) === null;
  const canPlan = isPlanOffered(day, today);
  const clearPlanLabel = day.plan?.plannedStatus === 'leave' ? 'Clear leave' : 'Clear plan';

  function closeIf(saved: boolean): boolean {
    const canClose = saved && holidayName.requestClose();
    if (canClose) onClose();
    return canClose;
  }

  // Closing keeps what was typed. If it can't be kept, the sheet stays and offers to discard it.
  const handleClose = (): boolean => closeIf(fields.save());

  // Someone who logs a day and puts the phone away should not find its sheet in the way tomorrow.
  useReturnOnNewDay(() => day.entry && handleClose());

  // A deleted entry takes its note with it. Clearing a plan leaves a typed note to be dealt with.
  function handleClear(): void {
    if (!edits.clear([day.date])) return;
    if (day.entry) fields.reset();
    closeIf(day.entry !== undefined || fields.save());
  }

  function handleMoveTo(other: CalendarDay): void {
    if (!fields.save()) return;
    fields.reset();
    onOpen(other);
  }

  function handleHolidayDone(): void {
    setNamingHoliday(false);
    if (fields.save()) onClose();
  }

  function handleOpenNote(id: string): void {
    if (handleClose()) navigation.navigate('NoteEditor', { id });
  }

  return (
    <Sheet
      title={title}
      subtitle={day.entry?.source === 'auto' ? `${status} · detected automatically` : status}
      onClose={handleClose}
    >
      {day.entry && <OfficeVisit entry={day.entry} />}
      {canLog && <StatusButtons entry={day.entry} onPick={fields.log} tinted />}
      {day.entry && <DetailChips entry={day.entry} />}
      {fields.hours && (
        <HoursField label="Home hours" onSubmitEditing={handleClose} {...fields.hours} />
      )}
      {canLog && (
        <Field
          label="Note"
          placeholder="Optional"
          returnKeyType="done"
          onSubmitEditing={day.entry && handleClose}
          {...fields.note}
        />
      )}
      {fields.unsaved && (
        <Button
          label={`Discard ${fields.unsaved}`}
          look="dashed"
          onPress={() => closeIf(fields.discardUnsaved())}
        />
      )}
      {day.entry && (
        <View style={styles.finish}>
          {next && !isNamingHoliday && (
            <Button
              label={`Next: ${dayTitle(next.date, locale, 'abbreviated')}`}
              look="dashed"
              onPress={() => handleMoveTo(next)}
              style={styles.finishButton}
            />
          )}
          <Button label="Done" onPress={handleClose} style={styles.finishButton} />
        </View>
      )}
      {day.kind === 'dayOff' && !canLog && (
        <IconText icon="moon" text="If you work this day after all, log it when it comes." />
      )}
      {canPlan && day.kind !== 'planned' && (
        <Button
          label="Plan office day"
          icon="business-outline"
          onPress={() => closeIf(edits.plan([day.date], 'office'))}
        />
      )}
      {canPlan && day.kind !== 'plannedWfh' && (
        <Button
          label="Plan WFH"
          icon="home-outline"
          look="dashed"
          hue="teal"
          onPress={() => closeIf(edits.plan([day.date], 'wfh'))}
        />
      )}
      {canPlan && day.kind !== 'bookedLeave' && (
        <Button
          label="Book leave"
          icon="airplane-outline"
          look="dashed"
          hue="accent"
          onPress={() => closeIf(edits.plan([day.date], 'leave'))}
        />
      )}
      <LinkedNotes date={day.date} onOpen={handleOpenNote} />
      {isNamingHoliday && (
        <HolidayForm
          saveLook="dashed"
          date={day.date}
          name={holidayName}
          onSaved={handleHolidayDone}
          onDiscarded={handleHolidayDone}
        />
      )}
      <View style={styles.actions}>
        <DayOffButton day={day} onDone={handleClose} />
        {!isNamingHoliday && (
          <HolidayButton day={day} onMark={() => setNamingHoliday(true)} onRemoved={handleClose} />
        )}
        {(day.entry ?? day.plan) && !day.isRepeated && (
          <Button
            label={day.entry ? 'Delete entry' : clearPlanLabel}
            small
            icon="trash-outline"
            look="plain"
            hue="danger"
            onPress={handleClear}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  finish: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  finishButton: { flexGrow: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -GUTTER,
  },
});
