import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/UI/layout/Row';
import { hoursText } from '../../../core/attendance/homeHours';
import type { Settings } from '../../../core/settings/settings';
import { countOf } from '../../../core/wording/amounts';

export function HomeWorkingRow({ settings }: { settings: Settings }): ReactElement {
  const navigation = useNavigation();
  const { usualHomeHours, homeDayLimit } = settings;
  const parts = [
    usualHomeHours !== null && `${hoursText(usualHomeHours)} h`,
    homeDayLimit !== null && countOf(homeDayLimit, 'day'),
  ];
  return (
    <LinkRow
      icon="home"
      label="Home hours and limit"
      value={parts.filter(Boolean).join(', ') || 'Off'}
      onPress={() => navigation.navigate('HomeWorking')}
    />
  );
}
