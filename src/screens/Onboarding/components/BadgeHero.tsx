import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path, Rect } from 'react-native-svg';

import { STATUS_LOOKS } from '../../../components/days/dayLooks';
import { Button } from '../../../components/UI/buttons/Button';
import { IconChip } from '../../../components/UI/IconChip';
import { BadgeSlot } from '../../../components/UI/layout/BadgeSlot';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import { STATUSES } from '../../../core/attendance/types';
import { RADIUS } from '../../../theme/tokens';
import { usePalette } from '../../../theme/useTheme';

const STRAP = { width: 260, height: 190, left: 'M 20 -10 L 130 150', right: 'M 240 -10 L 130 150' };
const CLIP_OVERLAP = 16;

/** The wordmark, on a badge that hangs from the top of the screen. */
export function BadgeHero({ onSkip }: { onSkip: () => void }): ReactElement {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const badgeTop = top + 64;

  return (
    <View style={[styles.hero, { paddingTop: badgeTop }]}>
      <Card style={styles.badge}>
        <BadgeSlot />
        <Text variant="wordmark" tone="primary" role="heading" tight>
          Lanyard
        </Text>
        <Text tone="muted" centered>
          Know where you stand
        </Text>
        <View style={styles.statuses}>
          {STATUSES.map((status) => (
            <IconChip key={status} {...STATUS_LOOKS[status]} />
          ))}
        </View>
      </Card>
      <View style={[styles.strap, { top: badgeTop + CLIP_OVERLAP - STRAP.height }]}>
        <Svg width={STRAP.width} height={STRAP.height}>
          <Path d={STRAP.left} stroke={palette.primary.ink} strokeWidth={24} />
          <Path d={STRAP.right} stroke={palette.primary.graphic} strokeWidth={24} />
          <Path
            d={`${STRAP.left} ${STRAP.right}`}
            stroke={palette.onFill}
            strokeWidth={1.5}
            strokeDasharray="6 5"
          />
          <Rect x={114} y={143} width={32} height={18} rx={6} fill={palette.text} />
          <Rect x={125} y={155} width={10} height={35} rx={5} fill={palette.text} />
        </Svg>
      </View>
      <Button label="Skip" look="plain" small onPress={onSkip} style={[styles.skip, { top }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingBottom: 16 },
  strap: { position: 'absolute', pointerEvents: 'none' },
  badge: {
    width: 248,
    alignItems: 'center',
    gap: 4,
    paddingTop: 38,
    paddingBottom: 22,
    borderRadius: RADIUS.sheet,
  },
  statuses: { flexDirection: 'row', gap: 10, marginTop: 12 },
  skip: { position: 'absolute', right: 0, paddingRight: 0 },
});
