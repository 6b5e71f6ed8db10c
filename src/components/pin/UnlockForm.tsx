import { useState, type ReactElement } from 'react';

import { PinField } from './PinField';
import { lockedSeconds, parsePin, triesLeft, type PinAttempts } from '../../core/tools/secrets';
import { countOf } from '../../core/wording/amounts';
import { useNow } from '../../hooks/useNow';
import { usePinStore } from '../../state/stores';
import { Button } from '../UI/buttons/Button';
import { IconText } from '../UI/IconText';
import { Card } from '../UI/layout/Card';

export function UnlockForm({
  tries,
  onOpen,
}: {
  tries: PinAttempts;
  onOpen: () => void;
}): ReactElement {
  const tryPin = usePinStore((state) => state.tryPin);
  const isBusy = usePinStore((state) => state.isBusy);
  const [text, setText] = useState('');
  const [typo, setTypo] = useState<string>();
  const [hasTried, setTried] = useState(false);
  const wait = lockedSeconds(tries, useNow(tries.lockedUntil > 0));
  const wrong =
    hasTried && tries.wrong > 0
      ? `Wrong PIN. ${countOf(triesLeft(tries), 'try', 'tries')} left.`
      : null;

  async function handleUnlock(): Promise<void> {
    const pin = parsePin(text);
    setTypo(pin.error);
    if (!pin.ok) return;
    setText('');
    if (await tryPin(pin.value)) onOpen();
    else setTried(true);
  }

  return (
    <Card title="Enter your PIN">
      <PinField
        label="PIN"
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleUnlock}
        error={wait > 0 ? 'Too many wrong tries.' : (typo ?? wrong)}
      />
      {wait > 0 && <IconText icon="time-outline" text={`Try again in ${wait} s.`} />}
      <Button
        label="Unlock"
        icon="lock-open"
        disabled={wait > 0}
        busy={isBusy}
        onPress={handleUnlock}
      />
    </Card>
  );
}
