import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/UI/feedback/Banner';
import type { Day } from '../../../core/time/days';
import { rangeAround } from '../../../core/time/ranges';
import { earlierDaysText } from '../../../core/wording/days';
import { useDismissCatchUp } from '../../../state/today';

export function FillOffer({ dates }: { dates: Day[] }): ReactElement {
  const navigation = useNavigation();
  const dismiss = useDismissCatchUp();
  return (
    <Banner
      icon="calendar"
      hue="primary"
      title={earlierDaysText(dates.length)}
      action={{
        label: 'Fill in',
        onPress: () => navigation.navigate('FillDays', rangeAround(dates)),
      }}
      onDismiss={dismiss}
    />
  );
}
