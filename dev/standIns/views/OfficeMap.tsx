import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../../src/components/UI/Icon';
import type { OfficeMapProps } from '../../../src/device/views/types';

const PRESSED = { lat: 53.4794, lon: -2.2453 };

/** A blank map, on which a long-press always lands on the same spot. */
export function OfficeMap({ pin, radiusM, color, onLongPress }: OfficeMapProps): ReactElement {
  const circle = { width: radiusM / 2, borderColor: color, backgroundColor: `${color}33` };
  return (
    <Pressable
      testID="map"
      accessible={false}
      onLongPress={() => onLongPress(PRESSED)}
      style={styles.map}
    >
      {pin && (
        <View style={[styles.circle, circle]}>
          <Icon name="location" size={28} tone="primary" />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 999,
  },
});
