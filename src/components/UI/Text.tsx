import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { inkOf, type Tone } from '../../theme/palette';
import { TIGHT_TEXT_SCALE, TYPE } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';

type Props = TextProps & {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  strong?: boolean;
  centered?: boolean;
  /** For text in a box that can't grow with the phone's text size. */
  tight?: boolean;
};

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  strong,
  centered,
  tight,
  style,
  ...rest
}: Props): ReactElement {
  const color = inkOf(usePalette(), tone);
  return (
    <NativeText
      maxFontSizeMultiplier={tight ? TIGHT_TEXT_SCALE : 2}
      style={[
        TYPE[variant],
        { color },
        strong && styles.strong,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
});

const styles = StyleSheet.create({
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
