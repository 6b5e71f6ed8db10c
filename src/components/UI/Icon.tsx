import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { inkOf, type Tone } from '../../theme/palette';
import { usePalette } from '../../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone };

/** Always decoration: whatever holds it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'text' }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={inkOf(usePalette(), tone)} aria-hidden />;
});
