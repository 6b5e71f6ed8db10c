import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabeledValue } from '../../../components/UI/LabeledValue';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import type { MergePreview, PartCount } from '../../../core/backup/preview';
import { PART_LABELS } from '../../../core/wording/backupParts';

function CountsCard({
  title,
  counts,
}: {
  title: string;
  counts: PartCount[];
}): ReactElement | null {
  if (counts.length === 0) return null;
  const spoken = counts.map(({ part, count }) => `${PART_LABELS[part]} ${count}`).join(', ');
  return (
    <View accessible aria-label={`${title}: ${spoken}`}>
      <Card aria-hidden title={title} style={styles.card}>
        {counts.map(({ part, count }) => (
          <LabeledValue key={part} label={PART_LABELS[part]} value={count} />
        ))}
      </Card>
    </View>
  );
}

export function MergeOutcome({ added, changed, stayDeleted }: MergePreview): ReactElement {
  return (
    <>
      {added.length === 0 && changed.length === 0 && (
        <Card>
          <Text>Merge has nothing to add or change.</Text>
        </Card>
      )}
      <CountsCard title="Merge adds" counts={added} />
      <CountsCard title="Merge changes" counts={changed} />
      <CountsCard title="Stays deleted" counts={stayDeleted} />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
