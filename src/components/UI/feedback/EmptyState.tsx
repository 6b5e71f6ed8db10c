import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '../../../theme/palette';
import { dashed } from '../../../theme/tokens';
import { usePalette } from '../../../theme/useTheme';
import { Button } from '../buttons/Button';
import type { Action } from '../buttons/Link';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

type Props = { icon: IconName; message: string; detail?: string; hue?: Hue; action?: Action };

export function EmptyState({
  icon,
  message,
  detail,
  hue = 'primary',
  action,
}: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <View style={[styles.circle, dashed(usePalette()[hue].graphic)]}>
        <Icon name={icon} size={28} tone={hue} />
      </View>
      <Text variant="row" centered>
        {message}
      </Text>
      {detail !== undefined && (
        <Text tone="muted" centered style={styles.detail}>
          {detail}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 24 },
  circle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
  },
  detail: { marginTop: -12 },
  action: { paddingHorizontal: 24 },
});
