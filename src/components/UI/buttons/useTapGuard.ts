import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_MS } from '../../../theme/tokens';

/** How far a finger strays between the halves of a double tap. Less than a control's width. */
const DOUBLE_TAP_SLOP = 32;

type Tap = { id: string; label: string | undefined; time: number; x: number; y: number };
type PressHandler = (event: GestureResponderEvent) => unknown;

let lastTap: Tap | undefined;

/** A press from TalkBack or a keyboard has no position, so it is never near another. */
function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    second.time - first.time < DOUBLE_TAP_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_SLOP
  );
}

/**
 * Drops the second half of a double tap when it lands on another control than the first, or on
 * one whose label has changed. The first half put that there, and the user has not seen it yet.
 */
export function useTapGuard(onPress?: PressHandler | null, label?: string): PressHandler {
  const id = useId();

  return (event) => {
    const { pageX: x, pageY: y } = event.nativeEvent;
    const tap = { id, label, time: event.timeStamp, x, y };
    const isSameControl = lastTap?.id === id && lastTap.label === label;
    if (lastTap && !isSameControl && isDoubleTap(lastTap, tap)) return;

    lastTap = tap;
    onPress?.(event);
  };
}
