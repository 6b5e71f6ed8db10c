import { useState, type ReactElement } from 'react';

import { PinField } from './PinField';
import { lockedSeconds, parsePin, triesLeft, type Tries } from '../../core/tools/secrets';
import { countOf } from '../../core/wording/amounts';
import { useNow } from '../../hooks/useNow';
import { usePinStore } from '../../state/stores';
import { Button } from '../UI/Button';
import { Card } from '../UI/Card';
import { Remark } from '../UI/Remark';

export function UnlockForm({ tries, onOpen }: { tries: Tries; onOpen: () => void }): ReactElement {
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

  async function unlock(): Promise<void> {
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
        onSubmitEditing={unlock}
        error={wait > 0 ? 'Too many wrong tries.' : (typo ?? wrong)}
      />
      {wait > 0 && <Remark icon="time-outline" text={`Try again in ${wait} s.`} />}
      <Button label="Unlock" icon="lock-open" disabled={wait > 0} busy={isBusy} onPress={unlock} />
    </Card>
  );
}
