import { useState, type ReactElement } from 'react';

import { AddHoliday } from './components/AddHoliday';
import { UpdatesBanner } from './components/UpdatesBanner';
import { IconButton } from '../../components/UI/buttons/IconButton';
import { EmptyState } from '../../components/UI/feedback/EmptyState';
import { IconText } from '../../components/UI/IconText';
import { Group } from '../../components/UI/layout/Group';
import { Pager } from '../../components/UI/layout/Pager';
import { LinkRow, Row } from '../../components/UI/layout/Row';
import { Screen } from '../../components/UI/layout/Screen';
import { isEstimated } from '../../core/holidays/data';
import { dayTitle } from '../../core/wording/dates';
import { emptyYearHint } from '../../core/wording/holidays';
import type { StackProps } from '../../navigation/routes';
import { useChosenList, useHolidayActions, useHolidays } from '../../state/holidays';
import { useLocale } from '../../state/stores';

export default function HolidaysScreen({ navigation }: StackProps<'Holidays'>): ReactElement {
  const locale = useLocale();
  const { unmarkHoliday } = useHolidayActions();
  const [chosenYear, setChosenYear] = useState<string | null>(null);
  const query = useHolidays(chosenYear);
  const chosen = useChosenList().data;
  if (!query.data) return <Screen title="Public holidays" query={query} />;

  const { today, year, holidays } = query.data;
  return (
    <Screen
      title="Public holidays"
      query={query}
      footer={<AddHoliday today={today} onAdded={setChosenYear} />}
    >
      <Group>
        <LinkRow
          icon="earth"
          label="Country’s list"
          value={chosen?.name ?? 'Choose'}
          onPress={() => navigation.navigate('HolidayList')}
        />
      </Group>
      {chosen && chosen.updates.length > 0 && <UpdatesBanner updates={chosen.updates} />}
      <Pager
        title={year}
        unit="year"
        onStep={(direction) => setChosenYear(String(Number(year) + direction))}
      />
      {holidays.length === 0 ? (
        <EmptyState
          icon="flag-outline"
          message={`No holidays in ${year}`}
          detail={emptyYearHint(year, today, chosen)}
        />
      ) : (
        <Group>
          {holidays.map((holiday) => (
            <Row key={holiday.date} label={holiday.name} hint={dayTitle(holiday.date, locale)}>
              <IconButton
                icon="trash-outline"
                label={`Remove ${holiday.name}`}
                onPress={() => unmarkHoliday(holiday)}
              />
            </Row>
          ))}
        </Group>
      )}
      {holidays.some(isEstimated) && (
        <IconText
          icon="information-circle-outline"
          text="An estimated date can move by a day or two. If it does, remove it and add the right one."
        />
      )}
    </Screen>
  );
}
