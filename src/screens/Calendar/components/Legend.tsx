import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dayLook } from '../../../components/days/dayLooks';
import { Icon } from '../../../components/UI/Icon';
import { Text } from '../../../components/UI/Text';
import type { DayKind } from '../../../core/attendance/calendar';
import { KIND_NAMES } from '../../../core/wording/days';
import { themedStyles, usePalette } from '../../../theme/useTheme';

const KINDS: DayKind[] = [
  'office',
  'wfh',
  'leave',
  'planned',
  'plannedWfh',
  'bookedLeave',
  'holiday',
  'dayOff',
  'unlogged',
];

export const Legend = memo(function Legend({ hasDaysOff }: { hasDaysOff: boolean }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.legend}>
      {KINDS.filter((kind) => hasDaysOff || kind !== 'dayOff').map((kind) => {
        const { box, icon, tone } = dayLook(kind, palette);
        return (
          <View key={kind} style={styles.item}>
            <View style={[styles.swatch, box]}>
              {icon && <Icon name={icon} size={13} tone={tone} />}
            </View>
            <Text variant="caption" tone="muted">
              {KIND_NAMES[kind]}
            </Text>
          </View>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: 8,
      marginTop: 8,
      paddingHorizontal: 4,
      paddingTop: 10,
      paddingBottom: 2,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
    item: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: 12 },
    swatch: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 6,
    },
  }),
);
