import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCardWidth } from './useCardWidth';
import { TIGHT_TEXT_SCALE } from '../../theme/tokens';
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

const DIGIT_WIDTH = 7;
const LABEL_GAP = 4;

type Tick = {
  label: string;
  value: string;
  isCurrent: boolean;
  /** Names the run of ticks that starts here, such as a month of weeks. */
  group?: string;
};

/** Each tick's share of the card, or more where the values would touch. The chart then scrolls. */
export function useSlotWidth(ticks: Tick[], reserved = 0): number {
  const scale = Math.min(useWindowDimensions().fontScale, TIGHT_TEXT_SCALE);
  const longest = Math.max(2, ...ticks.map(({ value }) => value.length));
  return Math.max(
    (useCardWidth() - reserved) / ticks.length,
    longest * DIGIT_WIDTH * scale + LABEL_GAP,
  );
}

type Props = { summary: string; ticks: Tick[]; slot: number; children: ReactNode };

/** A plot over its values and labels, opened at its latest end. A screen reader gets the summary instead. */
export function ChartFrame({ summary, ticks, slot, children }: Props): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      alwaysBounceHorizontal={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      <View accessible role="img" aria-label={summary} style={{ width: slot * ticks.length }}>
        <View aria-hidden style={styles.plot}>
          {children}
        </View>
        <View aria-hidden style={styles.ticks}>
          {ticks.map(({ label, value, isCurrent, group }, index) => (
            <View key={index} style={[styles.tick, { width: slot }]}>
              <Text variant="caption" strong tight numberOfLines={1}>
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
              {group && (
                <Text variant="caption" tone="muted" centered tight style={styles.group}>
                  {group}
                </Text>
              )}
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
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
    tick: { alignItems: 'center' },
    group: { width: 40, maxWidth: 40 },
  }),
);
