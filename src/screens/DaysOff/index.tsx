import type { ReactElement } from 'react';

import { DaysOffForm } from './components/DaysOffForm';
import { Screen } from '../../components/UI/layout/Screen';
import { useDaysOff } from '../../state/daysOff';

export default function DaysOffScreen(): ReactElement {
  const query = useDaysOff();
  return query.data ? <DaysOffForm data={query.data} /> : <Screen title="Days off" query={query} />;
}
