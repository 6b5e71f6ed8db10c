import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import type { Hue } from '../../theme/palette';

type Props = {
  label: string;
  value: string | number;
  /** Emphasises the row, as for a total. */
  hue?: Hue;
};

/** A label on the left and its value on the right. */
export function LabeledValue({ label, value, hue }: Props): ReactElement {
  const variant = hue ? 'row' : 'body';
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.fact}>
      <Text variant={variant} tone={hue ?? 'muted'} strong={hue !== undefined} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} tone={hue} strong style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  label: { flexShrink: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
});
