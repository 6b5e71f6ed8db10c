type Signal<Value> = {
  listen: (listener: (value: Value) => void) => () => void;
  send: (value: Value) => void;
  /** As when the app's process ends. */
  forgetListeners: () => void;
};

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    send: (value) => [...listeners].forEach((listener) => listener(value)),
    forgetListeners: () => listeners.clear(),
  };
}
