import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '../../../components/UI/feedback/ProgressRing';
import { Text } from '../../../components/UI/Text';

type Props = { state: string; clock: string; caption: string; filled: number };

export function Dial({ state, clock, caption, filled }: Props): ReactElement {
  return (
    <View accessible role="timer" aria-label={`${state}, ${clock} ${caption}`} style={styles.dial}>
      <ProgressRing filled={filled} size={216} hue="secondary">
        <Text tone="secondary" strong tight>
          {state}
        </Text>
        <Text variant="hero" tight numberOfLines={1} adjustsFontSizeToFit>
          {clock}
        </Text>
        <Text tone="muted" tight>
          {caption}
        </Text>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({ dial: { alignSelf: 'center', marginVertical: 4 } });
