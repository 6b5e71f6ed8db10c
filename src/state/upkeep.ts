import { autoModeStore } from './autoMode';
import { tryBookkeeping } from '../actions/bookkeeping';
import { fillLaterHolidays } from '../actions/holidayLists';
import { STATUSES } from '../core/calendar';
import { emptyJournal } from '../db/database';
import type { AlertResponse } from '../device/notifications';
import { defineStore } from './base/defineStore';
import { attempt } from './base/write';
import { clipboardStore } from './clipboard';
import { dayEditsStore } from './dayEdits';
import { notificationsStore } from './notifications';
import { sessionStore } from './session';
import { todayStore } from './today';
import { clearSharedFilesWhenDue } from '../actions/sharing';

/** `start` returns the way to stop. */
export const useUpkeep = defineStore<{ start: () => () => void }>((tools) => {
  const { services, storeOf } = tools;

  function catchUpWithThePhone(): void {
    void attempt(tools, 'Couldn’t add next year’s holidays.', async () =>
      fillLaterHolidays(services),
    );
    void attempt(tools, 'Couldn’t remove old exports.', () => clearSharedFilesWhenDue(services));
    void storeOf(notificationsStore).getState().renew();
    void storeOf(autoModeStore).getState().sync();
    void storeOf(clipboardStore).getState().clearWhenDue();
  }

  function dropDeletedText(): void {
    tryBookkeeping(services, () => emptyJournal(services.db));
  }

  function respond({ alert, button }: AlertResponse): void {
    const status = STATUSES.find((each) => each === button);
    if (alert.asksAbout && status)
      storeOf(dayEditsStore).getState().answerCheckIn(alert.asksAbout, status);
    else if (alert.asksAbout) storeOf(todayStore).getState().askAbout(alert.asksAbout);
    storeOf(sessionStore).getState().setDestination(alert.opens);
    services.notifier.dismiss(alert.id).catch(services.logError);
  }

  return {
    start() {
      catchUpWithThePhone();
      const stops = [
        services.lifecycle.onForeground(catchUpWithThePhone),
        services.notifier.onResponse(respond),
        // Attendance waits until the app is left, so that a log tap writes to the disk only once.
        services.changes.subscribe(['notes', 'reminders', 'secrets', 'settings'], dropDeletedText),
        services.lifecycle.onBackground(dropDeletedText),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
});
