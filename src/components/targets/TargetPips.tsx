import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '../../core/targets/progress';
import { dashed } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

/** One pip for each required day: solid when done, dashed when planned. */
export function TargetPips({ progress }: { progress: Progress }): ReactElement {
  const styles = useStyles();
  const parts = ['done', 'planned', 'unplanned'] as const;
  return (
    <View aria-hidden style={styles.row}>
      {parts.flatMap((part) =>
        Array.from({ length: progress[part] }, (_, index) => (
          <View key={`${part}-${index}`} style={[styles.pip, styles[part]]} />
        )),
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 4 },
    pip: { flex: 1, height: 12, borderRadius: 6 },
    done: { backgroundColor: palette.primary.graphic },
    planned: { ...dashed(palette.primary.graphic), backgroundColor: palette.primary.tint },
    unplanned: { backgroundColor: palette.sunken },
  }),
);
