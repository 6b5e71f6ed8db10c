import { useSave } from './mutation';
import { createQueryHook } from './query';
import { useNotificationStore } from './stores';
import { changeFocus, removeFocusSession, startFocus } from '../actions/focus';
import { paused, resumed, stopped } from '../core/tools/focus';
import { focusSecondsToday, latestFocusSessions, readOpenFocusSession } from '../db/focus';

export const useFocusSessions = createQueryHook(['focus'], ({ db, clock }, limit: number) => ({
  open: readOpenFocusSession(db),
  rows: latestFocusSessions(db, limit),
  secondsToday: focusSecondsToday(db, clock),
}));

type FocusActions = {
  start: (minutes: number) => void;
  pause: () => void;
  resume: () => void;
  stop: () => void;
  remove: (id: string) => void;
};

export function useFocusActions(): FocusActions {
  const save = useSave();
  const requestPermission = useNotificationStore((state) => state.requestPermission);
  return {
    start(minutes) {
      if (save((services) => startFocus(services, minutes))) void requestPermission();
    },
    pause: () => save((services) => changeFocus(services, paused)),
    resume: () => save((services) => changeFocus(services, resumed)),
    stop: () => save((services) => changeFocus(services, stopped)),
    remove: (id) => save((services) => removeFocusSession(services, id)),
  };
}
