import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_LOOKS, statusIcon } from './dayLooks';
import { hasStatus } from '../../core/attendance/details';
import { STATUSES, type DayEntry, type Status } from '../../core/attendance/types';
import { KIND_NAMES } from '../../core/wording/days';
import type { Hue, Tone } from '../../theme/palette';
import { RADIUS } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';
import { Touchable } from '../UI/buttons/Touchable';
import { Icon } from '../UI/Icon';
import { Text } from '../UI/Text';

type Props = {
  entry: DayEntry | undefined;
  onPick: (status: Status) => void;
  /** For a sheet, where a surface-coloured button would vanish. */
  tinted?: boolean;
  /** For a short screen. */
  compact?: boolean;
  disabled?: boolean;
};

type ButtonProps = Props & { status: Status };

/** Its entry is the day's only if that has this status. */
const StatusButton = memo(function StatusButton({
  status,
  entry,
  onPick,
  tinted,
  compact,
  disabled,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const selected = entry !== undefined;
  const isHalf = selected && entry.otherHalf !== null;

  function lookOf(hue: Hue): { backgroundColor: string; tone: Tone } {
    if (disabled) return { backgroundColor: palette.sunken, tone: 'muted' };
    if (selected) return { backgroundColor: palette[hue].ink, tone: 'onFill' };
    return { backgroundColor: tinted ? palette[hue].tint : palette.surface, tone: hue };
  }
  const { backgroundColor, tone } = lookOf(STATUS_LOOKS[status].hue);

  return (
    <Touchable
      aria-label={isHalf ? `${KIND_NAMES[status]}, half day` : KIND_NAMES[status]}
      accessibilityHint={isHalf ? 'Makes it the whole day' : undefined}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPick(status)}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor },
        !tinted && !disabled && { boxShadow: palette.shadow },
      ]}
    >
      <Icon name={statusIcon(status, entry)} size={compact ? 24 : 30} tone={tone} />
      <Text variant="row" tone={tone} strong tight>
        {isHalf ? `½ ${KIND_NAMES[status]}` : KIND_NAMES[status]}
      </Text>
      {selected && (
        <Icon name={isHalf ? 'contrast' : 'checkmark-circle'} tone={tone} style={styles.tick} />
      )}
    </Touchable>
  );
});

export function StatusButtons({ entry, ...button }: Props): ReactElement {
  return (
    <View style={[styles.row, button.disabled && styles.faded]}>
      {STATUSES.map((status) => (
        <StatusButton
          key={status}
          {...button}
          status={status}
          entry={entry && hasStatus(entry, status) ? entry : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  faded: { opacity: 0.65 },
  button: { flex: 1, minHeight: 92, alignItems: 'center', gap: 4, borderRadius: RADIUS.card },
  compact: { minHeight: 60, gap: 0, borderRadius: RADIUS.button },
  tick: { position: 'absolute', top: 6, right: 6 },
});
