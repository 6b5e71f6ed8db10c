import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TOUCH_TARGET } from '../../src/theme/tokens';

type Name = string | RegExp;

const CONTROL = /^(button|tab|radio|checkbox|switch)$/;

/** What a finger can reach: the open sheet or dialog if there is one, else the screen. */
function inReach() {
  const overlay = screen.queryByTestId('overlay');
  return overlay ? within(overlay) : screen;
}

export function controls(name: Name) {
  return inReach()
    .queryAllByLabelText(name)
    .filter(({ props }) => CONTROL.test(props.role));
}

/** The one control with that spoken name. A control with no role is not found. */
export function control(name: Name) {
  const found = controls(name);
  if (found.length === 1) return found[0];
  const names = controls(/./).map(({ props }) => props.accessibilityLabel);
  throw new Error(`${found.length} controls are named ${name}. In reach:\n${names.join('\n')}`);
}

const TAP_MS = 130;

// Jest lays nothing out, so where the finger is only matters from one tap to the next.
const finger = { pageX: 0, pageY: 0 };

/** Taps without moving the finger, on whatever the last tap left under it. */
export async function tapSameSpot(element, afterMs = 200) {
  await act(() => jest.advanceTimersByTimeAsync(afterMs));
  await fireEvent.press(element, { timeStamp: performance.now(), nativeEvent: finger });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Moves the finger to each control in turn, and taps it. */
export async function tap(...names: Name[]) {
  for (const name of names) {
    finger.pageY += TOUCH_TARGET;
    await tapSameSpot(control(name), TAP_MS);
  }
}

export async function type(label: Name, text: string) {
  await fireEvent.changeText(inReach().getByLabelText(label), text);
}

export async function swipeMonth(translationX: number) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

export async function dragSheet(translationY: number, velocityY = 0) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY, velocityY },
    ]),
  );
}

export function text(words: Name) {
  return screen.queryByText(words);
}

export function labelled(name: Name) {
  return screen.queryByLabelText(name);
}

/** Sets a date or time picker. */
export async function pick(label: string, value: string) {
  await tap(new RegExp(`^${label}, `));
  await type(label, value);
}

export async function openTool(name: string) {
  await tap('Tools', new RegExp(`^${name}, `));
}

/** Long-presses one day of the month grid and drags to another. */
export async function holdAndDrag(from: Name, to: Name) {
  const grid = screen.getByTestId('month-grid');
  const rows = control(from).parent.parent.children;
  await fireEvent(grid, 'layout', {
    nativeEvent: { layout: { width: 7 * 50, height: rows.length * 50 } },
  });

  const centreOf = (cell) => ({
    x: cell.parent.children.indexOf(cell) * 50 + 25,
    y: rows.indexOf(cell.parent) * 50 + 25,
  });
  const [start, end] = [centreOf(control(from)), centreOf(control(to))];
  await act(() =>
    fireGestureHandler(getByGestureTestId('day-drag'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );
}

export const pressMap = () => fireEvent(screen.getByTestId('map'), 'longPress');
