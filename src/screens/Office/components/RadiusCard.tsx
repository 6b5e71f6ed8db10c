import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/UI/Card';
import { RADIUS_M } from '../../../core/auto/coordinates';
import { TOUCH_TARGET } from '../../../theme/tokens';
import { usePalette } from '../../../theme/useTheme';

type Props = { radiusM: number; onChange: (radiusM: number) => void };

export function RadiusCard({ radiusM, onChange }: Props): ReactElement {
  const { primary, outline } = usePalette();
  return (
    <Card title="Radius" aside={`${radiusM} m`} style={styles.card}>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 4 },
  slider: { height: TOUCH_TARGET },
});
