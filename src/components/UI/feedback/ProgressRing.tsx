import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RingArcsProps } from './RingArcs';
import { useIsAfterFirstFrame } from '../../../hooks/useIsAfterFirstFrame';
import { themedStyles } from '../../../theme/useTheme';
import { lazyComponent } from '../../lazyComponent';

const THICKNESS = 16;
const RingArcs = lazyComponent<RingArcsProps>(() => require('./RingArcs').RingArcs);

type Props = Omit<RingArcsProps, 'thickness'> & { children: ReactNode };

export function ProgressRing({ size, children, ...arcs }: Props): ReactElement {
  const styles = useStyles();
  // The ring fills from empty, so the first frame needs only its track, and no SVG library.
  const isAfterFirstFrame = useIsAfterFirstFrame();

  return (
    <View style={{ width: size, height: size }}>
      <View style={[styles.track, { borderRadius: size / 2 }]} />
      {isAfterFirstFrame && <RingArcs {...arcs} size={size} thickness={THICKNESS} />}
      <View style={styles.middle}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    track: { position: 'absolute', inset: 0, borderWidth: THICKNESS, borderColor: palette.sunken },
    middle: {
      position: 'absolute',
      inset: THICKNESS,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);
