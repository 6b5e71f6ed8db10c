import { useWindowDimensions } from 'react-native';

/** Below this height, a full-size ring under a prompt would push its advice behind the buttons. */
const ROOMY_HEIGHT = 780;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < ROOMY_HEIGHT;
}
