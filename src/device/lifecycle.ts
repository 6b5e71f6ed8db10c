import { AppState, type AppStateStatus } from 'react-native';

/** Each call returns the way to stop listening. */
export type Lifecycle = {
  onForeground: (listener: () => void) => () => void;
  onBackground: (listener: () => void) => () => void;
};

function listenFor(wanted: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

export const phoneLifecycle: Lifecycle = {
  onForeground: (listener) => listenFor('active', listener),
  onBackground: (listener) => listenFor('background', listener),
};
