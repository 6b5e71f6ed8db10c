import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { DiscardDialog } from '../overlays/DiscardDialog';

type Props = {
  hasChanges: boolean;
  /** Set once the form is saved or deleted. The screen then closes with no question. */
  isDone?: boolean;
};

/** Asks before any way of going back drops what was typed. */
export function DiscardGuard({ hasChanges, isDone = false }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const isGuarding = hasChanges && !isDone;

  usePreventRemove(isGuarding, ({ data }) => setLeaving(data.action));
  // iOS can freeze if a dialog opens while it is cancelling a back swipe.
  useEffect(() => {
    if (!isGuarding) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isGuarding, navigation]);
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  if (!leaving) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
}
