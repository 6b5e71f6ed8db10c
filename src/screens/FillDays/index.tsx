import { useState, type ReactElement } from 'react';

import { PreviewMonths } from './components/PreviewMonths';
import { UsualDaysCard } from './components/UsualDaysCard';
import { HolidayOffer } from '../../components/HolidayOffer';
import { Button } from '../../components/UI/buttons/Button';
import { DiscardGuard } from '../../components/UI/forms/DiscardGuard';
import { Screen } from '../../components/UI/layout/Screen';
import { Text } from '../../components/UI/Text';
import { statusesToFill, type Corrections } from '../../core/attendance/usualDays';
import { tallyText } from '../../core/wording/days';
import type { StackProps } from '../../navigation/routes';
import { useDayActions } from '../../state/days';
import { useDaysToFill } from '../../state/fillDays';
import { useShouldOfferHolidays } from '../../state/holidayOffer';
import { useUsualDays } from '../../state/usualDays';

export default function FillDaysScreen({ route }: StackProps<'FillDays'>): ReactElement {
  const query = useDaysToFill(route.params);
  const { data: usualDays } = useUsualDays();
  const { data: offersHolidays } = useShouldOfferHolidays();
  const { fill } = useDayActions();
  const [corrections, setCorrections] = useState<Corrections>({});
  const [isDone, setDone] = useState(false);
  if (!query.data) return <Screen title="Fill in earlier days" query={query} />;

  const { today, days } = query.data;
  const statuses = statusesToFill(days, usualDays?.chosen ?? [], corrections);
  const footer = (
    <Button
      label={statuses.length > 0 ? `Log ${tallyText(statuses)}` : 'Log these days'}
      disabled={statuses.length === 0}
      onPress={() => setDone(fill(statuses))}
    />
  );

  return (
    <Screen title="Fill in earlier days" query={query} footer={footer}>
      {/* A holiday that is logged counts as a working day, so the list is best added first. */}
      {offersHolidays && <HolidayOffer />}
      {usualDays && <UsualDaysCard usualDays={usualDays} />}
      <Text tone="muted">
        {statuses.length > 0
          ? 'Tap any day that went differently.'
          : 'No usual days? Tap each day to set it.'}
      </Text>
      <PreviewMonths
        days={days}
        today={today}
        statuses={statuses}
        onChange={(date, status) => setCorrections({ ...corrections, [date]: status })}
      />
      <DiscardGuard hasChanges={Object.keys(corrections).length > 0} isDone={isDone} />
    </Screen>
  );
}
