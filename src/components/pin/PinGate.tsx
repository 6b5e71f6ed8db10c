import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';

import { NewPinForm } from './NewPinForm';
import { UnlockForm } from './UnlockForm';
import { usePinStore } from '../../state/stores';
import { NO_SECURE_STORE } from '../../state/stores/pin';
import { ConfirmedButton } from '../UI/buttons/ConfirmedButton';
import { EmptyState } from '../UI/feedback/EmptyState';

const RESET = {
  question: 'Erase all secrets?',
  consequence: 'This is the only way to set a new PIN without the old one. You can’t undo it.',
  verb: 'Erase',
};

/** Asks for the PIN, or for a new one if there is none. Every way to the secrets goes through it. */
export function PinGate({ onOpen }: { onOpen: () => void }): ReactElement | null {
  const pinStatus = usePinStore((state) => state.pinStatus);
  const readPinStatus = usePinStore((state) => state.readPinStatus);
  const reset = usePinStore((state) => state.reset);
  useLayoutEffect(() => void readPinStatus(), [readPinStatus]);

  // `onOpen` is called from an effect, so a PIN check that ends after unmounting unlocks nothing.
  const [isOpen, setOpen] = useState(false);
  const reportOpen = useEffectEvent(onOpen);
  useEffect(() => {
    if (isOpen) reportOpen();
  }, [isOpen]);
  const handleOpen = (): void => setOpen(true);

  if (pinStatus === null) return null;
  if (pinStatus === 'unreadable') {
    return (
      <EmptyState
        icon="warning-outline"
        hue="danger"
        message={NO_SECURE_STORE}
        action={{ label: 'Retry', onPress: readPinStatus }}
      />
    );
  }
  if (pinStatus.state === 'unset') return <NewPinForm title="Set a PIN" onDone={handleOpen} />;
  if (pinStatus.state === 'orphaned') {
    return (
      <>
        <EmptyState
          icon="phone-portrait-outline"
          hue="slate"
          message="Secrets don’t move between phones"
          detail="Their labels came with a restore, but their values and the PIN stayed behind."
        />
        <ConfirmedButton label="Reset" {...RESET} onConfirm={reset} />
      </>
    );
  }
  return (
    <>
      <UnlockForm tries={pinStatus.tries} onOpen={handleOpen} />
      <ConfirmedButton label="Forgot PIN?" {...RESET} onConfirm={reset} />
    </>
  );
}
