import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '../../../theme/palette';
import { TOUCH_TARGET, dashed, solid } from '../../../theme/tokens';
import { usePalette } from '../../../theme/useTheme';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

type Props = {
  label: string;
  /** For a label that is an abbreviation. */
  spokenLabel?: string;
  icon?: IconName;
  hue: Hue;
  checked: boolean;
  onChange: (checked: boolean) => void;
};

/** A pill that is on or off. It looks like a RadioGroup's chip, but can be tapped off again. */
export function ToggleChip({
  label,
  spokenLabel = label,
  icon,
  hue,
  checked,
  onChange,
}: Props): ReactElement {
  const palette = usePalette();
  const look = checked
    ? { ...dashed(palette[hue].graphic), backgroundColor: palette[hue].tint }
    : solid(palette.border);

  return (
    <Touchable
      role="checkbox"
      aria-label={spokenLabel}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <View style={[styles.pill, look]}>
        {icon && <Icon name={icon} size={15} tone={checked ? hue : 'muted'} />}
        <Text tone={checked ? hue : 'text'} strong={checked}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, minWidth: TOUCH_TARGET, paddingVertical: 4 },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 6,
    borderRadius: 18,
  },
});
