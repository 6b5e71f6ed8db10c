import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '../../../theme/palette';
import { usePalette } from '../../../theme/useTheme';

/** A thin bar that shows a part of a whole. The words beside it carry the figure. */
export function ProgressBar({
  part,
  whole,
  hue,
}: {
  part: number;
  whole: number;
  hue: Hue;
}): ReactElement {
  const palette = usePalette();
  const width = `${Math.min(100, (100 * part) / whole)}%` as const;
  return (
    <View style={[styles.bar, { backgroundColor: palette.border }]}>
      <View style={[styles.bar, { width, backgroundColor: palette[hue].graphic }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
