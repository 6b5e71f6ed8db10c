import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import type { Tone } from '../../theme/palette';

export type Count = { label: string; value: number; tone: Tone };

/** A row of numbers over their captions. */
export function Counts({ counts }: { counts: Count[] }): ReactElement {
  return (
    <View style={styles.row}>
      {counts.map(({ label, value, tone }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.count}>
          <Text variant="stat" tone={tone}>
            {value}
          </Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  count: { flexGrow: 1, alignItems: 'center' },
});
