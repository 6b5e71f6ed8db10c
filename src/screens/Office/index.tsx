import type { ReactElement } from 'react';

import { OfficeForm } from './components/OfficeForm';
import { Screen } from '../../components/UI/layout/Screen';
import { useAutoMode } from '../../state/autoMode';

export default function OfficeScreen(): ReactElement {
  const query = useAutoMode();
  return query.data ? (
    <OfficeForm data={query.data} />
  ) : (
    <Screen title="Office Location" query={query} />
  );
}
