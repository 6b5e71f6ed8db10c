import { createSignal } from './signal';
import type { Lifecycle } from '../../src/device/lifecycle';

export type LifecycleStandIn = Lifecycle & {
  leave: () => void;
  comeBack: () => void;
  kill: () => void;
};

export function createLifecycle(): LifecycleStandIn {
  const foreground = createSignal();
  const background = createSignal();
  return {
    onForeground: foreground.listen,
    onBackground: background.listen,
    leave: background.send,
    comeBack: foreground.send,
    kill() {
      foreground.forgetListeners();
      background.forgetListeners();
    },
  };
}
