import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Hue } from '../../../theme/palette';
import { DURATION_MS } from '../../../theme/tokens';
import { usePalette } from '../../../theme/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The outline of the ring from twelve o'clock round to `share`, with a rounded end. */
function outlineTo(share: number, size: number, thickness: number): string {
  const center = size / 2;
  const outer = center - 1;
  const inner = center - thickness + 1;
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

export type RingArcsProps = {
  /** The solid arc, from 0 to 1. */
  filled: number;
  /** Where the dashed arc ends, from 0 to 1. */
  projected?: number;
  size: number;
  thickness: number;
  hue: Hue;
};

type ArcsProps = Omit<RingArcsProps, 'filled'> & { share: SharedValue<number>; isEmpty: boolean };

// The solid arc follows a shared value, so it moves without a render.
const Arcs = memo(function Arcs({
  share,
  isEmpty,
  projected,
  size,
  thickness,
  hue,
}: ArcsProps): ReactElement {
  const { graphic, tint } = usePalette()[hue];
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - thickness / 2,
    fill: 'none',
    strokeWidth: thickness,
  };
  const length = 2 * Math.PI * circle.r;
  const arc = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - share.get()) }));

  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      {projected !== undefined && (
        <Path
          testID="projected-arc"
          d={outlineTo(projected, size, thickness)}
          fill={tint}
          stroke={graphic}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
      )}
      {!isEmpty && (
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
  );
});

export function RingArcs({ filled, projected = 0, ...ring }: RingArcsProps): ReactElement {
  const share = useSharedValue(0);
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    share.set(withTiming(filled, { duration: DURATION_MS.progress, easing }));
  }, [filled, share]);

  return (
    <Arcs
      {...ring}
      share={share}
      isEmpty={filled === 0}
      projected={projected > filled ? projected : undefined}
    />
  );
}
