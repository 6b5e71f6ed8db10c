import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../../theme/useTheme';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  return <View style={{ height: 1, marginLeft: inset, backgroundColor: usePalette().border }} />;
}
