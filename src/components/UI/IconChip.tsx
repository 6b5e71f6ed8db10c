import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { Hue } from '../../theme/palette';
import { RADIUS } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';

export function IconChip({ icon, hue }: { icon: IconName; hue: Hue }): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: usePalette()[hue].tint }]}>
      <Icon name={icon} size={17} tone={hue} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: 30,
    height: 30,
    borderRadius: RADIUS.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
