import GLYPHS from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { inkOf, type Tone } from '../../theme/palette';
import { ICON_FONT } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';

export type IconName = keyof typeof GLYPHS;

type Props = { name: IconName; size?: number; tone?: Tone; style?: TextProps['style'] };

/** One character of the icon font. It is always decoration: whatever holds it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'text',
  style,
}: Props): ReactElement {
  const color = inkOf(usePalette(), tone);
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.icon, { color, fontSize: size }, style]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
});

const styles = StyleSheet.create({ icon: { fontFamily: ICON_FONT } });
