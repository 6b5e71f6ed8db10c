import { useState, type ReactElement } from 'react';

import { PinField } from './PinField';
import { parsePin } from '../../core/tools/secrets';
import { usePinStore } from '../../state/stores';
import { Button } from '../UI/buttons/Button';
import { Card } from '../UI/layout/Card';
import { Text } from '../UI/Text';

export function NewPinForm({ title, onDone }: { title: string; onDone: () => void }): ReactElement {
  const setPin = usePinStore((state) => state.setPin);
  const isBusy = usePinStore((state) => state.isBusy);
  const [first, setFirst] = useState('');
  const [second, setSecond] = useState('');
  const [triedToSave, setTriedToSave] = useState(false);
  const pin = parsePin(first);
  const differs = pin.ok && pin.value !== second.trim();

  async function handleSave(): Promise<void> {
    setTriedToSave(true);
    if (pin.ok && !differs && (await setPin(pin.value))) onDone();
  }

  return (
    <Card title={title}>
      <Text tone="muted">A forgotten PIN can only be reset by erasing all secrets.</Text>
      <PinField
        label="New PIN"
        placeholder="4 to 8 digits"
        value={first}
        onChangeText={setFirst}
        error={triedToSave ? pin.error : null}
      />
      <PinField
        label="Repeat the PIN"
        value={second}
        onChangeText={setSecond}
        onSubmitEditing={handleSave}
        error={triedToSave && differs ? 'The two PINs don’t match.' : null}
      />
      <Button label="Save PIN" busy={isBusy} onPress={handleSave} />
    </Card>
  );
}
