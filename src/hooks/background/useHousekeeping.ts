import { useCallback, useEffect } from 'react';

import { tryBookkeeping } from '../../actions/bookkeeping';
import type { Topic } from '../../actions/changes';
import { fillLaterHolidays } from '../../actions/holidayList';
import { clearSharedFilesWhenDue } from '../../actions/sharing';
import { emptyJournal } from '../../db/database';
import { useRunAsync } from '../../state/mutation';
import { useServices } from '../../state/services';
import { useOnChange } from '../useOnChange';
import { useOnForeground } from '../useOnForeground';

// A day's deleted note is dropped only as the app is left, so that a log tap writes to disk once.
const TOPICS_WITH_TEXT: Topic[] = ['notes', 'reminders', 'secrets', 'settings', 'autoMode'];

/** Adds each new year's holidays, and removes old exports and deleted text from the disk. */
export function useHousekeeping(): void {
  const services = useServices();
  const run = useRunAsync();
  const dropDeletedText = useCallback(
    () => tryBookkeeping(services, () => emptyJournal(services.db)),
    [services],
  );

  useOnForeground(() =>
    run('Couldn’t add next year’s holidays.', async () => fillLaterHolidays(services)),
  );
  useOnForeground(() => run('Couldn’t remove old exports.', clearSharedFilesWhenDue));
  useOnChange(TOPICS_WITH_TEXT, dropDeletedText);
  useEffect(() => services.lifecycle.onBackground(dropDeletedText), [services, dropDeletedText]);
}
