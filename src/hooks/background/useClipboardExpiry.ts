import { useEffect, useRef } from 'react';

import type { Topic } from '../../actions/changes';
import { clearCopiedSecretWhenDue } from '../../actions/secrets/clipboard';
import { useRunAsync } from '../../state/mutation';
import { useOnChange } from '../useOnChange';
import { useOnForeground } from '../useOnForeground';

const TOPICS: Topic[] = ['clipboard'];
// Android reports a return to the app a moment before it lets the app read the clipboard.
const READ_TRIES = 5;
const RETRY_MS = 500;

/** Clears a copied secret when its time is up, on a phone that doesn't do so itself. */
export function useClipboardExpiry(): void {
  const run = useRunAsync();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function clearWhenDue(triesLeft = READ_TRIES): void {
    void run('Couldn’t clear the clipboard.', async (services) => {
      const outcome = await clearCopiedSecretWhenDue(services);
      clearTimeout(timer.current);
      if (outcome.state === 'kept')
        timer.current = setTimeout(() => clearWhenDue(), outcome.leftMs);
      if (outcome.state === 'unreadable' && triesLeft > 1)
        timer.current = setTimeout(() => clearWhenDue(triesLeft - 1), RETRY_MS);
    });
  }

  useOnForeground(clearWhenDue);
  useOnChange(TOPICS, clearWhenDue);
  useEffect(() => () => clearTimeout(timer.current), []);
}
