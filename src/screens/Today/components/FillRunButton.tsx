import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/UI/buttons/Touchable';
import { Icon } from '../../../components/UI/Icon';
import { Text } from '../../../components/UI/Text';
import { rangeAround } from '../../../core/time/ranges';
import { dayRangeText } from '../../../core/wording/dates';
import { tallyText } from '../../../core/wording/days';
import { useDayActions } from '../../../state/days';
import { useLocale } from '../../../state/stores';
import type { CatchUpData } from '../../../state/today';
import { dashed, RADIUS } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';

/** Logs a run of missed days as usual. Where that would be a guess, it opens the screen that asks. */
export function FillRunButton({ missed, asUsual }: Omit<CatchUpData, 'date'>): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { fill } = useDayActions();
  const range = rangeAround(missed);
  const dates = dayRangeText(range, useLocale());

  const knowsUsual = asUsual.length > 0;
  const label = knowsUsual ? 'As usual' : 'Fill in';
  const outcome = knowsUsual ? tallyText(asUsual) : `all ${missed.length} days`;

  function handlePress(): void {
    if (knowsUsual) fill(asUsual);
    else navigation.navigate('FillDays', range);
  }

  return (
    <Touchable
      aria-label={`${label}, ${dates}: ${outcome}`}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={styles.button}>
        <Icon name={knowsUsual ? 'repeat' : 'calendar-outline'} size={18} tone="primary" />
        <Text tone="primary" strong tight>
          {label}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" tone="primary" tight>
            {dates}:
          </Text>
          <Text variant="caption" tone="primary" tight>
            {outcome}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    target: { flex: 1 },
    button: {
      ...dashed(palette.primary.graphic),
      minHeight: 38,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 8,
      borderRadius: RADIUS.chip,
    },
    details: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      columnGap: 4,
    },
  }),
);
