import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/UI/feedback/Banner';

export function HolidayHint(): ReactElement {
  const navigation = useNavigation();
  return (
    <Banner
      icon="flag"
      hue="primary"
      title="Public holidays count as working days until you add them."
      action={{ label: 'Add', onPress: () => navigation.navigate('Holidays') }}
    />
  );
}
