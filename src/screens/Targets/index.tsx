import { useEffect, type ReactElement } from 'react';

import { TargetForm } from './components/TargetForm';
import { Screen } from '../../components/UI/Screen';
import type { StackProps } from '../../navigation/routes';
import { useTargets } from '../../state/targets';

export default function TargetsScreen({ route }: StackProps<'Targets'>): ReactElement {
  const source = useTargets();
  const { view, endVisit } = source;

  useEffect(() => endVisit, [endVisit]);

  if (!view) return <Screen title="Targets" source={source} />;
  return <TargetForm view={view} thisMonthOnly={route.params?.thisMonthOnly ?? false} />;
}
