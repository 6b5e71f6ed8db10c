import type { ReactElement } from 'react';

import { HomeWorkingForm } from './components/HomeWorkingForm';
import { Screen } from '../../components/UI/layout/Screen';
import { useSettings } from '../../state/settings';

export default function HomeWorkingScreen(): ReactElement {
  const query = useSettings();
  return query.data ? (
    <HomeWorkingForm settings={query.data} />
  ) : (
    <Screen title="Home hours and limit" query={query} />
  );
}
