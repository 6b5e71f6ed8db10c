import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cellLook, selectedLook } from './dayLooks';
import type { CalendarDay } from '../../core/attendance/calendar';
import { dayOfMonth } from '../../core/time/days';
import { dayTitle } from '../../core/wording/dates';
import { dayStatusText } from '../../core/wording/days';
import { useLocale } from '../../state/stores';
import { inkOf } from '../../theme/palette';
import { HOLD_MS, RADIUS } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';
import { Touchable } from '../UI/buttons/Touchable';
import { Icon } from '../UI/Icon';
import { Text } from '../UI/Text';

type Props = {
  day: CalendarDay;
  isToday: boolean;
  isSelected?: boolean;
  hasLinkedNote: boolean;
  onPress: (day: CalendarDay) => void;
};

// Each read makes new day objects, so they are compared by value.
export const DayCell = memo(function DayCell({
  day,
  isToday,
  isSelected,
  hasLinkedNote,
  onPress,
}: Props): ReactElement {
  const palette = usePalette();
  const locale = useLocale();
  const look = isSelected ? selectedLook(palette) : cellLook(day, isToday, palette);
  const { otherHalf } = look;
  const iconSize = otherHalf ? 13 : 15;
  const hasNote = hasLinkedNote || Boolean(day.entry?.note);
  const spoken = [
    dayTitle(day.date, locale),
    isToday && 'today',
    dayStatusText(day, isToday),
    hasNote && 'has a note',
  ];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onPress(day)}

      // Only so that letting go after a hold is not also a tap.
      onLongPress={() => {}}
      delayLongPress={HOLD_MS}
      style={styles.slot}
    >
      <View style={[styles.cell, look.box]}>
        {otherHalf && <View style={[styles.otherHalf, otherHalf.box]} />}
        <Text
          tone={otherHalf && !isToday ? 'text' : look.tone}
          strong={day.kind !== 'weekend'}
          tight
        >
          {dayOfMonth(day.date)}
        </Text>
        <View style={styles.icons}>
          {look.icon && <Icon name={look.icon} size={iconSize} tone={look.tone} />}
          {otherHalf?.icon && <Icon name={otherHalf.icon} size={iconSize} tone={otherHalf.tone} />}
        </View>
        {hasNote && (
          <View style={[styles.noteDot, { backgroundColor: inkOf(palette, look.tone) }]} />
        )}
      </View>
    </Touchable>
  );
}, isEqual);

const styles = StyleSheet.create({
  slot: { flex: 1 },
  cell: {
    minHeight: 50,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  otherHalf: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: '50%',
    borderTopRightRadius: RADIUS.field,
    borderBottomRightRadius: RADIUS.field,
  },
  icons: {
    height: 16,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  noteDot: { position: 'absolute', top: 5, right: 5, width: 4, height: 4, borderRadius: 2 },
});
