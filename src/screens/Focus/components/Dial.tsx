import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Ring } from '../../../components/UI/Ring';
import { Text } from '../../../components/UI/Text';

type Props = { state: string; clock: string; caption: string; filled: number };

export function Dial({ state, clock, caption, filled }: Props): ReactElement {
  return (
    <View accessible role="timer" aria-label={`${state}, ${clock} ${caption}`} style={styles.dial}>
      <Ring filled={filled} size={216} hue="secondary">
        <Text tone="secondary" strong tight>
          {state}
        </Text>
        <Text variant="hero" tight numberOfLines={1} adjustsFontSizeToFit>
          {clock}
        </Text>
        <Text tone="muted" tight>
          {caption}
        </Text>
      </Ring>
    </View>
  );
}

const styles = StyleSheet.create({ dial: { alignSelf: 'center', marginVertical: 4 } });
