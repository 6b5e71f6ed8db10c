import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { useTapGuard } from './useTapGuard';
import { TOUCH_TARGET } from '../../../theme/tokens';

type Props = Omit<PressableProps, 'style'> & { style?: ViewProps['style'] };

/** The base of every control: a role, a 44-point target, a pressed look and the tap guard. */
export function Touchable({ style, onPress, ...rest }: Props): ReactElement {
  const handlePress = useTapGuard(onPress, rest['aria-label']);
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
