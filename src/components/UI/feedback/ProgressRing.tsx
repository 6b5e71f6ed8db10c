import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Hue } from '../../../theme/palette';
import { DURATION_MS } from '../../../theme/tokens';
import { usePalette } from '../../../theme/useTheme';

const THICKNESS = 16;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The outline of the ring from twelve o'clock round to `share`, with a rounded end. */
function outlineTo(share: number, size: number): string {
  const center = size / 2;
  const outer = center - 1;
  const inner = center - THICKNESS + 1;
  const at = (radius: number, turn: number): string =>
    `${center + radius * Math.sin(turn * 2 * Math.PI)} ${center - radius * Math.cos(turn * 2 * Math.PI)}`;
  // Each side is two arcs, because one SVG arc can't close a full circle.
  return [
    `M ${at(outer, 0)}`,
    `A ${outer} ${outer} 0 0 1 ${at(outer, share / 2)}`,
    `A ${outer} ${outer} 0 0 1 ${at(outer, share)}`,
    `A 1 1 0 0 1 ${at(inner, share)}`,
    `A ${inner} ${inner} 0 0 0 ${at(inner, share / 2)}`,
    `A ${inner} ${inner} 0 0 0 ${at(inner, 0)}`,
    `A 1 1 0 0 1 ${at(outer, 0)}`,
  ].join(' ');
}

type Props = {
  /** The solid arc, from 0 to 1. */
  filled: number;
  /** Where the dashed arc ends, from 0 to 1. */
  projected?: number;
  size: number;
  hue: Hue;
  children: ReactNode;
};

export function ProgressRing({ filled, projected = 0, size, hue, children }: Props): ReactElement {
  const palette = usePalette();
  const { graphic, tint } = palette[hue];
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - THICKNESS / 2,
    fill: 'none',
    strokeWidth: THICKNESS,
  };
  const length = 2 * Math.PI * circle.r;

  const share = useSharedValue(0);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - share.get()) }));
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    share.set(withTiming(filled, { duration: DURATION_MS.progress, easing }));
  }, [filled, share]);

  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={palette.sunken} />
        {projected > filled && (
          <Path
            testID="projected-arc"
            d={outlineTo(projected, size)}
            fill={tint}
            stroke={graphic}
            strokeWidth={1.5}
            strokeDasharray="4 3"
          />
        )}
        {filled > 0 && (
          <AnimatedCircle
            {...circle}
            stroke={graphic}
            strokeLinecap="round"
            strokeDasharray={[length, length]}
            transform={`rotate(-90 ${center} ${center})`}
            animatedProps={arc}
          />
        )}
      </Svg>
      <View style={styles.middle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    position: 'absolute',
    inset: THICKNESS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
