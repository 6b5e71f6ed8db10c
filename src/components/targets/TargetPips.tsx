import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '../../core/targets/progress';
import { dashed } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

const MOST_PIPS = 31;
const PARTS = ['done', 'planned', 'unplanned'] as const;

/** The widths of a part's pips. A half day gets half a pip. */
function pipsFor(days: number): number[] {
  return Array.from({ length: Math.ceil(days) }, (_, index) => Math.min(1, days - index));
}

/** One pip for each required day: solid when done, dashed when planned. A long period gets bars. */
export function TargetPips({ progress }: { progress: Progress }): ReactElement {
  const styles = useStyles();
  const isLong = progress.done + progress.planned + progress.unplanned > MOST_PIPS;
  return (
    <View aria-hidden style={styles.row}>
      {PARTS.filter((part) => progress[part] > 0).flatMap((part) =>
        (isLong ? [progress[part]] : pipsFor(progress[part])).map((flex, index) => (
          <View key={`${part}-${index}`} style={[styles.pip, styles[part], { flex }]} />
        )),
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 4 },
    pip: { height: 12, borderRadius: 6 },
    done: { backgroundColor: palette.primary.graphic },
    planned: { ...dashed(palette.primary.graphic), backgroundColor: palette.primary.tint },
    unplanned: { backgroundColor: palette.sunken },
  }),
);
