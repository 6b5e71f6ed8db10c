import type { ReactElement } from 'react';

import { ListForm } from './components/ListForm';
import { Screen } from '../../components/UI/Screen';
import { useHolidays } from '../../state/holidays';

export default function HolidayListScreen(): ReactElement {
  const source = useHolidays();
  return source.view ? (
    <ListForm view={source.view} data={source.loadData()} />
  ) : (
    <Screen title="Country’s list" source={source} />
  );
}
