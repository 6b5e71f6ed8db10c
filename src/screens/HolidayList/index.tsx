import type { ReactElement } from 'react';

import { ListForm } from './components/ListForm';
import { Screen } from '../../components/UI/layout/Screen';
import { useHolidayList } from '../../state/holidays';

export default function HolidayListScreen(): ReactElement {
  const query = useHolidayList();
  return query.data ? (
    <ListForm {...query.data} />
  ) : (
    <Screen title="Country’s list" query={query} />
  );
}
