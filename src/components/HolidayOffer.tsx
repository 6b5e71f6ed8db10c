import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDismissHolidayOffer } from '../state/holidayOffer';
import { Banner } from './UI/feedback/Banner';

/** Leads to the list of the phone's own country. Either answer ends the offer. */
export function HolidayOffer(): ReactElement {
  const navigation = useNavigation();
  const dismiss = useDismissHolidayOffer();

  function handleAdd(): void {
    dismiss();
    navigation.navigate('HolidayList');
  }

  return (
    <Banner
      icon="flag"
      hue="primary"
      title="Add your country’s public holidays?"
      action={{ label: 'Add', onPress: handleAdd }}
      onDismiss={dismiss}
    />
  );
}
