import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Touchable } from './Touchable';
import type { Hue, Tone } from '../../../theme/palette';
import { dashed, RADIUS, TOUCH_TARGET } from '../../../theme/tokens';
import { usePalette } from '../../../theme/useTheme';
import { Text } from '../Text';

type Look = 'filled' | 'dashed' | 'plain';

type Props = {
  label: string;
  onPress: () => void;
  /** A screen or a sheet should have only one filled button. */
  look?: Look;
  hue?: Hue;
  icon?: IconName;
  /** A pill, for a header. */
  small?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: ViewProps['style'];
};

export function Button({
  label,
  onPress,
  look = 'filled',
  hue = 'primary',
  icon,
  small,
  disabled,
  busy,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const looks: Record<Look | 'inactive', { box: ViewStyle; tone: Tone }> = {
    filled: { box: { backgroundColor: palette[hue].ink }, tone: 'onFill' },
    dashed: { box: dashed(palette[hue].graphic), tone: hue },
    plain: { box: {}, tone: hue },
    inactive: { box: { backgroundColor: palette.sunken }, tone: 'muted' },
  };
  const inactive = disabled || busy;
  const { box, tone } = looks[inactive ? 'inactive' : look];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={inactive}
      onPress={() => onPress()}
      style={[styles.button, small && styles.small, box, style]}
    >
      {busy ? (
        <ActivityIndicator color={palette.muted} />
      ) : (
        icon && <Icon name={icon} size={small ? 18 : 20} tone={tone} />
      )}
      <Text
        variant={small ? 'body' : 'row'}
        tone={tone}
        strong
        centered
        tight={small}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  small: { minHeight: TOUCH_TARGET, gap: 6, borderRadius: TOUCH_TARGET / 2 },
  label: { flexShrink: 1 },
});
