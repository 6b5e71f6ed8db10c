import type { ReactElement } from 'react';

import { OfficeForm } from './components/OfficeForm';
import { Screen } from '../../components/UI/Screen';
import { useAutoMode } from '../../state/autoMode';

export default function OfficeScreen(): ReactElement {
  const source = useAutoMode();
  return source.view ? (
    <OfficeForm view={source.view} />
  ) : (
    <Screen title="Office Location" source={source} />
  );
}
