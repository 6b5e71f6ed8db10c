import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';

import { dayAt } from './hitTest';
import type { CalendarDay } from '../../core/attendance/calendar';
import { withRun } from '../../core/attendance/selection';
import type { Day } from '../../core/time/days';
import { useServices } from '../../state/services';
import { HOLD_MS } from '../../theme/tokens';

type Drag = { from: Day; to: Day; earlier: Day[] };

/** A long-press and drag over the grid adds a run of days to the selection. */
export function useDragToSelect(
  weeks: (CalendarDay | null)[][],
  selection: Day[],
  onSelect: (dates: Day[]) => void,
): { gesture: PanGesture; onLayout: (event: LayoutChangeEvent) => void } {
  const { haptics, logError } = useServices();
  const [size, setSize] = useState({ width: 1, height: 1 });
  const drag = useRef<Drag | null>(null);

  function handleMove({ x, y }: { x: number; y: number }): void {
    const to = dayAt(weeks, x / size.width, y / size.height)?.date;
    if (to === undefined || to === drag.current?.to) return;

    const { from, earlier } = drag.current ?? { from: to, earlier: selection };
    drag.current = { from, to, earlier };
    haptics.tick().catch(logError);
    onSelect(withRun(earlier, from, to));
  }

  function handleEnd(): void {
    drag.current = null;
  }

  const gesture = usePanGesture({
    testID: 'day-drag',
    disableReanimated: true,
    activateAfterLongPress: HOLD_MS,
    onActivate: handleMove,
    onUpdate: handleMove,
    onFinalize: handleEnd,
  });
  return { gesture, onLayout: ({ nativeEvent }) => setSize(nativeEvent.layout) };
}
