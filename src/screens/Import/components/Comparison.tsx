import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import type { Backup } from '../../../core/backup/format';
import { splitHolidays } from '../../../core/backup/rows';
import { useTimestampText } from '../../../hooks/useTimestampText';
import type { PhoneCount } from '../../../state/backup';

export function Comparison({
  backup,
  counts,
}: {
  backup: Backup;
  counts: PhoneCount[];
}): ReactElement {
  const timestampText = useTimestampText();
  const inFile = { ...backup, ...splitHolidays(backup) };
  return (
    <>
      <Card title={`Exported ${timestampText(backup.exportedAt)}`} style={styles.card}>
        <View aria-hidden style={styles.row}>
          <Text tone="muted" tight style={styles.count}>
            File
          </Text>
          <Text tone="muted" tight style={styles.count}>
            Phone
          </Text>
        </View>
        {counts.map(({ name, label, onPhone }) => (
          <View
            key={name}
            accessible
            aria-label={`${label}: ${inFile[name].length} in the file, ${onPhone} on the phone`}
            style={styles.row}
          >
            <Text tight style={styles.label}>
              {label}
            </Text>
            <Text strong tight style={styles.count}>
              {inFile[name].length}
            </Text>
            <Text tight style={styles.count}>
              {onPhone}
            </Text>
          </View>
        ))}
      </Card>
      <Text tone="muted">
        <Text strong>Merge</Text> adds what the phone never had. For a day or a note in both, the
        newer one wins, and a manual day beats an automatic one.
      </Text>
      <Text tone="muted">
        <Text strong>Replace</Text> keeps only what is in the file
        {backup.secrets.length === 0 && ', and the phone’s secrets'}.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', justifyContent: 'flex-end' },
  label: { flex: 1 },
  count: { minWidth: 64, textAlign: 'right' },
});
