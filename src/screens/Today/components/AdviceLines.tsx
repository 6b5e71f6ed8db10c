import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../components/UI/buttons/Touchable';
import { Icon } from '../../../components/UI/Icon';
import { Text } from '../../../components/UI/Text';
import type { Advice } from '../../../core/targets/advice';
import { dashed, RADIUS } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';

export function AdviceLines({ advice }: { advice: Advice }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { headline, detail, nextStep } = advice;

  function handleNextStep(): void {
    if (nextStep?.leadsTo === 'calendar') {
      navigation.navigate('Tabs', { screen: 'Calendar', params: { month: null } });
    } else {
      navigation.navigate('Targets', { thisMonthOnly: nextStep?.leadsTo === 'thisMonthsTarget' });
    }
  }

  return (
    <>
      <Text tone="muted" centered>
        <Text strong>{headline}</Text> · {detail}
      </Text>
      {nextStep && (
        <Touchable aria-label={nextStep.label} onPress={handleNextStep} style={styles.step}>
          <Icon
            name={nextStep.leadsTo === 'calendar' ? 'calendar-outline' : 'disc-outline'}
            size={18}
            tone="primary"
          />
          <Text tone="primary" style={styles.label}>
            {nextStep.label}
          </Text>
          <Icon name="chevron-forward" size={16} tone="primary" />
        </Touchable>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    step: {
      ...dashed(palette.primary.graphic),
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: RADIUS.field,
    },
    label: { flex: 1 },
  }),
);
