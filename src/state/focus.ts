import type { FocusSession } from '../core/records';
import { finishedIfDue, paused, remainingMs, resumed, started, stopped } from '../core/tools/focus';
import {
  deleteFocusSession,
  focusSecondsToday,
  latestFocusSessions,
  openFocusSession,
  putFocusSession,
} from '../db/focus';
import { defineStore } from './base/defineStore';
import { pagedView, type PagedView } from './base/pagedView';
import { write } from './base/write';
import { notificationsStore } from './notifications';

type FocusView = { open: FocusSession | null; rows: FocusSession[]; secondsToday: number };

type FocusState = PagedView<FocusView> & {
  start: (minutes: number) => void;
  pause: () => void;
  resume: () => void;
  stop: () => void;
  remove: (id: string) => void;
};

export const useFocus = defineStore<FocusState>((tools) => {
  const { db, clock, crypto, lifecycle } = tools.services;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function change(step: (session: FocusSession, now: Date) => FocusSession): void {
    write(tools, 'focus', () => {
      const session = openFocusSession(db);
      if (session) store(step(session, clock.now()));
    });
  }

  const checkForEnd = (): void => change(finishedIfDue);

  function store(session: FocusSession): void {
    putFocusSession(db, session);
    clearTimeout(timer);
    if (session.state === 'running')
      timer = setTimeout(checkForEnd, remainingMs(session, clock.now()));
  }

  // Timers stand still in the background.
  lifecycle.onForeground(checkForEnd);

  return {
    ...pagedView(tools, ['focus'], (limit) => ({
      open: openFocusSession(db),
      rows: latestFocusSessions(db, limit),
      secondsToday: focusSecondsToday(db, clock),
    })),
    start(minutes) {
      const saved = write(tools, 'focus', () =>
        store(openFocusSession(db) ?? started(crypto.newId(), minutes, clock.now())),
      );
      if (saved) void tools.storeOf(notificationsStore).getState().requestPermission();
    },
    pause: () => change(paused),
    resume: () => change(resumed),
    stop: () => change(stopped),
    remove: (id) => write(tools, 'focus', () => deleteFocusSession(db, id)),
  };
});
