import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Touchable } from './Touchable';
import type { Hue } from '../../../theme/palette';
import { RADIUS, TOUCH_TARGET } from '../../../theme/tokens';
import { usePalette } from '../../../theme/useTheme';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Gives it a tinted disc. */
  hue?: Hue;
  size?: number;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  hue,
  size = TOUCH_TARGET,
  disabled,
}: Props): ReactElement {
  const palette = usePalette();
  const disc = { width: size, height: size, backgroundColor: hue && palette[hue].tint };
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disc, disabled && styles.disabled]}
    >
      <Icon name={icon} size={size / 2} tone={hue} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.pill },
  disabled: { opacity: 0.35 },
});
