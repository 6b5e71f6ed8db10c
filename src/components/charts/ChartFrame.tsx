import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { themedStyles } from '../../theme/useTheme';
import { Text } from '../UI/Text';

export const PLOT_HEIGHT = 96;
const HEADROOM = 8;

/** Turns the library's axes off, so that its baseline is the frame's bottom edge. */
export const BARE_PLOT = {
  height: PLOT_HEIGHT,
  yAxisExtraHeight: HEADROOM,
  hideAxesAndRules: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  endSpacing: 0,
  disableScroll: true,
};

type Tick = { label: string; value: string; isCurrent: boolean };

type Props = { summary: string; ticks: Tick[]; children: ReactNode };

/** A plot over its values and labels. A screen reader gets the summary instead. */
export function ChartFrame({ summary, ticks, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={summary}>
      <View aria-hidden style={styles.plot}>
        {children}
      </View>
      <View aria-hidden style={styles.ticks}>
        {ticks.map(({ label, value, isCurrent }, index) => (
          <View key={index} style={styles.tick}>
            <Text variant="caption" strong tight numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </Text>
            <Text
              variant="caption"
              tone={isCurrent ? 'primary' : 'muted'}
              strong={isCurrent}
              tight
              numberOfLines={1}
            >
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    plot: {
      height: HEADROOM + PLOT_HEIGHT + 1,
      borderBottomWidth: 1,
      borderBottomColor: palette.border,
      pointerEvents: 'none',
    },
    ticks: { flexDirection: 'row', marginTop: 6 },
    tick: { flex: 1, alignItems: 'center' },
  }),
);
