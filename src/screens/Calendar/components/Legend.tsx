import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dayLook } from '../../../components/days/dayLooks';
import { Icon } from '../../../components/UI/Icon';
import { Text } from '../../../components/UI/Text';
import type { CalendarDay, DayKind } from '../../../core/attendance/calendar';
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

// Many people never use these, so they are explained only in a month that has them.
const RARE_KINDS: DayKind[] = ['plannedWfh', 'dayOff'];

export function Legend({ days }: { days: CalendarDay[] }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const kinds = KINDS.filter(
    (kind) => !RARE_KINDS.includes(kind) || days.some((day) => day.kind === kind),
  );
  return (
    <View aria-hidden style={styles.legend}>
      {kinds.map((kind) => {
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
}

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
