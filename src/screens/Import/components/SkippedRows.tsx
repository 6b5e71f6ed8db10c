import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Group } from '../../../components/UI/layout/Group';
import { Row } from '../../../components/UI/layout/Row';
import type { Skipped } from '../../../core/files/types';
import { SKIP_REASONS, skippedPlace } from '../../../core/wording/skipped';
import { useLocale } from '../../../state/stores';
import { useShowMore } from '../useShowMore';

export function SkippedRows({ skipped }: { skipped: Skipped[] }): ReactElement | null {
  const locale = useLocale();
  const { shown, moreButton } = useShowMore(skipped, 10, 'Show more skipped rows');
  if (skipped.length === 0) return null;

  return (
    <Group caption={`${skipped.length} skipped`}>
      {shown.map((row, index) => {
        const [reason, place] = [SKIP_REASONS[row.cause], skippedPlace(row, locale)];
        return (
          <View key={index} accessible aria-label={`${place}: ${reason}`}>
            <Row label={reason} hint={place} />
          </View>
        );
      })}
      {moreButton}
    </Group>
  );
}
