import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Dialog } from './Dialog';

type Props = {
  hasChanges: boolean;
  /** Set once the form is saved or deleted. The screen then closes with no question. */
  isDone?: boolean;
};

/** Asks before any way of going back drops what was typed. */
export function DiscardGuard({ hasChanges, isDone = false }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isDone, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  if (!leaving) return null;
  return (
    <Dialog
      question="Discard your changes?"
      consequence="They have not been saved."
      confirm={{ label: 'Discard', hue: 'danger', onPress: () => navigation.dispatch(leaving) }}
      onCancel={() => setLeaving(null)}
    />
  );
}
