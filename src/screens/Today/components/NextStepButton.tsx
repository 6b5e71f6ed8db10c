import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../components/UI/buttons/Touchable';
import { Icon } from '../../../components/UI/Icon';
import { Text } from '../../../components/UI/Text';
import type { NextStep } from '../../../core/targets/advice';
import { monthOf, type Day } from '../../../core/time/days';
import { dashed, RADIUS } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';

type Props = {
  step: NextStep;
  today: Day;
  /** One line with no box, for a screen where the box would run behind the log buttons. */
  compact: boolean;
};

export function NextStepButton({ step, today, compact }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();

  function handlePress(): void {
    if (step.leadsTo === 'calendar') {
      const month = monthOf(step.day) === monthOf(today) ? null : monthOf(step.day);
      navigation.navigate('Tabs', { screen: 'Calendar', params: { month } });
    } else if (step.leadsTo === 'fill') {
      navigation.navigate('FillDays', step.range);
    } else {
      navigation.navigate('Targets', { thisPeriodOnly: step.thisPeriodOnly });
    }
  }

  return (
    <Touchable
      aria-label={step.label}
      onPress={handlePress}
      style={[styles.step, compact ? styles.bare : styles.boxed]}
    >
      {!compact && (
        <Icon
          name={step.leadsTo === 'targets' ? 'disc-outline' : 'calendar-outline'}
          size={18}
          tone="primary"
        />
      )}
      <Text
        variant={compact ? 'caption' : 'body'}
        tone="primary"
        strong={compact}
        style={styles.label}
      >
        {step.label}
      </Text>
      <Icon name="chevron-forward" size={16} tone="primary" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    step: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    // The empty edges of its tap target stand in for the card's own gap and padding.
    bare: { marginTop: -8, marginBottom: -12, paddingHorizontal: 4 },
    boxed: {
      ...dashed(palette.primary.graphic),
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: RADIUS.field,
    },
    label: { flex: 1 },
  }),
);
