import { TabActions, type NavigationHelpers, type ParamListBase } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useReturnOnNewDay } from '../hooks/useReturnOnNewDay';

type Props = { navigation: NavigationHelpers<ParamListBase>; children: ReactNode };

export function OpenTodayOnNewDay({ navigation, children }: Props): ReactNode {
  // A jump leaves any screen above the tabs open, such as one that a notification just opened.
  useReturnOnNewDay(() => navigation.dispatch(TabActions.jumpTo('Today')));
  return children;
}
