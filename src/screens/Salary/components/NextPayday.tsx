import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/UI/Icon';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import type { Day } from '../../../core/time/days';
import { countdownText } from '../../../core/tools/payday';
import { dayTitle } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';

export function NextPayday({
  payday,
  today,
}: {
  payday: Day | undefined;
  today: Day;
}): ReactElement {
  const locale = useLocale();
  return (
    <Card accessible style={styles.card}>
      <Icon name="wallet" size={36} tone="success" />
      <Text variant="screenTitle" centered>
        {payday ? countdownText(payday, today) : 'When are you paid?'}
      </Text>
      <Text tone="muted" centered>
        {payday ? dayTitle(payday, locale) : 'Enter 31 for the last day of each month.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: 4, paddingVertical: 24 } });
