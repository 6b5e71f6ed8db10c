import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '../../../theme/tokens';

const SWIPE_DISTANCE = 48;
const FLICK_SPEED = 600;
const SLIDE_IN = 56;

type Props = {
  onStep: (direction: 1 | -1) => void;
  /** Another gesture on the same area. Whichever starts first wins. */
  rival: PanGesture;
  onLayout: ViewProps['onLayout'];
  children: ReactNode;
};

/** Follows a sideways drag, and steps when it is released far or fast enough. */
export function Swipeable({ onStep, rival, onLayout, children }: Props): ReactElement {
  const offset = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = usePanGesture({
    testID: 'month-swipe',
    runOnJS: true,
    activeOffsetX: [-16, 16],
    failOffsetY: [-16, 16],
    onUpdate: ({ translationX }) => offset.set(translationX / 2),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const isSwipe = Math.abs(translationX) > SWIPE_DISTANCE || Math.abs(velocityX) > FLICK_SPEED;
      if (isSwipe && !canceled) {
        const direction = translationX < 0 ? 1 : -1;
        onStep(direction);
        offset.set(direction * SLIDE_IN);
      }
      offset.set(withTiming(0, { duration: DURATION_MS.control }));
    },
  });

  return (
    <GestureDetector gesture={useCompetingGestures(rival, swipe)}>
      <View collapsable={false} testID="month-grid" onLayout={onLayout} style={styles.window}>
        <Animated.View style={sliding}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
