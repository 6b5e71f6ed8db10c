import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from '../../theme/palette';

type Props = { icon: IconName; text: string; tone?: Tone; centered?: boolean };

/** A small icon and a line of text. */
export function IconText({ icon, text, tone = 'muted', centered }: Props): ReactElement {
  return (
    <View style={[styles.remark, centered && styles.centered]}>
      <Icon name={icon} size={16} tone={tone} />
      <Text tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
