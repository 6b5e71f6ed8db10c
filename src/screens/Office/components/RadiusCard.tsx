import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/UI/buttons/IconButton';
import { Card } from '../../../components/UI/layout/Card';
import { RADIUS_M, stepRadius } from '../../../core/auto/coordinates';
import { useAnnouncedChange } from '../../../hooks/useAnnouncement';
import { TOUCH_TARGET } from '../../../theme/tokens';
import { usePalette } from '../../../theme/useTheme';

type Props = { radiusM: number; onChange: (radiusM: number) => void };

export function RadiusCard({ radiusM, onChange }: Props): ReactElement {
  const { primary, outline } = usePalette();
  useAnnouncedChange(`${radiusM} m`);
  return (
    <Card title="Radius" aside={`${radiusM} m`} style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label="Smaller radius"
          hue="primary"
          onPress={() => onChange(stepRadius(radiusM, -1))}
        />
        <Slider
          accessibilityLabel="Radius in metres"
          accessibilityValue={{ text: `${radiusM}` }}
          minimumValue={RADIUS_M.min}
          maximumValue={RADIUS_M.max}
          step={10}
          value={radiusM}
          onValueChange={(value) => onChange(Math.round(value))}
          minimumTrackTintColor={primary.ink}
          maximumTrackTintColor={outline}
          thumbTintColor={primary.ink}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label="Larger radius"
          hue="primary"
          onPress={() => onChange(stepRadius(radiusM, 1))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 12 },
  row: { flexDirection: 'row', gap: 8 },
  slider: { flex: 1, height: TOUCH_TARGET },
});
