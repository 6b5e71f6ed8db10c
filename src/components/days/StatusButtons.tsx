import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_LOOKS } from './dayLooks';
import { STATUSES, type Status } from '../../core/attendance/types';
import { KIND_NAMES } from '../../core/wording/days';
import type { Hue, Tone } from '../../theme/palette';
import { RADIUS } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';
import { Touchable } from '../UI/buttons/Touchable';
import { Icon } from '../UI/Icon';
import { Text } from '../UI/Text';

type Props = {
  current: Status | undefined;
  onPick: (status: Status) => void;
  /** For a sheet, where a surface-coloured button would vanish. */
  tinted?: boolean;
  disabled?: boolean;
};

export function StatusButtons({ current, onPick, tinted, disabled }: Props): ReactElement {
  const palette = usePalette();

  function lookOf(hue: Hue, selected: boolean): { backgroundColor: string; tone: Tone } {
    if (disabled) return { backgroundColor: palette.sunken, tone: 'muted' };
    if (selected) return { backgroundColor: palette[hue].ink, tone: 'onFill' };
    return { backgroundColor: tinted ? palette[hue].tint : palette.surface, tone: hue };
  }

  return (
    <View style={[styles.row, disabled && styles.faded]}>
      {STATUSES.map((status) => {
        const { icon, hue } = STATUS_LOOKS[status];
        const selected = status === current;
        const { backgroundColor, tone } = lookOf(hue, selected);
        return (
          <Touchable
            key={status}
            aria-label={KIND_NAMES[status]}
            aria-selected={selected}
            disabled={disabled}
            onPress={() => onPick(status)}
            style={[
              styles.button,
              { backgroundColor },
              !tinted && !disabled && { boxShadow: palette.shadow },
            ]}
          >
            <Icon name={icon} size={30} tone={tone} />
            <Text variant="row" tone={tone} strong tight>
              {KIND_NAMES[status]}
            </Text>
            {selected && (
              <View style={styles.tick}>
                <Icon name="checkmark-circle" tone={tone} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  faded: { opacity: 0.65 },
  button: { flex: 1, minHeight: 92, alignItems: 'center', gap: 4, borderRadius: RADIUS.card },
  tick: { position: 'absolute', top: 6, right: 6 },
});
