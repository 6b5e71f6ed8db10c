import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { TOUCH_TARGET } from '../../theme/tokens';

type Props = Omit<PressableProps, 'style'> & { style?: ViewProps['style'] };

/** The base of every control: a role, a thumb-high target and a pressed look. */
export function Tappable({ style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
