import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RadioGroup } from '../../../components/UI/forms/RadioGroup';
import { Heading } from '../../../components/UI/layout/Heading';
import { Text } from '../../../components/UI/Text';
import { COMMON_RULES } from '../../../core/targets/presets';
import { ruleText } from '../../../core/wording/targets';
import type { FirstTargetChoice } from '../../../state/onboarding';

const OPTIONS: { value: FirstTargetChoice; label: string }[] = [
  ...COMMON_RULES.map((rule) => ({ value: rule, label: ruleText(rule) })),
  { value: 'other', label: 'Other' },
  { value: 'none', label: 'None' },
];

function hintFor(choice: FirstTargetChoice): string {
  if (choice === 'none') return 'You can set one any time.';
  if (choice === 'other')
    return 'You will set it up next: any number of days, or a quarter, a year or an average.';
  return choice.timeOffCounts
    ? 'Leave and holidays count toward it. Change it any time.'
    : 'Change it any time.';
}

type Props = { value: FirstTargetChoice; onChange: (choice: FirstTargetChoice) => void };

export function FirstTarget({ value, onChange }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Heading title="Office target" aside="Optional" />
      <RadioGroup
        label="Office target"
        look="chips"
        options={OPTIONS}
        value={value}
        onChange={onChange}
      />
      <Text variant="caption" tone="muted">
        {hintFor(value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ section: { flexGrow: 1, gap: 8, marginTop: 8 } });
