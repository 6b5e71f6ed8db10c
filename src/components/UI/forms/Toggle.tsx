import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { TOUCH_TARGET } from '../../../theme/tokens';
import { usePalette } from '../../../theme/useTheme';
import { Touchable } from '../buttons/Touchable';

type Props = { label: string; value: boolean; onChange: (value: boolean) => void };

/** The platform's switch is under 44 points high, so it sits inside a larger tap target. */
export function Toggle({ label, value, onChange }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View aria-hidden style={styles.picture}>
        <Switch
          value={value}
          trackColor={{ true: palette.primary.ink, false: palette.outline }}
          thumbColor={palette.isDark ? palette.text : palette.surface}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, alignItems: 'center' },
  picture: { pointerEvents: 'none' },
});
