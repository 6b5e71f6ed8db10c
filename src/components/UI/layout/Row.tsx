import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '../../../theme/palette';
import { Touchable } from '../buttons/Touchable';
import { Toggle } from '../forms/Toggle';
import { Icon, type IconName } from '../Icon';
import { IconChip } from '../IconChip';
import { Text } from '../Text';

type Content = { label: string; value?: string; hint?: string; icon?: IconName; hue?: Hue };

/** One line of a Group. Its children are drawn on the right. */
export function Row({
  label,
  value,
  hint,
  icon,
  hue = 'primary',
  children,
}: Content & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <IconChip icon={icon} hue={hue} />}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="row" tone={hue === 'danger' ? 'danger' : 'text'} style={styles.shrinks}>
            {label}
          </Text>
          {value !== undefined && (
            <Text tone="muted" style={styles.shrinks}>
              {value}
            </Text>
          )}
        </View>
        {hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

type LinkProps = Content & { onPress: () => void };

export function LinkRow({ onPress, ...content }: LinkProps): ReactElement {
  const spoken = [content.label, content.value, content.hint].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={spoken} onPress={() => onPress()}>
      <Row {...content}>
        {content.hue !== 'danger' && <Icon name="chevron-forward" size={16} tone="muted" />}
      </Row>
    </Touchable>
  );
}

type SwitchProps = Omit<Content, 'value'> & { value: boolean; onChange: (value: boolean) => void };

export function SwitchRow({ value, onChange, ...content }: SwitchProps): ReactElement {
  return (
    <Row {...content}>
      <Toggle label={content.label} value={value} onChange={onChange} />
    </Row>
  );
}

type CheckProps = Content & { role: 'checkbox' | 'radio'; checked: boolean; onPress: () => void };

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
} as const;

export function CheckRow({ role, checked, onPress, ...content }: CheckProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={content.label}
      accessibilityHint={content.hint}
      aria-checked={checked}
      onPress={() => onPress()}
    >
      <Row {...content}>
        <Icon
          name={MARKS[role][checked ? 'on' : 'off']}
          size={24}
          tone={checked ? 'primary' : 'muted'}
        />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
  },
  words: { flex: 1, paddingVertical: 8 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  shrinks: { maxWidth: '100%' },
});
