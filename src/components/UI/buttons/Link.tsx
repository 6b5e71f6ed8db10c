import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from './Touchable';
import type { Tone } from '../../../theme/palette';
import { TOUCH_TARGET } from '../../../theme/tokens';
import { Text } from '../Text';

export type Action = { label: string; onPress: () => void };

/** The one action at the end of a banner or a snackbar. */
export function Link({ label, onPress, tone }: Action & { tone: Tone }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.link}>
      <Text tone={tone} strong tight style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minWidth: TOUCH_TARGET, alignItems: 'center' },
  label: { textDecorationLine: 'underline' },
});
