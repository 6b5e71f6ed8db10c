import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_LOOKS } from './dayLooks';
import { STATUSES, type Status } from '../../core/attendance/types';
import { KIND_NAMES } from '../../core/wording/days';
import { usePalette } from '../../theme/useTheme';
import { Touchable } from '../UI/buttons/Touchable';
import { Text } from '../UI/Text';

type Props = {
  /** What is being logged, for the spoken labels. */
  subject: string;
  onPick: (status: Status) => void;
};

/** The three statuses, where there is no room for the large buttons. */
export function StatusChips({ subject, onPick }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {STATUSES.map((status) => {
        const { hue } = STATUS_LOOKS[status];
        return (
          <Touchable
            key={status}
            aria-label={`Log ${subject} as ${KIND_NAMES[status]}`}
            onPress={() => onPick(status)}
            style={styles.target}
          >
            <View style={[styles.chip, { backgroundColor: palette[hue].tint }]}>
              <Text tone={hue} strong centered tight>
                {KIND_NAMES[status]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: 4 },
  target: { flexGrow: 1 },
  chip: { paddingHorizontal: 6, paddingVertical: 7, borderRadius: 17 },
});
