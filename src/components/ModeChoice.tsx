import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Settings } from '../core/settings/settings';
import { dashed, RADIUS, solid } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Touchable } from './UI/buttons/Touchable';
import { Icon } from './UI/Icon';
import { Text } from './UI/Text';

const MODES = [
  { mode: 'manual', name: 'Manual', icon: 'hand-left', hint: 'One tap a day. No location needed.' },
  { mode: 'auto', name: 'Auto', icon: 'navigate', hint: 'Logs Office when it sees you at work.' },
] as const;

type Props = { value: Settings['mode']; onChange: (mode: Settings['mode']) => void };

export function ModeChoice({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Tracking mode" style={styles.row}>
      {MODES.map(({ mode, name, icon, hint }) => {
        const chosen = mode === value;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={name}
            accessibilityHint={hint}
            aria-checked={chosen}
            onPress={() => onChange(mode)}
            style={[styles.card, chosen && styles.chosen]}
          >
            <View style={styles.icons}>
              <Icon name={icon} size={22} tone="primary" />
              <Icon
                name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                tone={chosen ? 'primary' : 'muted'}
              />
            </View>
            <Text variant="row" tone={chosen ? 'primary' : 'text'} strong tight>
              {name}
            </Text>
            <Text variant="caption" tone="muted">
              {hint}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 12 },
    card: {
      flex: 1,
      justifyContent: 'flex-start',
      gap: 2,
      padding: 14,
      ...solid(palette.border),
      borderRadius: RADIUS.button,
      backgroundColor: palette.surface,
    },
    chosen: { ...dashed(palette.primary.graphic), backgroundColor: palette.primary.tint },
    icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 4 },
  }),
);
