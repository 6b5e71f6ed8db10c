import { useWindowDimensions } from 'react-native';

import { CARD_PADDING, GUTTER } from '../../theme/tokens';

/** The room inside a full-width card. Charts need it before their first layout. */
export function useCardWidth(): number {
  return useWindowDimensions().width - 2 * (GUTTER + CARD_PADDING);
}
