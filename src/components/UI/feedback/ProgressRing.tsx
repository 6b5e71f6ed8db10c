import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RingArcsProps } from './RingArcs';
import { useIsAfterFirstFrame } from '../../../hooks/useIsAfterFirstFrame';
import { themedStyles } from '../../../theme/useTheme';
import { lazyComponent } from '../../lazyComponent';

const RingArcs = lazyComponent<RingArcsProps>(() => require('./RingArcs').RingArcs);

type Props = Omit<RingArcsProps, 'thickness'> & { thickness?: number; children: ReactNode };

export function ProgressRing({ size, thickness = 16, children, ...arcs }: Props): ReactElement {
  const styles = useStyles();
  // The ring fills from empty, so the first frame needs only its track, and no SVG library.
  const isAfterFirstFrame = useIsAfterFirstFrame();

  return (
    <View style={[styles.ring, { width: size, height: size, padding: thickness }]}>
      <View style={[styles.track, { borderRadius: size / 2, borderWidth: thickness }]} />
      {isAfterFirstFrame && <RingArcs {...arcs} size={size} thickness={thickness} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    track: { position: 'absolute', inset: 0, borderColor: palette.sunken },
    ring: { alignItems: 'center', justifyContent: 'center' },
  }),
);
