import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Group } from '../../../components/UI/layout/Group';
import { Text } from '../../../components/UI/Text';
import type { Skipped } from '../../../core/files/types';
import { SKIP_REASONS, skippedPlace } from '../../../core/wording/skipped';
import { useLocale } from '../../../state/stores';
import { useShowMore } from '../useShowMore';

export function SkippedRows({ skipped }: { skipped: Skipped[] }): ReactElement | null {
  const locale = useLocale();
  const { shown, moreButton } = useShowMore(skipped, 10, 'Show more skipped rows');
  if (skipped.length === 0) return null;
  const causes = [...new Set(shown.map(({ cause }) => cause))];

  function renderPlace(row: Skipped, index: number): ReactElement {
    const place = skippedPlace(row, locale);
    return (
      <Text key={index} aria-label={`${place}: ${SKIP_REASONS[row.cause]}`} tone="muted">
        {place}
      </Text>
    );
  }

  return (
    <Group caption={`${skipped.length} skipped`}>
      {causes.map((cause) => (
        <View key={cause} style={styles.cause}>
          <Text variant="row" role="heading">
            {SKIP_REASONS[cause]}
          </Text>
          {shown.filter((row) => row.cause === cause).map(renderPlace)}
        </View>
      ))}
      {moreButton}
    </Group>
  );
}

const styles = StyleSheet.create({ cause: { gap: 2, padding: 12 } });
